import { randomUUID } from 'node:crypto';
import { MAX_MESSAGE_LENGTH, type Message } from '@senda/domain';
import type { Socket } from 'socket.io-client';
import { describe, expect, it, vi } from 'vitest';
import { setUpTestServer, START_TIME, waitForEvent } from '../../../test/testServer';
import { CHANGE_PAGE_SIZE } from './queries';
import type { MessagePage } from './schemas';

const server = setUpTestServer();

type User = Awaited<ReturnType<typeof server.createProfessional>>;
type Patient = Awaited<ReturnType<typeof server.createPatient>>;

function createDraft(body = 'Hello') {
  return { messageId: randomUUID(), body, attachmentIds: [] };
}

function emitMessage(socket: Socket, patientId: string, overrides = {}) {
  return socket.emitWithAck('message:send', {
    ...createDraft(),
    patientId,
    sentAt: START_TIME,
    ...overrides,
  });
}

async function pushMessages(patient: Patient, count: number): Promise<string[]> {
  const drafts = Array.from({ length: count }, () => createDraft());
  await patient.pushOperations(drafts.map(draft => server.createOperation('message.send', draft)));
  return drafts.map(draft => draft.messageId);
}

async function fetchMessages(user: Pick<User, 'api'>, query: object = {}): Promise<MessagePage> {
  return (await user.api.get('/messages').query(query).expect(200)).body;
}

function listSequences(page: { items: Message[] }): number[] {
  return page.items.map(message => message.sequence);
}

describe('sending', () => {
  it("syncs a professional's message to the patient with the sender's name and role", async () => {
    const { patient, professional } = await server.createCareTeam();

    await emitMessage(await professional.connectSocket(), patient.id, {
      body: 'Take it with food',
    });

    expect((await patient.pullChanges()).records.message).toMatchObject([
      {
        body: 'Take it with food',
        senderName: professional.name,
        senderRole: 'pharmacist',
        readAt: null,
      },
    ]);
  });

  it('emits message:new to the care team', async () => {
    const { patient, professional } = await server.createCareTeam();
    const event = waitForEvent(await professional.connectSocket(), 'message:new');

    const [messageId] = await pushMessages(patient, 1);

    expect(await event).toEqual({ patientId: patient.id, messageId });
  });

  it('stores once a message that arrives by socket and by sync at the same time', async () => {
    const { patient } = await server.createCareTeam();
    const socket = await patient.connectSocket();
    const draft = createDraft();

    const [, result] = await Promise.all([
      emitMessage(socket, patient.id, draft),
      patient.pushOperation('message.send', draft),
    ]);

    expect(result?.status).toBe('applied');
    expect((await fetchMessages(patient)).items).toHaveLength(1);
  });

  it('orders by arrival when the phone clock goes back', async () => {
    const { patient } = await server.createCareTeam();

    await patient.pushOperation('message.send', createDraft('First'), '2027-01-12T06:00:00.000Z');
    await patient.pushOperation('message.send', createDraft('Second'), '2027-01-11T06:00:00.000Z');

    expect((await fetchMessages(patient)).items.map(message => message.body)).toEqual([
      'First',
      'Second',
    ]);
  });

  it('replaces a sentAt in the future with the receipt time', async () => {
    const { patient } = await server.createCareTeam();

    await patient.pushOperation('message.send', createDraft(), '2099-01-01T00:00:00.000Z');

    expect((await fetchMessages(patient)).items[0]?.sentAt).toBe(START_TIME);
  });

  it("refuses, without revealing it, the id of another patient's message", async () => {
    const { patient, centreId } = await server.createCareTeam();
    const otherPatient = await server.createPatient(centreId);
    const [messageId] = await pushMessages(patient, 1);

    const acknowledgement = await emitMessage(await otherPatient.connectSocket(), otherPatient.id, {
      messageId,
    });

    expect(acknowledgement).toEqual({
      error: expect.objectContaining({ status: 409, code: 'duplicate_id' }),
    });
  });

  it.each([
    ['blank', ' '],
    ['too long', 'a'.repeat(MAX_MESSAGE_LENGTH + 1)],
    ['not storable', 'a\u0000'],
  ])('refuses a body that is %s', async (_description, body) => {
    const { patient } = await server.createCareTeam();

    const { error } = await emitMessage(await patient.connectSocket(), patient.id, { body });

    expect(error).toMatchObject({ status: 400, code: 'validation_failed', field: 'body' });
  });
});

describe('reading', () => {
  it('tells the patient which messages the team read', async () => {
    const { patient, professional } = await server.createCareTeam();
    const [firstId] = await pushMessages(patient, 2);
    const event = waitForEvent(await patient.connectSocket(), 'message:read');
    const read = { patientId: patient.id, messageIds: [firstId], readAt: START_TIME };

    await (await professional.connectSocket()).emitWithAck('message:read', read);

    expect(await event).toEqual(read);
    expect((await fetchMessages(patient)).items.map(message => message.readAt)).toEqual([
      START_TIME,
      null,
    ]);
  });

  it('does not let a sender mark their own message', async () => {
    const { patient } = await server.createCareTeam();

    await patient.pushOperation('message.read', { messageIds: await pushMessages(patient, 1) });

    expect((await fetchMessages(patient)).items[0]?.readAt).toBeNull();
  });

  it('does not mark a message by fetching it', async () => {
    const { patient, professional } = await server.createCareTeam();
    await pushMessages(patient, 2);

    await fetchMessages(professional, { patientId: patient.id });

    await professional.api.get('/messages/unread-count').expect(200, { unreadCount: 2 });
  });
});

