import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { pino } from 'pino';
import { io } from 'socket.io-client';
import supertest from 'supertest';
import { afterEach, describe, expect, it, onTestFinished } from 'vitest';
import { startServerProcess } from '../dev/serverProcess';
import { withConnection } from '../src/database/connection';
import { createTemperaturePayload } from './payloads';
import { setUpTestServer, waitForEvent } from './testServer';

const WRITER_COUNT = 8;
/** In °C. One reading commits in one statement, and two fevers in a transaction. */
const READING_BATCHES = [[36.6], [38.4], [38.4, 38.6]];
const POLL_OPTIONS = { timeout: 45_000 };

const fixtures = setUpTestServer({ logger: pino({ level: 'silent' }) });
const instances = [];

afterEach(() => Promise.all(instances.splice(0).map(instance => instance.stop('SIGKILL'))));

async function startInstance(port = 0) {
  const instance = await startServerProcess(['--import', 'tsx', 'src/main.ts'], {
    DATABASE_URL: fixtures.services.config.databaseUrl,
    PORT: String(port),
    REQUESTS_PER_MINUTE: '1000000',
  });
  instances.push(instance);
  return instance;
}

function pushReadings(url, patient, payloads) {
  return supertest(url)
    .post('/sync')
    .auth(patient.accessToken, { type: 'bearer' })
    .send({
      operations: payloads.map(payload => fixtures.createOperation('measurement.record', payload)),
    });
}

/** Runs `injectFault` while several phones write, and returns the ids acknowledged before, during and after it. */
async function writeThroughFault(url, injectFault) {
  const centreId = await fixtures.createCentre();
  const patients = await Promise.all(
    Array.from({ length: WRITER_COUNT }, () => fixtures.createPatient(centreId)),
  );
  const acknowledgedIds = [];
  let isWriting = true;
  const writers = patients.map(async (patient, index) => {
    const batch = READING_BATCHES[index % READING_BATCHES.length];
    while (isWriting) {
      const payloads = batch.map(celsius => createTemperaturePayload(celsius, new Date()));
      const response = await pushReadings(url, patient, payloads).catch(() => null);
      const results = response?.body.results ?? [];
      acknowledgedIds.push(
        ...payloads
          .filter((_, resultIndex) => results[resultIndex]?.status === 'applied')
          .map(({ id }) => id),
      );
    }
  });
  const waitForMoreWrites = () =>
    expect
      .poll(() => acknowledgedIds.length, POLL_OPTIONS)
      .toBeGreaterThan(acknowledgedIds.length + 100);

  try {
    await waitForMoreWrites();
    await injectFault();
    await waitForMoreWrites();
  } finally {
    isWriting = false;
    await Promise.all(writers);
  }
  return acknowledgedIds;
}

/** Lists the readings that are missing, and the fevers that do not have exactly one alert. */
async function listIncompleteWrites(ids) {
  const { rows } = await fixtures.services.pool.query(
    `SELECT id FROM unnest($1::uuid[]) AS id LEFT JOIN measurements m USING (id)
     WHERE m.value1 IS NULL
       OR (m.value1 >= 38)::int <> (SELECT count(*) FROM alerts WHERE source_id = m.id)`,
    [ids],
  );
  return rows;
}

/** Restarts PostgreSQL when the run owns it. Otherwise it ends this database's connections. */
async function interruptDatabase() {
  if (process.env.POSTGRES_RESTART_COMMAND) {
    await promisify(exec)(process.env.POSTGRES_RESTART_COMMAND, { shell: 'bash' });
    return;
  }
  await withConnection(fixtures.services.config.databaseUrl, client =>
    client.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()',
    ),
  );
}

describe('the production entry point', { timeout: 180_000 }, () => {
  it('loses no acknowledged write when it is killed under load', async () => {
    const instance = await startInstance();

    const acknowledgedIds = await writeThroughFault(instance.url, async () => {
      await instance.stop('SIGKILL');
      await startInstance(instance.port);
    });

    expect(await listIncompleteWrites(acknowledgedIds)).toEqual([]);
  });

  it('resumes by itself and loses no acknowledged write when PostgreSQL is interrupted', async () => {
    const instance = await startInstance();

    const acknowledgedIds = await writeThroughFault(instance.url, interruptDatabase);

    expect(await listIncompleteWrites(acknowledgedIds)).toEqual([]);
    expect(await instance.stop()).toBe(0);
  });

  it('finishes a request in progress on SIGTERM', async () => {
    const [instance, { patient }] = await Promise.all([startInstance(), fixtures.createCareTeam()]);
    const lockHolder = await fixtures.services.pool.connect();
    onTestFinished(() => lockHolder.release(true));
    await lockHolder.query('BEGIN');
    await lockHolder.query('SELECT FROM patients WHERE id = $1 FOR UPDATE', [patient.id]);
    const countBlockedQueries = async () =>
      (
        await fixtures.services.pool.query(
          "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
        )
      ).rowCount;
    const response = pushReadings(instance.url, patient, [
      createTemperaturePayload(38.4, new Date()),
    ]).then();
    await expect.poll(countBlockedQueries, POLL_OPTIONS).toBe(1);

    const exitStatus = instance.stop('SIGTERM');
    await expect
      .poll(
        () => fetch(`${instance.url}/health/live`).catch(error => error.cause.code),
        POLL_OPTIONS,
      )
      .toBe('ECONNREFUSED');
    await lockHolder.query('COMMIT');

    expect((await response).body.results[0].status).toBe('applied');
    expect(await exitStatus).toBe(0);
  });

  it.each([
    ['alert:new', 38.4, { level: 'red' }],
    ['patient:changed', 36.6, {}],
  ])(
    'delivers %s for %d °C to a console on another instance',
    async (eventName, celsius, expectedFields) => {
      const [phoneInstance, consoleInstance, { patient, professional }] = await Promise.all([
        startInstance(),
        startInstance(),
        fixtures.createCareTeam(),
      ]);
      const socket = io(consoleInstance.url, {
        auth: { token: professional.accessToken },
        transports: ['websocket'],
      });
      onTestFinished(() => socket.close());
      await waitForEvent(socket, 'connect');
      const event = waitForEvent(socket, eventName);

      await pushReadings(phoneInstance.url, patient, [
        createTemperaturePayload(celsius, new Date()),
      ]);

      expect(await event).toMatchObject({ patientId: patient.id, ...expectedFields });
    },
  );
});

it("tells the phone to keep a reading when the database's disk is full", async () => {
  const { patient } = await fixtures.createCareTeam();
  await fixtures.services.pool.query(`
    CREATE FUNCTION raise_disk_full() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END';
    CREATE TRIGGER disk_full BEFORE INSERT ON measurements EXECUTE FUNCTION raise_disk_full()`);
  onTestFinished(() => fixtures.services.pool.query('DROP FUNCTION raise_disk_full CASCADE'));

  const result = await patient.pushOperation(
    'measurement.record',
    createTemperaturePayload(38.4, fixtures.clock.now()),
  );

  expect(result).toMatchObject({ status: 'failed', code: 'server_storage_full' });
});
