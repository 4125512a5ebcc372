import { isApiError } from '@senda/api-client';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@senda/domain';
import type { SqlJsStatic } from 'sql.js';
import type { Centre } from '../../e2e/support/centre';
import type { Server } from '../../e2e/support/server';
import { StorageError } from '../../src/features/sync/storageError';
import { FakeClock } from '../fakes/fakeClock';
import { assertConfirmedDosesStayDone, assertFinalState } from './invariants';
import { Ledger, type Statistics } from './ledger';
import { PATIENT_ACTIONS } from './patientActions';
import type { Random } from './random';
import { SimulatedPhone, type Episode } from './simulatedPhone';
import { SimulatedProfessional } from './simulatedProfessional';

/** An episode lasts about four weeks, so it includes Madrid's clock change of 28 March. */
const START_TIME = '2027-03-22T04:00:00.000Z';
const MAX_STEP_MINUTES = 12 * 60;
const MAX_ACTIONS_PER_STEP = 12;

const CLOCK_OFFSETS_MS: [weight: number, offsetMs: number][] = [
  [20, 0],
  [2, 20 * MINUTE_MS],
  [2, -3 * HOUR_MS],
  [1, 2 * DAY_MS],
  [1, 730 * DAY_MS],
  [1, -730 * DAY_MS],
];

interface EpisodeOptions {
  server: Server;
  centre: Centre;
  sqlJs: SqlJsStatic;
  random: Random;
  statistics: Statistics;
  operationCount: number;
}

function ignoreInjectedFailure(error: unknown): void {
  if (!isApiError(error) && !(error instanceof StorageError)) {
    throw error;
  }
}

function drawFault(phone: SimulatedPhone, name: string, probability: number): boolean {
  const isDrawn = phone.random.drawBoolean(probability);
  phone.episode.statistics.countEvent(`fault: ${name}`, Number(isDrawn));
  return isDrawn;
}

async function runPhoneStep(phone: SimulatedPhone): Promise<void> {
  const { random, network } = phone;
  if (random.drawBoolean(0.3)) {
    network.isOnline = !network.isOnline;
  }
  phone.clockOffsetMs = random.drawWeighted(CLOCK_OFFSETS_MS);
  phone.episode.statistics.countEvent('fault: wrong clock', Number(phone.clockOffsetMs !== 0));
  await network.deliverLateDuplicate();
  if (phone.getStage() === 'signedOut') {
    await phone.signIn().catch(ignoreInjectedFailure);
  } else if (drawFault(phone, 'revoked session', 0.02)) {
    await phone.core.api.post('/auth/logout').catch(ignoreInjectedFailure);
  }

  phone.sqlDriver.isDiskFull = drawFault(phone, 'full disk', 0.02);
  const isCrashing = drawFault(phone, 'app killed during a write or sync', 0.12);
  if (isCrashing) {
    phone.process.remainingCallCount = random.drawInteger(1, 80);
  }
  // Each action starts a sync, which runs concurrently with the actions after it.
  const actionCount = random.drawInteger(0, MAX_ACTIONS_PER_STEP);
  for (let index = 0; index < actionCount && phone.getStage() === 'patient'; index += 1) {
    await random.drawWeighted(PATIENT_ACTIONS)(phone).catch(ignoreInjectedFailure);
  }
  await phone.core.sync.syncNow();

  phone.sqlDriver.isDiskFull = false;
  if (isCrashing) {
    await phone.restartApp();
    phone.setForeground(random.drawBoolean(0.3));
  }
  await assertConfirmedDosesStayDone(phone);
}

/** Ends every fault and lets each phone sync, as it would by itself in time. */
async function recoverPhones(phones: SimulatedPhone[]): Promise<void> {
  for (const phone of phones) {
    Object.assign(phone.network, { isOnline: true, hasFaults: false });
    await phone.network.deliverLateDuplicate();
    phone.setForeground(false);
    await phone.core.sync.syncNow();
    if (phone.getStage() === 'signedOut') {
      await phone.signIn();
    }
  }
  await Promise.all(phones.map(phone => phone.core.sync.syncNow()));
}

/** Follows one new patient, with two phones and a pharmacist. Resolves its operation count. */
export async function runEpisode({
  server,
  centre,
  operationCount,
  ...options
}: EpisodeOptions): Promise<number> {
  const clock = new FakeClock(START_TIME);
  const setServerClock = (): Promise<unknown> =>
    server.api.put('/dev/clock', { now: clock.now().toISOString(), isFrozen: true });
  await setServerClock();
  const episode: Episode = {
    ...options,
    serverUrl: server.url,
    clock,
    ledger: new Ledger(),
    patient: await centre.createPatient(),
  };
  const professional = new SimulatedProfessional(centre.pharmacist, episode);
  const phones = ['phone 1', 'phone 2'].map(name => new SimulatedPhone(name, episode));
  await professional.startTreatment();
  await Promise.all(phones.map(phone => phone.signIn()));

  for (const { network } of [professional, ...phones]) {
    network.hasFaults = true;
  }
  while (episode.ledger.entries.length < operationCount) {
    await Promise.all([professional.runStep(), ...phones.map(runPhoneStep)]);
    // Most steps outlast an access token. Setting the clock also runs the server's jobs.
    clock.advanceBy(episode.random.drawInteger(1, MAX_STEP_MINUTES) * MINUTE_MS);
    await setServerClock();
  }

  professional.network.hasFaults = false;
  await professional.finishWork();
  await recoverPhones(phones);
  const newPhone = new SimulatedPhone('new phone', episode);
  await newPhone.signIn();
  await assertFinalState(phones, newPhone);

  for (const phone of [...phones, newPhone]) {
    await phone.stopApp();
    await phone.sqlDriver.deleteDatabase();
  }
  episode.statistics.countEvent('red alerts, each raised once', episode.ledger.redSourceIds.length);
  return episode.ledger.entries.length;
}
