import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { messageDraftSchema } from './schemas';
import { messageRecordDefinitions } from './sync';
import { createMessage } from './test/factories';
import { createThreadRows, getMessageStatus, isMessageUnread, listThreadEntries } from './thread';

describe('messageDraftSchema', () => {
  const draft = { messageId: createMessage(1).id, body: ' \n ', attachmentIds: [] };

  it('refuses a blank message', () => {
    expect(messageDraftSchema.safeParse(draft).error?.issues[0]?.path).toEqual(['body']);
  });

  it('accepts an attachment without text', () => {
    expect(messageDraftSchema.parse({ ...draft, attachmentIds: [createMessage(2).id] }).body).toBe(
      '',
    );
  });
});

it('orders sort keys as their sequence numbers', () => {
  const getSortKey = (sequence: number) =>
    messageRecordDefinitions.message.getSortKey(createMessage(sequence));

  fc.assert(
    fc.property(fc.nat(), fc.nat(), (first, second) => {
      expect(getSortKey(first) < getSortKey(second)).toBe(first < second);
    }),
    { seed: 1 },
  );
});

it.each([
  ['pending', { receivedAt: null }],
  ['sent', {}],
  ['read', { readAt: '2027-01-12T07:00:00.000Z' }],
])('derives the status %s', (expectedStatus, overrides) => {
  expect(getMessageStatus(createMessage(1, overrides))).toBe(expectedStatus);
});

it("counts a professional's message as unread only for the patient", () => {
  expect(isMessageUnread(createMessage(1), 'patient')).toBe(true);
  expect(isMessageUnread(createMessage(1), 'team')).toBe(false);
});

describe('listThreadEntries', () => {
  it('lists a message once when the server has it and the device still waits for its acknowledgement', () => {
    const entries = listThreadEntries(
      [createMessage(1)],
      [{ message: createMessage(1), status: 'pending' }],
    );

    expect(entries.map(entry => entry.status)).toEqual(['sent']);
  });

  it('leaves out a sent entry that precedes the loaded page', () => {
    const entries = listThreadEntries(
      [createMessage(60)],
      [{ message: createMessage(2), status: 'sent' }],
    );

    expect(entries.map(entry => entry.message.sequence)).toEqual([60]);
  });
});

describe('createThreadRows', () => {
  it('starts a day at local midnight', () => {
    const messages = [
      '2027-01-11T22:00:00.000Z',
      '2027-01-11T22:59:00.000Z',
      '2027-01-11T23:00:00.000Z',
    ].map((sentAt, index) => createMessage(index, { sentAt }));

    const rows = createThreadRows(listThreadEntries(messages, []), 'Europe/Madrid');

    expect(rows.map(row => row.separatorDate)).toEqual(['2027-01-11', null, '2027-01-12']);
  });

  it('marks each change of sender', () => {
    const messages = [
      createMessage(1),
      createMessage(2),
      createMessage(3, { senderUserId: 'nurse' }),
    ];

    const rows = createThreadRows(listThreadEntries(messages, []), 'Europe/Madrid');

    expect(rows.map(row => row.isFirstOfSender)).toEqual([true, false, true]);
  });
});
