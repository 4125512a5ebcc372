import { createMedication, HOUR_MS, type RecordsByType } from '@senda/domain';
import { buildMeasurement } from '../../../server/packages/domain/src/measurements/test/factories';
import { signInPatient } from '../../../test/server';
import { createTestServices, TEST_NOW } from '../../../test/services';
import type { RecordStore } from '../sync/recordStore';
import { queryTimeline } from './localTimeline';

const now = new Date(TEST_NOW);
const timeZone = 'Europe/Madrid';

function subtractHours(hourCount: number): Date {
  return new Date(now.getTime() - hourCount * HOUR_MS);
}

/** One an hour, newest first. */
const measurements = Array.from({ length: 200 }, (_, index) =>
  buildMeasurement({ takenAt: subtractHours(index).toISOString() }),
);

const olderMedication = createMedication(
  { id: 'e0000000-0000-4000-8000-000000000001', origin: 'patient', prescriberName: null },
  {
    drugId: null,
    name: 'Vitamin D',
    strength: '',
    form: 'tablet',
    regimen: { type: 'daily' },
    doseTimes: [{ time: '09:00', quantity: 1 }],
    startDate: '2026-12-01',
    endDate: '2026-12-02',
    notes: '',
  },
  subtractHours(1000),
);

async function createStore(records: RecordsByType): Promise<RecordStore> {
  const services = await createTestServices();
  services.server.addRecords(records);
  return (await signInPatient(services)).records.getStore();
}

it('returns the newest entries first', async () => {
  const store = await createStore({ measurement: measurements, medication: [olderMedication] });

  const { entries } = await queryTimeline(store, { category: null, entryCount: 3, now, timeZone });

  expect(entries.map(entry => entry.recordId)).toEqual(
    measurements.slice(0, 3).map(({ id }) => id),
  );
});

it.each([
  [199, true],
  [200, false],
])('with %i of 200 entries, sets hasMore to %s', async (entryCount, expectedHasMore) => {
  const store = await createStore({ measurement: measurements });

  expect((await queryTimeline(store, { category: null, entryCount, now, timeZone })).hasMore).toBe(
    expectedHasMore,
  );
});

it('finds a category’s entry behind many newer entries of another', async () => {
  const store = await createStore({ measurement: measurements, medication: [olderMedication] });

  const { entries } = await queryTimeline(store, {
    category: 'treatment',
    entryCount: 3,
    now,
    timeZone,
  });

  expect(entries.map(entry => entry.recordId)).toEqual([olderMedication.id]);
});

it('does not read the whole history for the first page', async () => {
  const store = await createStore({ measurement: measurements });
  const listRecords = jest.spyOn(store, 'listRecords');

  await queryTimeline(store, { category: null, entryCount: 4, now, timeZone });

  const records = await Promise.all(listRecords.mock.results.map(result => result.value));
  expect(records.flat().length).toBeLessThan(20);
});
