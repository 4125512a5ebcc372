import type { Runtime } from '../src/features/runtime/runtime';
import { getRuntime } from '../src/features/runtime/runtime';
import { selectSessionStage } from '../src/features/session/sessionStage';
import { selectQueue } from '../src/features/sync/syncSlice';
import { restartApp, signInPatient } from './server';
import { createTestServices, TEST_NOW, type TestServices } from './services';

/** A signed-in patient whose first sync has ended, without a React tree. */
export async function setUpPatient() {
  const services = await createTestServices();
  return { services, server: services.server, runtime: await signInPatient(services) };
}

export async function relaunchApp(services: TestServices): Promise<Runtime> {
  const runtime = getRuntime(restartApp(services));
  await runtime.session.restore();
  return runtime;
}

export function recordTemperature(runtime: Runtime, celsius = 38.4) {
  return runtime.enqueueOperation('measurement.record', {
    id: crypto.randomUUID(),
    type: 'temperature',
    value1: celsius,
    value2: null,
    takenAt: TEST_NOW,
    source: 'manual',
  });
}

export async function listTemperatures(runtime: Runtime): Promise<number[]> {
  const measurements = await runtime.records.getStore().listRecords('measurement');
  return measurements.map(measurement => measurement.value1).sort();
}

export function listQueueStatuses(runtime: Runtime): string[] {
  return selectQueue(runtime.reduxStore.getState()).map(entry => entry.status);
}

export function getStage(runtime: Runtime) {
  return selectSessionStage(runtime.reduxStore.getState());
}
