import { randomUUID } from 'node:crypto';
import type { AlertRequest } from '@senda/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpTestServer, START_TIME, waitForEvent } from '../../../test/testServer';
import { writePatientData } from '../sync/patientWrite';
import { raiseAlert, retractAlertSource } from './raiseAlert';
import type { Alert } from './schemas';

const CLOSURE = { outcome: 'advice_given', note: 'Called the patient', occurrenceCount: 1 };
const ONE_HOUR_AFTER_START = '2027-01-12T08:00:00.000Z';

const server = setUpTestServer();
let team: Awaited<ReturnType<typeof server.createCareTeam>>;

beforeEach(async () => {
  team = await server.createCareTeam();
});

function raiseTestAlert(overrides: Partial<AlertRequest> = {}): Promise<void> {
  return writePatientData(server.services, team.patient.id, write =>
    raiseAlert(write, {
      sourceType: 'measure',
      sourceId: randomUUID(),
      level: 'amber',
      cause: 'pain',
      title: { en: 'Pain 7', es: 'Dolor 7' },
      ...overrides,
    }),
  );
}

async function listAlerts(query: object = {}): Promise<Alert[]> {
  return (await team.professional.api.get('/alerts').query(query).expect(200)).body.items;
}

async function createAlertPath(): Promise<string> {
  await raiseTestAlert();
  const [alert] = await listAlerts();
  return `/patients/${team.patient.id}/alerts/${alert?.id}`;
}

describe('raiseAlert', () => {
  it.each([
    ['red', '2027-01-12T07:30:00.000Z'],
    ['amber', '2027-01-13T07:00:00.000Z'],
  ] as const)("gives a %s alert the centre's due time", async (level, dueAt) => {
    await raiseTestAlert({ level });

    expect(await listAlerts()).toMatchObject([{ dueAt }]);
  });

  it('joins an amber repeat to the open alert of its cause', async () => {
    await raiseTestAlert();
    await raiseTestAlert();

    expect((await listAlerts()).map(alert => alert.occurrences.length)).toEqual([2]);
  });

  it('keeps the worst title when a milder repeat joins', async () => {
    await raiseTestAlert({ severity: 9, title: { en: 'Pain 9', es: 'Dolor 9' } });
    await raiseTestAlert({ severity: 7 });

    expect(await listAlerts()).toMatchObject([{ title: { en: 'Pain 9' } }]);
  });

  it.each([
    ['an equal amber', 'amber', 1, 0],
    ['a worse amber', 'amber', 2, 1],
    ['an equal red', 'red', 1, 1],
  ] as const)(
    'emits alert:new for %s repeat (%s, severity %i) %i times',
    async (_title, level, severity, expectedEventCount) => {
      await raiseTestAlert({ level, severity: 1 });
      const socket = await team.professional.connectSocket();
      const events: unknown[] = [];
      socket.on('alert:new', event => events.push(event));
      const lastEvent = waitForEvent(socket, 'patient:changed');

      await raiseTestAlert({ level, severity });
      await lastEvent;

      await expect.poll(() => events).toHaveLength(expectedEventCount);
    },
  );

  it('raises one alert for a source, cause and level', async () => {
    const request = { sourceId: randomUUID(), level: 'red' } as const;

    await raiseTestAlert(request);
    await raiseTestAlert(request);

    expect(await listAlerts()).toHaveLength(1);
  });

  it('replaces the title of a retracted entry with that of a milder repeat', async () => {
    const sourceId = randomUUID();
    await raiseTestAlert({ sourceId, severity: 10, title: { en: 'Pain 10', es: 'Dolor 10' } });
    await writePatientData(server.services, team.patient.id, write =>
      retractAlertSource(write, sourceId),
    );

    await raiseTestAlert({ severity: 7 });

    expect(await listAlerts()).toMatchObject([{ title: { en: 'Pain 7' } }]);
  });

  it('makes the alert of a discharged patient without a care team due at once', async () => {
    await server.prisma.patient.update({
      where: { id: team.patient.id },
      data: { status: 'discharged', careLinks: { deleteMany: {} } },
    });

    await raiseTestAlert({ level: 'red' });

    expect(
      await server.prisma.alert.findMany({ where: { patientId: team.patient.id } }),
    ).toMatchObject([{ dueAt: new Date(START_TIME) }]);
  });

  it('raises again for a source that was retracted', async () => {
    const sourceId = randomUUID();
    await raiseTestAlert({ sourceId });
    await writePatientData(server.services, team.patient.id, write =>
      retractAlertSource(write, sourceId),
    );

    await raiseTestAlert({ sourceId });

    expect(await listAlerts()).toMatchObject([
      { occurrences: [{ retractedAt: START_TIME }, { retractedAt: null }] },
    ]);
  });
});