describe('GET /messages', () => {
  it('pages back from the newest message', async () => {
    const { patient } = await server.createCareTeam();
    await pushMessages(patient, 3);

    const latestPage = await fetchMessages(patient, { limit: 2 });
    const olderPage = await fetchMessages(patient, { limit: 2, before: 2 });

    expect([listSequences(latestPage), latestPage.hasMore]).toEqual([[2, 3], true]);
    expect([listSequences(olderPage), olderPage.hasMore]).toEqual([[1], false]);
  });

  it('returns what was sent or read since a cursor', async () => {
    const { patient, professional } = await server.createCareTeam();
    const [firstId] = await pushMessages(patient, 2);
    const { cursor } = await fetchMessages(patient);
    const socket = await professional.connectSocket();

    await socket.emitWithAck('message:read', {
      patientId: patient.id,
      messageIds: [firstId],
      readAt: START_TIME,
    });
    await emitMessage(socket, patient.id);

    expect(listSequences(await fetchMessages(patient, { since: cursor }))).toEqual([1, 3]);
  });

  it('misses no message when a page of changes ends inside one write', async () => {
    const { patient } = await server.createCareTeam();
    for (const count of [CHANGE_PAGE_SIZE / 2, CHANGE_PAGE_SIZE / 2 - 1, 3, 1]) {
      await pushMessages(patient, count);
    }

    const firstPage = await fetchMessages(patient, { since: 0 });
    const secondPage = await fetchMessages(patient, { since: firstPage.cursor });

    expect([firstPage.items.length, firstPage.hasMore]).toEqual([CHANGE_PAGE_SIZE + 2, true]);
    expect([secondPage.items.length, secondPage.hasMore]).toEqual([1, false]);
  });

  it("audits a professional's read", async () => {
    const { patient, professional } = await server.createCareTeam();

    await fetchMessages(professional, { patientId: patient.id });

    expect(
      await server.prisma.auditEntry.findMany({ where: { patientId: patient.id } }),
    ).toMatchObject([{ action: 'listMessages', professionalId: professional.id }]);
  });
});

describe('access', () => {
  it('hides the thread from an unlinked professional', async () => {
    const { patient, centreId } = await server.createCareTeam();
    const unlinkedProfessional = await server.createProfessional(centreId);
    await pushMessages(patient, 1);

    await unlinkedProfessional.api.get('/messages').query({ patientId: patient.id }).expect(404);
    await unlinkedProfessional.api
      .get('/message-threads')
      .query({ search: patient.name })
      .expect(200, { items: [], hasMore: false });
  });

  it("refuses a message into another patient's thread", async () => {
    const { patient, centreId } = await server.createCareTeam();
    const otherPatient = await server.createPatient(centreId);

    const { error } = await emitMessage(await otherPatient.connectSocket(), patient.id);

    expect(error.status).toBe(404);
  });

  it('stops emitting to an open socket when its CareLink ends', async () => {
    const { patient, professional, centreId } = await server.createCareTeam();
    const linkedPatient = await server.createPatient(centreId, { careTeam: [professional.id] });
    const socket = await professional.connectSocket();
    const listener = vi.fn();
    socket.on('message:new', listener);
    await server.prisma.careLink.deleteMany({ where: { patientId: patient.id } });

    await pushMessages(patient, 1);
    const [messageId] = await pushMessages(linkedPatient, 1);

    await vi.waitFor(() =>
      expect(listener).toHaveBeenCalledWith({ patientId: linkedPatient.id, messageId }),
    );
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('leaves a locked record out of the threads and the unread count', async () => {
    const { patient, professional } = await server.createCareTeam();
    await pushMessages(patient, 1);

    await patient.api.post('/deletion-requests').send({ password: patient.password });

    await professional.api.get('/message-threads').expect(200, { items: [], hasMore: false });
    await professional.api.get('/messages/unread-count').expect(200, { unreadCount: 0 });
  });
});

describe('GET /message-threads', () => {
  it('lists an unread thread before a more recent one', async () => {
    const { patient, professional, centreId } = await server.createCareTeam();
    const otherPatient = await server.createPatient(centreId, { careTeam: [professional.id] });
    await pushMessages(patient, 2);
    server.clock.advanceBy(1000);
    await emitMessage(await professional.connectSocket(), otherPatient.id);

    const { body } = await professional.api.get('/message-threads').expect(200);

    expect(body.items).toMatchObject([
      { patientId: patient.id, unreadCount: 2, lastMessage: { sequence: 2 } },
      { patientId: otherPatient.id, unreadCount: 0 },
    ]);
  });

  it('finds a patient without messages by search, ignoring accents', async () => {
    const { patient, professional } = await server.createCareTeam({ name: 'José Núñez' });

    const { body } = await professional.api
      .get('/message-threads')
      .query({ search: 'NUNEZ' })
      .expect(200);

    expect(body.items).toMatchObject([{ patientId: patient.id, lastMessage: null }]);
  });

  it('finds a patient by the words of the name in any order', async () => {
    const { patient, professional } = await server.createCareTeam({ name: 'José Luis Núñez' });

    const { body } = await professional.api
      .get('/message-threads')
      .query({ search: 'Núñez, José' })
      .expect(200);

    expect(body.items).toMatchObject([{ patientId: patient.id }]);
  });
});
