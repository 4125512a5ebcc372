import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTemperaturePayload } from '../../../test/payloads';
import { setUpTestServer } from '../../../test/testServer';
import { operationHandlers } from '..';
import { pushOperations } from './push';

const server = setUpTestServer({ logger: pino({ level: 'silent' }) });
let patient;

beforeEach(async () => {
  ({ patient } = await server.createCareTeam());
});

function createReading(celsius = 36.6) {
  return server.createOperation(
    'measurement.record',
    createTemperaturePayload(celsius, server.clock.now()),
  );
}

function createRetraction(measurementId) {
  return server.createOperation('measurement.retract', { measurementId });
}

function countReadings() {
  return server.prisma.measurement.count({ where: { patientId: patient.id } });
}

function getStatuses(results) {
  return results.map(result => result.status);
}

it('stores a replayed operation once', async () => {
  const operation = createReading();
  await patient.pushOperations([operation]);

  const results = await patient.pushOperations([operation]);

  expect(results).toEqual([{ id: operation.id, status: 'applied' }]);
  expect(await countReadings()).toBe(1);
});

it('does not apply a replayed operation over a later one', async () => {
  const firstOperation = server.createOperation('patient.setLanguage', { language: 'es' });
  await patient.pushOperations([firstOperation]);
  await patient.pushOperation('patient.setLanguage', { language: 'en' });

  await patient.pushOperations([{ ...firstOperation, id: firstOperation.id.toUpperCase() }]);

  expect((await patient.pullChanges()).records.patient[0].language).toBe('en');
});

it('raises one alert for a fever pushed 8 times at once', async () => {
  const operation = createReading(38.4);

  await Promise.all(
    Array.from({ length: 8 }, () => patient.pushOperations([operation, operation])),
  );

  expect(await server.prisma.alert.count({ where: { patientId: patient.id } })).toBe(1);
});

it('rejects an invalid operation and names its field', async () => {
  const operation = createReading('38,4');

  expect(await patient.pushOperations([operation])).toEqual([
    { id: operation.id, status: 'rejected', code: 'validation_failed', field: 'payload.value1' },
  ]);
});

it('applies the operations around a malformed one', async () => {
  const results = await patient.pushOperations([
    createReading(),
    { id: 'x', type: 7 },
    createReading(),
  ]);

  expect(getStatuses(results)).toEqual(['applied', 'rejected', 'applied']);
});

it('applies the operations around one that a rule refuses', async () => {
  const results = await patient.pushOperations([
    createReading(),
    createRetraction(randomUUID()),
    createReading(),
  ]);

  expect(getStatuses(results)).toEqual(['applied', 'rejected', 'applied']);
  expect(await countReadings()).toBe(2);
});

it('returns the stored rejection on a replay that would now succeed', async () => {
  const reading = createReading();
  const retraction = createRetraction(reading.payload.id);
  const [firstResult] = await patient.pushOperations([retraction, reading]);

  expect(await patient.pushOperations([retraction])).toEqual([firstResult]);
});

it('refuses a batch of 101 operations and stores nothing', async () => {
  const response = await patient.api
    .post('/sync')
    .send({ operations: Array.from({ length: 101 }, () => createReading()) });

  expect(response.body).toMatchObject({ code: 'validation_failed', field: 'operations' });
  expect(await countReadings()).toBe(0);
});

describe('when a handler fails', () => {
  function pushWithFailingReadings(operations) {
    const handlers = {
      ...operationHandlers,
      'measurement.record': () => Promise.reject(new Error('Connection lost')),
    };
    return pushOperations(
      { services: server.services, handlers, patientId: patient.id },
      operations,
    );
  }

  it('applies the other operations', async () => {
    const results = await pushWithFailingReadings([
      createReading(),
      server.createOperation('patient.setLanguage', { language: 'es' }),
    ]);

    expect(getStatuses(results)).toEqual(['failed', 'applied']);
  });

  it('applies the failed operation and its dependant on the retry', async () => {
    const reading = createReading();
    const operations = [reading, createRetraction(reading.payload.id)];
    await pushWithFailingReadings(operations);

    expect(getStatuses(await patient.pushOperations(operations))).toEqual(['applied', 'applied']);
  });
});
