import { DAY_MS, OPERATION_TYPES, RECORD_TYPES } from '@senda/domain';
import { beforeEach, expect, it } from 'vitest';
import { createTemperaturePayload } from '../../../test/payloads';
import { setUpTestServer, waitForEvent } from '../../../test/testServer';
import { operationHandlers, recordSources } from '..';
import { resetSyncEpochs } from './epoch';
import { PULL_PAGE_SIZE } from './pull';

const server = setUpTestServer();
let centreId;
let patient;

beforeEach(async () => {
  ({ centreId, patient } = await server.createCareTeam());
});

async function pushReadings(count, takenAt = server.clock.now()) {
  const payloads = Array.from({ length: count }, () => createTemperaturePayload(36.6, takenAt));
  await patient.pushOperations(
    payloads.map(payload => server.createOperation('measurement.record', payload)),
  );
  return payloads.map(payload => payload.id);
}

function getReadingIds(page) {
  return (page.records.measurement ?? []).map(reading => reading.id);
}

it('has a record source for every record type', () => {
  expect(['patient', ...Object.keys(recordSources)].sort()).toEqual(RECORD_TYPES.toSorted());
});

it('has a handler for every operation type', () => {
  expect(Object.keys(operationHandlers).sort()).toEqual(OPERATION_TYPES.toSorted());
});

it('returns the patient, the centre and its content on the first pull', async () => {
  const page = await patient.pullChanges();

  expect(page).toMatchObject({
    records: { patient: [{ id: patient.id }] },
    centre: { id: centreId },
  });
  expect(page.content).toContainEqual(
    expect.objectContaining({ kind: 'drug', key: 'capecitabine' }),
  );
});

it('returns nothing when nothing changed', async () => {
  const { cursor } = await patient.pullChanges();

  expect(await patient.pullChanges(cursor)).toEqual({
    cursor,
    hasMore: false,
    remainingCount: 0,
    isReset: false,
    records: {},
    content: [],
    centre: null,
  });
});

it('returns a reading from last week that arrived after the cursor', async () => {
  await pushReadings(1);
  const { cursor } = await patient.pullChanges();

  const expectedIds = await pushReadings(1, new Date(server.clock.now().getTime() - 7 * DAY_MS));

  expect(getReadingIds(await patient.pullChanges(cursor))).toEqual(expectedIds);
});

it('delivers each record once when a page ends inside one write', async () => {
  const expectedIds = (await Promise.all(Array.from({ length: 6 }, () => pushReadings(90)))).flat();

  const firstPage = await patient.pullChanges();
  const secondPage = await patient.pullChanges(firstPage.cursor);

  expect(firstPage).toMatchObject({
    hasMore: true,
    remainingCount: expectedIds.length - PULL_PAGE_SIZE,
  });
  expect([...getReadingIds(firstPage), ...getReadingIds(secondPage)].sort()).toEqual(
    expectedIds.sort(),
  );
});

it('misses no record while 8 writers commit concurrently', async () => {
  const expectedIds = [];
  const receivedIds = [];
  let cursor;
  let isWriting = true;
  const writers = Promise.all(
    Array.from({ length: 8 }, async () => {
      for (let index = 0; index < 15; index += 1) {
        expectedIds.push(...(await pushReadings(1)));
      }
    }),
  ).finally(() => (isWriting = false));

  while (isWriting) {
    const page = await patient.pullChanges(cursor);
    receivedIds.push(...getReadingIds(page));
    cursor = page.cursor;
  }
  await writers;
  receivedIds.push(...getReadingIds(await patient.pullChanges(cursor)));

  expect(receivedIds.sort()).toEqual(expectedIds.sort());
});

it("does not return another patient's records", async () => {
  await pushReadings(1);
  const otherPatient = await server.createPatient(centreId);

  expect(getReadingIds(await otherPatient.pullChanges())).toEqual([]);
});

it('restarts from the first record after the epoch is reset', async () => {
  const expectedIds = await pushReadings(1);
  const { cursor } = await patient.pullChanges();
  await resetSyncEpochs(server.prisma);

  const page = await patient.pullChanges(cursor);

  expect(page.isReset).toBe(true);
  expect(getReadingIds(page)).toEqual(expectedIds);
});

it('resets a cursor that is ahead of a restored database', async () => {
  await pushReadings(1);
  const { cursor } = await patient.pullChanges();
  await server.prisma.patient.update({ where: { id: patient.id }, data: { version: 1 } });

  expect((await patient.pullChanges(cursor)).isReset).toBe(true);
});

it('refuses a malformed cursor and names the field', async () => {
  const response = await patient.api.get('/sync').query({ since: '2027-01-12T07:00:00Z' });

  expect(response.body).toMatchObject({ code: 'validation_failed', field: 'since' });
});

it('records the time of the last sync', async () => {
  await patient.pullChanges();

  expect(await server.prisma.patient.findUnique({ where: { id: patient.id } })).toMatchObject({
    lastSyncAt: server.clock.now(),
  });
});

it("prompts the patient's phones to pull after a write", async () => {
  const event = waitForEvent(await patient.connectSocket(), 'patient:changed');

  await pushReadings(1);

  expect(await event).toEqual({ patientId: patient.id });
});
