import { waitFor } from '@testing-library/react-native';
import { createMessage } from '../../../server/packages/domain/src/messages/test/factories';
import {
  getStage,
  listTemperatures,
  recordTemperature,
  relaunchApp,
  setUpPatient,
} from '../../../test/patientDevice';
import {
  signInPatient,
  TEST_ACCESS_CODE,
  TEST_CENTRE,
  TEST_PASSWORD,
  TEST_PATIENT,
} from '../../../test/server';
import { createTestServices } from '../../../test/services';
import { getRuntime, type Runtime } from '../runtime/runtime';

async function setUpUnsentFever() {
  const patient = await setUpPatient();
  patient.services.flightMode.set(true);
  await recordTemperature(patient.runtime);
  await patient.runtime.sync.syncNow();
  patient.services.flightMode.set(false);
  return patient;
}

function listClinicalRows({ database }: Runtime) {
  return database.query('SELECT data FROM records UNION ALL SELECT data FROM operations');
}

it('leads from registration through consent to the first sync', async () => {
  const services = await createTestServices();
  const runtime = getRuntime(services);
  const { activationToken } = await runtime.session.activate({
    code: TEST_ACCESS_CODE,
    birthDate: TEST_PATIENT.birthDate,
  });

  await runtime.session.register({
    activationToken,
    email: 'new@example.org',
    password: TEST_PASSWORD,
  });
  expect(getStage(runtime)).toBe('consent');
  await runtime.session.acceptConsent({ consentVersion: 1 });
  await runtime.sync.syncNow();

  expect(getStage(runtime)).toBe('patient');
});

describe('a launch', () => {
  it('opens the stored session without the network', async () => {
    const { services } = await setUpPatient();
    services.flightMode.set(true);

    expect(getStage(await relaunchApp(services))).toBe('patient');
  });

  it('loses nothing while the keychain is locked', async () => {
    const { services } = await setUpUnsentFever();
    services.secureStorage.isLocked = true;
    const runtime = await relaunchApp(services);
    expect(getStage(runtime)).toBe('storageError');

    services.secureStorage.isLocked = false;
    await runtime.session.restore();

    expect(await listTemperatures(runtime)).toEqual([38.4]);
  });

  it('deletes the tokens that an earlier installation left in the keychain', async () => {
    const { services, runtime } = await setUpPatient();
    await runtime.reminders.reconcile();
    await services.sqlDriver.deleteDatabase();

    expect(getStage(await relaunchApp(services))).toBe('signedOut');
    expect(await services.secureStorage.getItem('tokens')).toBeNull();
  });
});

describe('an expired access token', () => {
  it('is replaced without the user noticing', async () => {
    const { server, runtime } = await setUpUnsentFever();
    server.expireAccessTokens();

    await runtime.sync.syncNow();

    expect(server.appliedOperations).toHaveLength(1);
  });

  it('does not sign out when the refresh fails on the network', async () => {
    const { server, runtime } = await setUpPatient();
    server.expireAccessTokens();
    server.dropRequests({ route: 'POST /auth/refresh' });

    await runtime.sync.syncNow();

    expect(getStage(runtime)).toBe('patient');
  });
});

describe('a forced sign-out', () => {
  async function setUpForcedSignOut() {
    const patient = await setUpUnsentFever();
    patient.server.revokeSessions();
    await patient.runtime.sync.syncNow();
    return patient;
  }

  it('deletes everything but the unsent queue', async () => {
    const { runtime } = await setUpForcedSignOut();

    expect(runtime.reduxStore.getState().session.signOutReason).toBe('expired');
    expect(await listClinicalRows(runtime)).toEqual([
      { data: expect.stringContaining('measurement.record') },
    ]);
  });

  it('sends the queue at the next sign-in of that user', async () => {
    const { services, server } = await setUpForcedSignOut();

    await signInPatient(services);

    expect(server.appliedOperations).toHaveLength(1);
  });

  it('neither shows nor sends the queue for another user', async () => {
    const { services, server } = await setUpForcedSignOut();
    server.accounts.patient.userId = crypto.randomUUID();

    const runtime = await signInPatient(services);

    expect(server.appliedOperations).toEqual([]);
    expect(await listTemperatures(runtime)).toEqual([]);
  });
});

