import assert from 'node:assert/strict';
import { DAY_MS, getConfirmedTaskId, RECORD_TYPES } from '@senda/domain';
import type { QueueEntry } from '../../src/features/sync/operationTable';
import type { RecordStore } from '../../src/features/sync/recordStore';
import { selectQueue } from '../../src/features/sync/syncSlice';
import type { Ledger } from './ledger';
import type { SimulatedPhone } from './simulatedPhone';

/**
 * Two offline phones can together exceed the limit of two postponements, and a clock that is years
 * out shows doses of an own drug that the server never plans. An intake is never refused.
 */
function isExpectedRejection({ operation, errorCode }: QueueEntry, serverTime: Date): boolean {
  const isYearWrong =
    Math.abs(Date.parse(operation.occurredAt) - serverTime.getTime()) > 365 * DAY_MS;
  const isDoseAnswer =
    operation.type === 'dose.skip' ||
    operation.type === 'dose.postpone' ||
    operation.type === 'dose.undo';
  return (
    errorCode === 'postpone_not_allowed' ||
    (errorCode === 'not_found' && isDoseAnswer && isYearWrong)
  );
}

function assertSameIds(actualIds: string[], expectedIds: string[], subject: string): void {
  const missingIds = expectedIds.filter(id => !actualIds.includes(id));
  const extraIds = actualIds.filter(
    (id, index) => !expectedIds.includes(id) || actualIds.indexOf(id) !== index,
  );
  assert.deepEqual({ subject, missingIds, extraIds }, { subject, missingIds: [], extraIds: [] });
}

/** Holds at every moment: a phone never asks again for a dose that was confirmed on it. */
export async function assertConfirmedDosesStayDone(phone: SimulatedPhone): Promise<void> {
  const { ledger } = phone.episode;
  for (const { payload } of ledger.listOperations('dose.confirm', phone.name)) {
    const taskId = getConfirmedTaskId(payload);
    const status = (await phone.core.records.getStore().getRecord('task', taskId))?.status;
    const isExempt = ledger.undoneTaskIds.has(taskId) || phone.getStage() !== 'patient';
    assert(
      status === 'done' || isExempt,
      `${phone.name} shows confirmed task ${taskId} as ${status}`,
    );
  }
}

function assertQueueIsSettled(phone: SimulatedPhone): void {
  for (const entry of selectQueue(phone.core.reduxStore.getState())) {
    const { operation, status, errorCode } = entry;
    assert(
      status === 'rejected' && isExpectedRejection(entry, phone.episode.clock.now()),
      `${phone.name} has ${JSON.stringify(operation)} with status ${status} (${errorCode})`,
    );
    phone.episode.statistics.countEvent(`rejected and shown: ${operation.type} ${errorCode}`);
  }
}

async function assertDosesAreStoredOnce(store: RecordStore, ledger: Ledger): Promise<void> {
  const tasks = await store.listRecords('task');
  const slots = tasks.map(task => `${task.refId}/${task.localDate}/${task.doseIndex}`);
  assert.equal(
    new Set(slots).size,
    slots.length,
    'Two tasks share a medication, date and doseIndex',
  );

  const storedIntakes = tasks.flatMap(task =>
    task.history.filter(event => event.action === 'taken').map(() => task.id),
  );
  const expectedIntakes = ledger
    .listOperations('dose.confirm')
    .map(({ payload }) => getConfirmedTaskId(payload));
  assert.deepEqual(
    storedIntakes.sort(),
    expectedIntakes.sort(),
    'The stored intakes differ from the confirmations',
  );
}

async function assertEntriesAreStoredOnce(store: RecordStore, ledger: Ledger): Promise<void> {
  const measurements = await store.listRecords('measurement');
  assertSameIds(
    measurements.map(({ id, value1 }) => `${id}=${value1}`),
    ledger
      .listOperations('measurement.record')
      .map(({ payload }) => `${payload.id}=${payload.value1}`),
    'measurements',
  );
  assertSameIds(
    (await store.listRecords('symptomReport')).map(({ id }) => id),
    ledger.listOperations('symptom.report').map(({ payload }) => payload.reportId),
    'symptom reports',
  );

  const redReceipts = (await store.listRecords('alertReceipt')).filter(
    ({ level }) => level === 'red',
  );
  assertSameIds(
    redReceipts.map(({ sourceId }) => sourceId),
    ledger.redSourceIds,
    'sources of red alerts',
  );
}

async function assertMessagesAreInOrder(
  store: RecordStore,
  ledger: Ledger,
  phones: SimulatedPhone[],
): Promise<void> {
  const threadIds = (await store.listRecords('message')).map(({ id }) => id);
  const idsByDevice = [
    ledger.teamMessageIds,
    ...phones.map(({ name }) =>
      ledger.listOperations('message.send', name).map(({ payload }) => payload.messageId),
    ),
  ];
  assertSameIds(threadIds, idsByDevice.flat(), 'messages');
  for (const expectedIds of idsByDevice) {
    assert.deepEqual(
      threadIds.filter(id => expectedIds.includes(id)),
      expectedIds,
      "A device's messages changed their order",
    );
  }
}

/** `newPhone` has just signed in, so its records are the server's. */
export async function assertFinalState(
  phones: SimulatedPhone[],
  newPhone: SimulatedPhone,
): Promise<void> {
  const { ledger } = newPhone.episode;
  const serverStore = newPhone.core.records.getStore();
  phones.forEach(assertQueueIsSettled);
  await assertEntriesAreStoredOnce(serverStore, ledger);
  await assertDosesAreStoredOnce(serverStore, ledger);
  await assertMessagesAreInOrder(serverStore, ledger, phones);
  for (const phone of phones) {
    await assertConfirmedDosesStayDone(phone);
    for (const type of RECORD_TYPES) {
      assert.deepEqual(
        await phone.core.records.getStore().listRecords(type),
        await serverStore.listRecords(type),
        `${phone.name} differs from the server in ${type}`,
      );
    }
  }
}