describe('GET /alerts', () => {
  it('orders red before amber, and each by due time', async () => {
    await raiseTestAlert({ cause: 'old amber' });
    await raiseTestAlert({ cause: 'overdue red', level: 'red' });
    server.clock.setTime(ONE_HOUR_AFTER_START, { isFrozen: true });
    await raiseTestAlert({ cause: 'new amber' });
    await raiseTestAlert({ cause: 'new red', level: 'red' });

    expect((await listAlerts()).map(alert => alert.cause)).toEqual([
      'overdue red',
      'new red',
      'old amber',
      'new amber',
    ]);
  });

  it.each([
    [1, true],
    [2, false],
  ])('with two alerts and limit %i reports hasMore %s', async (limit, expectedHasMore) => {
    await raiseTestAlert();
    await raiseTestAlert({ level: 'red' });

    const { body } = await team.professional.api.get('/alerts').query({ limit });

    expect(body).toMatchObject({ items: { length: limit }, hasMore: expectedHasMore });
  });

  it('is empty for an unlinked professional', async () => {
    await raiseTestAlert();
    const unlinkedProfessional = await server.createProfessional(team.centreId);

    expect((await unlinkedProfessional.api.get('/alerts')).body.items).toEqual([]);
  });

  it('is counted by level, assignment and due time', async () => {
    await raiseTestAlert();
    await raiseTestAlert({ level: 'red' });
    server.clock.setTime(ONE_HOUR_AFTER_START, { isFrozen: true });

    const { body } = await team.professional.api.get('/alerts/counts');

    expect(body).toMatchObject({
      redCount: 1,
      amberCount: 1,
      unassignedRedCount: 1,
      overdueCount: 1,
    });
  });
});

describe('GET /alerts/overdue', () => {
  beforeEach(async () => {
    await raiseTestAlert();
    await raiseTestAlert({ level: 'red' });
    server.clock.setTime(ONE_HOUR_AFTER_START, { isFrozen: true });
  });

  it('shows an unlinked administrator the overdue alert without clinical content', async () => {
    const administrator = await server.createProfessional(team.centreId, { isAdministrator: true });

    const response = await administrator.api.get('/alerts/overdue');

    expect(response.body.items).toMatchObject([
      { level: 'red', careTeam: [{ id: team.professional.id }] },
    ]);
    expect(response.text).not.toMatch(/pain|measure/i);
  });

  it("shows nothing to another centre's administrator", async () => {
    const administrator = await server.createProfessional(await server.createCentre(), {
      isAdministrator: true,
    });

    expect((await administrator.api.get('/alerts/overdue')).body.items).toEqual([]);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('is counted for isAdministrator %s as %i', async (isAdministrator, centreOverdueCount) => {
    const professional = await server.createProfessional(team.centreId, { isAdministrator });

    expect((await professional.api.get('/alerts/counts')).body).toMatchObject({
      centreOverdueCount,
    });
  });
});

describe('assigning an alert', () => {
  it('tells the patient that the team has seen it', async () => {
    const path = await createAlertPath();

    await team.professional.api
      .put(`${path}/assignee`)
      .send({ assigneeId: team.professional.id })
      .expect(200);

    expect((await team.patient.pullChanges()).records.alertReceipt).toMatchObject([
      { seenAt: START_TIME },
    ]);
  });

  it('refuses an assignee outside the care team', async () => {
    const path = await createAlertPath();
    const { id: assigneeId } = await server.createProfessional(team.centreId);

    const { body } = await team.professional.api.put(`${path}/assignee`).send({ assigneeId });

    expect(body.code).toBe('assignee_not_in_care_team');
  });
});

describe('closing an alert', () => {
  it('records the outcome, the note and the professional', async () => {
    const path = await createAlertPath();

    await team.professional.api.post(`${path}/close`).send(CLOSURE).expect(200);

    expect(await listAlerts({ status: 'closed' })).toMatchObject([
      {
        outcome: 'advice_given',
        closingNote: 'Called the patient',
        closedBy: { id: team.professional.id },
      },
    ]);
  });

  it('is refused when a repeat joined after the professional read it', async () => {
    const path = await createAlertPath();
    await raiseTestAlert();

    expect((await team.professional.api.post(`${path}/close`).send(CLOSURE)).body.code).toBe(
      'alert_changed',
    );
  });

  it('is refused a second time', async () => {
    const path = await createAlertPath();
    await team.professional.api.post(`${path}/close`).send(CLOSURE).expect(200);

    expect((await team.professional.api.post(`${path}/close`).send(CLOSURE)).body.code).toBe(
      'alert_closed',
    );
  });

  it('lets the next repeat open a new alert', async () => {
    const path = await createAlertPath();
    await team.professional.api.post(`${path}/close`).send(CLOSURE).expect(200);

    await raiseTestAlert();

    expect(await listAlerts()).toHaveLength(1);
  });
});
