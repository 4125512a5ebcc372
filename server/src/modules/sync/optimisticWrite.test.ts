import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  buildMeasurementPayload,
  buildSingleAssignment,
} from '../../../packages/domain/src/measurements/test/factories';
import { setUpTestServer, START_TIME, waitForEvent } from '../../../test/testServer';
import { loadActor } from '../../access/actor';
import { planMeasurements } from '../measurements/recording';
import { commitIfUnchanged, createUnlockedReader } from './optimisticWrite';

const server = setUpTestServer();
let patient;
let professional;

beforeEach(async () => {
  ({ patient, professional } = await server.createCareTeam());
});

afterEach(() => vi.restoreAllMocks());

function createReading(overrides = {}) {
  const payload = buildMeasurementPayload({ value1: 36.6, takenAt: START_TIME, ...overrides });
  return server.createOperation('measurement.record', payload);
}

function assignTemperature(overrides = {}) {
  return professional.api
    .post(`/patients/${patient.id}/assignments`)
    .send({ ...buildSingleAssignment('measure', 'temperature'), ...overrides })
    .expect(201);
}

describe('without a transaction', () => {
  function disableTransactions() {
    vi.spyOn(server.prisma, '$transaction').mockRejectedValue(new Error('Unexpected transaction'));
  }

  it('stores a routine reading after the cursor of the last pull', async () => {
    const { cursor } = await patient.pullChanges();
    const reading = createReading();
    disableTransactions();

    await patient.pushOperations([reading]);

    expect((await patient.pullChanges(cursor)).records.measurement).toMatchObject([
      { id: reading.payload.id, receivedAt: START_TIME },
    ]);
  });

  it('completes the assigned task of a routine reading', async () => {
    await assignTemperature();
    const { cursor } = await patient.pullChanges();
    disableTransactions();

    await patient.pushOperations([createReading()]);

    expect((await patient.pullChanges(cursor)).records.task).toMatchObject([{ status: 'done' }]);
  });

  it("finds the task by the date in the patient's time zone", async () => {
    ({ patient, professional } = await server.createCareTeam({ timeZone: 'Pacific/Honolulu' }));
    await assignTemperature({ startDate: '2027-01-11', timesOfDay: ['21:30'] });
    disableTransactions();

    await patient.pushOperations([createReading()]);

    expect((await patient.pullChanges()).records.task).toMatchObject([{ status: 'done' }]);
  });

  it('prompts the care team to reload', async () => {
    const event = waitForEvent(await professional.connectSocket(), 'patient:changed');
    disableTransactions();

    await patient.pushOperations([createReading()]);

    expect(await event).toEqual({ patientId: patient.id });
  });
});

it('stores nothing of a plan that another write has made outdated', async () => {
  const { services, prisma } = server;
  const actor = await loadActor(services, patient.sessionId);
  const reading = createReading();
  const plan = await planMeasurements(createUnlockedReader(services, actor), [reading]);
  await assignTemperature();

  const isCommitted = await commitIfUnchanged(services, actor, [reading.id], plan);

  const where = { patientId: patient.id };
  expect(isCommitted).toBe(false);
  expect(await prisma.measurement.count({ where })).toBe(0);
  expect(await prisma.operationResult.count({ where })).toBe(0);
});

it('gives each of 8 simultaneous readings its own version', async () => {
  await Promise.all(Array.from({ length: 8 }, () => patient.pushOperations([createReading()])));

  const rows = await server.prisma.measurement.findMany({ where: { patientId: patient.id } });
  expect(new Set(rows.map(row => row.version)).size).toBe(8);
});

it('raises the alert of two simultaneous weights that are each routine alone', async () => {
  const weights = [
    createReading({ type: 'weight', value1: 70, takenAt: '2027-01-09T06:00:00.000Z' }),
    createReading({ type: 'weight', value1: 74, takenAt: '2027-01-12T06:00:00.000Z' }),
  ];

  await Promise.all(weights.map(weight => patient.pushOperations([weight])));

  expect(await server.prisma.alert.count({ where: { patientId: patient.id } })).toBe(1);
});

it('raises the alert of a fever in a batch of routine readings', async () => {
  await patient.pushOperations([createReading(), createReading({ value1: 38.4 }), createReading()]);

  expect(await server.prisma.alert.count({ where: { patientId: patient.id } })).toBe(1);
});

it('stores the new reading of a batch that begins with a replay', async () => {
  const replayedReading = createReading();
  await patient.pushOperations([replayedReading]);

  await patient.pushOperations([replayedReading, createReading()]);

  expect((await patient.pullChanges()).records.measurement).toHaveLength(2);
});

it('completes no task with a stored reading that arrives again in a new operation', async () => {
  const reading = createReading();
  await patient.pushOperations([reading]);
  await assignTemperature();

  await patient.pushOperations([{ ...reading, id: randomUUID() }]);

  expect((await patient.pullChanges()).records.task).toMatchObject([{ status: 'pending' }]);
});
