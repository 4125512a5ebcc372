import { z } from 'zod';
import type { StoredValues } from '../sync/storedValues';
import { monitorSchema, type Monitor } from './monitorProfiles';

const STORAGE_KEY = 'pairedMonitors';

const receivedPayloadSchema = z.object({ hex: z.string(), receivedAt: z.string() });
export type ReceivedPayload = z.infer<typeof receivedPayloadSchema>;

const pairedMonitorSchema = monitorSchema.extend({
  /** The patient's user number on a shared cuff; null until the patient has said which it is. */
  patientUserId: z.number().nullable(),
  /** Wait on disk for that answer, because some cuffs erase a reading once they have sent it. */
  unassignedPayloads: z.array(receivedPayloadSchema),
});
export type PairedMonitor = z.infer<typeof pairedMonitorSchema>;

export async function loadPairedMonitors(storedValues: StoredValues): Promise<PairedMonitor[]> {
  return (await storedValues.getValue('user', STORAGE_KEY, z.array(pairedMonitorSchema))) ?? [];
}

/** Returns the remembered state of `monitor`, or the initial state of one that is not paired yet. */
export async function loadPairedMonitor(
  storedValues: StoredValues,
  monitor: Monitor,
): Promise<PairedMonitor> {
  const pairedMonitor = (await loadPairedMonitors(storedValues)).find(
    ({ id }) => id === monitor.id,
  );
  return pairedMonitor ?? { ...monitor, patientUserId: null, unassignedPayloads: [] };
}

async function loadOtherMonitors(
  storedValues: StoredValues,
  monitorId: string,
): Promise<PairedMonitor[]> {
  return (await loadPairedMonitors(storedValues)).filter(({ id }) => id !== monitorId);
}

export async function savePairedMonitor(
  storedValues: StoredValues,
  monitor: PairedMonitor,
): Promise<void> {
  const otherMonitors = await loadOtherMonitors(storedValues, monitor.id);
  await storedValues.setValue('user', STORAGE_KEY, [monitor, ...otherMonitors]);
}

export async function forgetMonitor(storedValues: StoredValues, monitorId: string): Promise<void> {
  await storedValues.setValue(
    'user',
    STORAGE_KEY,
    await loadOtherMonitors(storedValues, monitorId),
  );
}