describe('a chosen sign-out', () => {
  it('can warn about unsent entries, which exclude read receipts', async () => {
    const { services, runtime } = await setUpUnsentFever();
    services.flightMode.set(true);
    await runtime.enqueueOperation('message.read', { messageIds: [createMessage(1).id] });

    expect(await runtime.session.countUnsent()).toBe(1);
  });

  it('deletes the records, the queue and the tokens, also offline', async () => {
    const { services, runtime } = await setUpUnsentFever();
    services.flightMode.set(true);

    await runtime.session.signOut();

    expect(await listClinicalRows(runtime)).toEqual([]);
    expect(await services.secureStorage.getItem('tokens')).toBeNull();
  });

  it('discards a pull that is answered afterwards', async () => {
    const { server, runtime } = await setUpPatient();
    server.addRecords({ message: [createMessage(1)] });
    server.dropRequests({ route: 'POST /auth/logout' });
    const releasePull = server.delayRequests({ route: 'GET /sync' });
    const pullCount = server.countRequests('GET /sync');
    const sync = runtime.sync.syncNow();
    await waitFor(() => expect(server.countRequests('GET /sync')).toBe(pullCount + 1));

    await runtime.session.signOut();
    releasePull();
    await sync;

    expect(await listClinicalRows(runtime)).toEqual([]);
  });
});

describe('deletion', () => {
  it('wipes the phone that learns of a lock, and retains the emergency numbers', async () => {
    const { services, server, runtime } = await setUpUnsentFever();
    server.lockRecord();

    await runtime.sync.syncNow();

    expect(await listClinicalRows(runtime)).toEqual([]);
    const relaunchedRuntime = await relaunchApp(services);
    expect(getStage(relaunchedRuntime)).toBe('locked');
    expect(relaunchedRuntime.reduxStore.getState().session.centre).toEqual(TEST_CENTRE);
  });

  it('signs out a locked phone that stays open during the erasure', async () => {
    const { services, server, runtime } = await setUpPatient();
    const stopConnection = runtime.connection.start();
    await runtime.session.refreshAccount();
    await runtime.session.requestDeletion(TEST_PASSWORD);
    server.erasePatient();

    services.clock.advanceBy(60_000);

    await waitFor(() => expect(runtime.reduxStore.getState().session.signOutReason).toBe('erased'));
    stopConnection();
  });

  it('wipes the queue too when the phone learns of the erasure', async () => {
    const { server, runtime } = await setUpUnsentFever();
    server.erasePatient();

    await runtime.sync.syncNow();

    expect(runtime.reduxStore.getState().session.signOutReason).toBe('erased');
    expect(await listClinicalRows(runtime)).toEqual([]);
  });
});

it('reports a sign-out that the storage interrupts, and completes it on retry', async () => {
  const { services, server, runtime } = await setUpPatient();
  jest.spyOn(services.secureStorage, 'removeItem').mockRejectedValueOnce(new Error('Failed'));
  server.erasePatient();
  await runtime.sync.syncNow();
  expect(getStage(runtime)).toBe('storageError');

  await runtime.session.restore();
  await runtime.sync.syncNow();

  expect(runtime.reduxStore.getState().session.signOutReason).toBe('erased');
});

describe('renewed consent terms', () => {
  it('reach an app that stays open and connected', async () => {
    const { server, runtime } = await setUpPatient();
    const stopConnection = runtime.connection.start();
    await runtime.session.refreshAccount();

    server.accounts.patient.consentStatus = 'outdated';
    server.updateCentre({ consentVersion: 2 });

    await waitFor(() => expect(getStage(runtime)).toBe('consent'));
    stopConnection();
  });

  it('do not stop the queue', async () => {
    const { server, runtime } = await setUpUnsentFever();
    server.accounts.patient.consentStatus = 'outdated';

    await runtime.session.refreshAccount();
    await runtime.sync.syncNow();

    expect(getStage(runtime)).toBe('consent');
    expect(server.appliedOperations).toHaveLength(1);
  });

  it.each([
    ['outdated', 'patient'],
    ['missing', 'consent'],
  ] as const)(
    'postponing a consent that is %s leads to the stage %s',
    async (consentStatus, expectedStage) => {
      const services = await createTestServices();
      services.server.accounts.patient.consentStatus = consentStatus;
      const runtime = await signInPatient(services);

      runtime.session.postponeConsent();

      expect(getStage(runtime)).toBe(expectedStage);
    },
  );
});
