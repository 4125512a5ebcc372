import { waitFor } from '@testing-library/react-native';
import { createMessage } from '../../../server/packages/domain/src/messages/test/factories';
import {
  getStage,
  listQueueStatuses,
  listTemperatures,
  recordTemperature,
  relaunchApp,
  setUpPatient,
} from '../../../test/patientDevice';
import { signInPatient } from '../../../test/server';
import { createTestServices, TEST_NOW } from '../../../test/services';
import { getRuntime } from '../runtime/runtime';

afterEach(() => jest.useRealTimers());

describe('the queue', () => {
  it('shows an offline write after a restart', async () => {
    const { services, runtime } = await setUpPatient();
    services.flightMode.set(true);
    await recordTemperature(runtime);

    expect(await listTemperatures(await relaunchApp(services))).toEqual([38.4]);
  });

  it('sends an offline write with its original time', async () => {
    const { services, server, runtime } = await setUpPatient();
    services.flightMode.set(true);
    await recordTemperature(runtime);
    await runtime.sync.syncNow();

    services.clock.setNow('2027-01-13T10:00:00Z');
    services.flightMode.set(false);
    await (await relaunchApp(services)).sync.syncNow();

    expect(server.appliedOperations).toMatchObject([{ occurredAt: TEST_NOW }]);
  });

  it('reports a full disk and shows nothing as saved', async () => {
    const { services, runtime } = await setUpPatient();
    services.sqlDriver.isDiskFull = true;

    await expect(recordTemperature(runtime)).rejects.toMatchObject({ code: 'storage_full' });

    expect(await listTemperatures(runtime)).toEqual([]);
    expect(listQueueStatuses(runtime)).toEqual([]);
  });

  it('keeps showing an applied operation until a pull has ended', async () => {
    const { services, server, runtime } = await setUpPatient();
    server.dropRequests({ route: 'GET /sync' });
    await recordTemperature(runtime);
    await runtime.sync.syncNow();

    const relaunchedRuntime = await relaunchApp(services);

    expect(listQueueStatuses(relaunchedRuntime)).toEqual(['applied']);
    expect(await listTemperatures(relaunchedRuntime)).toEqual([38.4]);
  });
});

describe('push', () => {
  it('stores an operation once when its response is lost', async () => {
    const { server, runtime } = await setUpPatient();
    server.dropResponses({ route: 'POST /sync', count: 1 });

    await recordTemperature(runtime);
    await runtime.sync.syncNow();

    expect(server.countRequests('POST /sync')).toBe(2);
    expect(server.appliedOperations).toHaveLength(1);
    expect(listQueueStatuses(runtime)).toEqual([]);
  });

  it.each([400, 403, 413, 429, 500])(
    'drops nothing when the whole batch gets status %i',
    async status => {
      const { server, runtime } = await setUpPatient();
      server.refuseRequests(status, 'refused', { route: 'POST /sync' });

      await recordTemperature(runtime);
      await runtime.sync.syncNow();

      expect(listQueueStatuses(runtime)).toEqual(['pending']);
    },
  );

  it('sends a long queue in order, in batches that the server accepts', async () => {
    const { services, server, runtime } = await setUpPatient();
    services.flightMode.set(true);
    const operations = await Promise.all(
      Array.from({ length: 101 }, () => recordTemperature(runtime, 36.5)),
    );
    await runtime.sync.syncNow();
    server.refuseRequests(413, 'body_too_large', { route: 'POST /sync', count: 1 });

    services.flightMode.set(false);
    await runtime.sync.syncNow();

    const pushes = server.requests.filter(request => request.route === 'POST /sync');
    expect(pushes.map(({ body }) => (body as { operations: unknown[] }).operations.length)).toEqual(
      [100, 50, 50, 1],
    );
    expect(server.appliedOperations).toEqual(operations);
  });

  it('withdraws a rejected operation and retains the rejection over a restart', async () => {
    const { services, server, runtime } = await setUpPatient();
    server.rejectOperations('measurement.record', 'validation_failed');
    await recordTemperature(runtime);
    await runtime.sync.syncNow();

    expect(await listTemperatures(runtime)).toEqual([]);
    expect(listQueueStatuses(await relaunchApp(services))).toEqual(['rejected']);
  });

  it('lets a fever through while an earlier operation keeps failing', async () => {
    const { server, runtime } = await setUpPatient();
    server.failOperations('patient.setLanguage');

    await runtime.enqueueOperation('patient.setLanguage', { language: 'es' });
    await recordTemperature(runtime);
    await runtime.sync.syncNow();

    expect(server.listRecords('measurement')).toHaveLength(1);
    expect(listQueueStatuses(runtime)).toEqual(['pending']);
  });

  it('gives up on a request after 15 s', async () => {
    const { server, runtime } = await setUpPatient();
    jest.useFakeTimers();
    server.delayRequests();

    runtime.sync.requestSync();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(runtime.reduxStore.getState().sync).toMatchObject({
      isOffline: true,
      errorCode: 'timeout',
    });
  });

  it('retries with backoff while the app is open', async () => {
    const { server, runtime } = await setUpPatient();
    jest.useFakeTimers();
    const stopConnection = runtime.connection.start();
    await jest.advanceTimersByTimeAsync(0);
    server.refuseRequests(503, 'unavailable', { route: 'POST /sync', count: 3 });

    await recordTemperature(runtime);
    await jest.advanceTimersByTimeAsync(3400);
    expect(server.appliedOperations).toHaveLength(0);
    await jest.advanceTimersByTimeAsync(3700);

    expect(server.appliedOperations).toHaveLength(1);
    stopConnection();
  });
});

describe('the afterPush hook', () => {
  it('does not run after a failed push', async () => {
    const { server, runtime } = await setUpPatient();
    await runtime.sync.waitForAfterPush();
    const afterPush = jest.fn();
    runtime.lifecycle.register({ afterPush });
    server.refuseRequests(500, 'internal_error', { route: 'POST /sync' });

    await recordTemperature(runtime);
    await runtime.sync.syncNow();

    expect(afterPush).not.toHaveBeenCalled();
  });

  it('does not delay later operations while it runs', async () => {
    const { server, runtime } = await setUpPatient();
    const afterPush = jest.fn(() => new Promise<void>(() => undefined));
    runtime.lifecycle.register({ afterPush });
    await runtime.sync.syncNow();

    await recordTemperature(runtime);
    await runtime.sync.syncNow();

    expect(afterPush).toHaveBeenCalledTimes(1);
    expect(server.appliedOperations).toHaveLength(1);
  });
});

describe('pull', () => {
  it("brings the team's changes although the push is refused", async () => {
    const { server, runtime } = await setUpPatient();
    server.refuseRequests(500, 'internal_error', { route: 'POST /sync' });
    await recordTemperature(runtime);

    server.updatePatient({ status: 'paused' });
    await runtime.sync.syncNow();

    expect(runtime.reduxStore.getState().sync.snapshot.patient?.status).toBe('paused');
  });

  it('reports progress and stays in the first sync until the last page', async () => {
    const services = await createTestServices();
    services.server.addRecords({ message: [1, 2, 3].map(sequence => createMessage(sequence)) });
    services.server.pullPageSize = 1;
    const runtime = getRuntime(services);
    const fractions = new Set<number>();
    runtime.reduxStore.subscribe(
      () =>
        getStage(runtime) === 'firstSync' &&
        fractions.add(runtime.reduxStore.getState().sync.pullProgress),
    );

    await signInPatient(services);

    expect([...fractions]).toEqual([0, 0.25, 0.5, 0.75]);
    expect(getStage(runtime)).toBe('patient');
  });

  it('fetches a page again when the disk was too full to store it', async () => {
    const { services, server, runtime } = await setUpPatient();
    server.addRecords({ message: [createMessage(1)] });
    services.sqlDriver.isDiskFull = true;
    await runtime.sync.syncNow();
    expect(runtime.reduxStore.getState().sync.errorCode).toBe('storage_full');

    services.sqlDriver.isDiskFull = false;
    await runtime.sync.syncNow();

    expect(await runtime.records.getStore().listRecords('message')).toHaveLength(1);
  });

  it('follows a socket event while the app is open', async () => {
    const { server, runtime } = await setUpPatient();
    const stopConnection = runtime.connection.start();
    await runtime.sync.syncNow();
    await runtime.sync.syncNow();

    server.updatePatient({ cardiacGroup: true });

    await waitFor(() =>
      expect(runtime.reduxStore.getState().sync.snapshot.patient?.cardiacGroup).toBe(true),
    );
    stopConnection();
  });

  it('reruns no query when nothing changed', async () => {
    const { runtime } = await setUpPatient();
    const listener = jest.fn();
    runtime.records.subscribe(listener);

    await runtime.sync.syncNow();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('after the server is restored from a backup', () => {
  it('deletes the records that the server no longer has', async () => {
    const { server, runtime } = await setUpPatient();
    server.addRecords({ message: [createMessage(1)] });
    const restoreBackup = server.createBackup();
    server.addRecords({ message: [createMessage(2)] });
    await runtime.sync.syncNow();

    restoreBackup();
    server.pullPageSize = 1;
    await runtime.sync.syncNow();

    expect(await runtime.records.getStore().listRecords('message')).toEqual([createMessage(1)]);
  });

  it('sends the writes that the restore lost again', async () => {
    const { server, runtime } = await setUpPatient();
    const restoreBackup = server.createBackup();
    await recordTemperature(runtime);
    await runtime.sync.syncNow();

    restoreBackup();
    await runtime.sync.syncNow();

    expect(server.listRecords('measurement')).toHaveLength(1);
    expect(await listTemperatures(runtime)).toEqual([38.4]);
  });

  it('retains the old records while the resync is incomplete', async () => {
    const { server, runtime } = await setUpPatient();
    server.addRecords({ message: [createMessage(1)] });
    await runtime.sync.syncNow();
    server.createBackup()();
    server.pullPageSize = 1;
    runtime.records.subscribe(() => server.dropRequests());

    await runtime.sync.syncNow();

    expect(runtime.reduxStore.getState().sync.isOffline).toBe(true);
    expect(await runtime.records.getStore().listRecords('message')).toHaveLength(1);
  });
});
