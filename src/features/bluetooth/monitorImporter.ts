import {
  findMeasurementIssues,
  type Measurement,
  type MeasurementValues,
  type Patient,
  type RecordMeasurementPayload,
} from '@senda/domain';
import { createMutex } from '../../shared/async/mutex';
import type { CoreServices } from '../../shared/services';
import {
  recordMeasurement,
  type MeasurementCore,
  type SaveFailure,
} from '../measurements/recordMeasurement';
import type { Core } from '../runtime/core';
import { encodeHex } from './bytes';
import { toCuffMeasurements, type CuffMeasurements } from './cuffMeasurements';
import type { Monitor } from './monitorProfiles';
import {
  loadPairedMonitor,
  savePairedMonitor,
  type PairedMonitor,
  type ReceivedPayload,
} from './pairedMonitors';

/** What became of one value that a monitor sent. Every kind is shown to the patient. */
export type ImportOutcome =
  | { kind: 'saved'; measurement: Measurement }
  | { kind: 'rejected'; values: MeasurementValues }
  | ({ kind: 'saveFailed' } & SaveFailure)
  | { kind: 'duplicate' | 'failedReading' | 'otherUser' };

export interface MonitorImporterOptions {
  core: MeasurementCore & Pick<Core, 'storedValues'>;
  services: Pick<CoreServices, 'clock' | 'createUuid'>;
  patient: Pick<Patient, 'id' | 'timeZone'>;
  monitor: Monitor;
  onOutcome: (outcome: ImportOutcome) => void;
  onPairingChange: () => void;
}

/** Each method runs after the calls made before it, and resolves when its work is on disk. */
export interface MonitorImporter {
  rememberMonitor: () => Promise<void>;
  importCuffPayload: (bytes: Uint8Array) => Promise<void>;
  /** Pass null when the stream gave no usable sample. */
  importHeartRate: (heartRate: number | null) => Promise<void>;
  /**
   * Imports the waiting readings of `userId`; null discards them all as somebody else's.
   * A reading that cannot be saved remains in the waiting list.
   */
  assignPatientUser: (userId: number | null) => Promise<void>;
}

export function createMonitorImporter(options: MonitorImporterOptions): MonitorImporter {
  const { core, services, patient, monitor, onOutcome, onPairingChange } = options;
  const enqueueTask = createMutex();
  let lastReceiptTime = 0;

  /** Strictly increasing, so that readings without a timestamp keep the order they arrived in. */
  function createReceiptTime(): string {
    lastReceiptTime = Math.max(services.clock.now().getTime(), lastReceiptTime + 1);
    return new Date(lastReceiptTime).toISOString();
  }

  async function updatePairing(changes: Partial<PairedMonitor>): Promise<void> {
    const pairedMonitor = await loadPairedMonitor(core.storedValues, monitor);
    await savePairedMonitor(core.storedValues, { ...pairedMonitor, ...changes });
    onPairingChange();
  }

  async function storeMeasurement(payload: RecordMeasurementPayload): Promise<ImportOutcome> {
    if (findMeasurementIssues(payload).length > 0) {
      return { kind: 'rejected', values: payload };
    }
    try {
      return (await core.records.getStore().getRecord('measurement', payload.id))
        ? { kind: 'duplicate' }
        : { kind: 'saved', measurement: await recordMeasurement(core, payload) };
    } catch (error) {
      return { kind: 'saveFailed', values: payload, error };
    }
  }

  async function importMeasurements(
    payload: ReceivedPayload,
    reading: CuffMeasurements,
  ): Promise<ImportOutcome[]> {
    if (reading.userId !== null) {
      const { patientUserId, unassignedPayloads } = await loadPairedMonitor(
        core.storedValues,
        monitor,
      );
      if (patientUserId === null) {
        const otherPayloads = unassignedPayloads.filter(
          other => toCuffMeasurements(other, monitor, patient)?.pressure.id !== reading.pressure.id,
        );
        await updatePairing({ unassignedPayloads: [...otherPayloads, payload] });
        return [];
      }
      if (patientUserId !== reading.userId) {
        return [{ kind: 'otherUser' }];
      }
    }
    const pressureOutcome = await storeMeasurement(reading.pressure);
    // The pulse of a frame whose pressures are impossible cannot be trusted either.
    if (!reading.heartRate || pressureOutcome.kind === 'rejected') {
      return [pressureOutcome];
    }
    const heartRateOutcome = await storeMeasurement(reading.heartRate);
    return heartRateOutcome.kind === 'duplicate'
      ? [pressureOutcome]
      : [pressureOutcome, heartRateOutcome];
  }

  async function importPayload(payload: ReceivedPayload): Promise<ImportOutcome[]> {
    const reading = toCuffMeasurements(payload, monitor, patient);
    const outcomes: ImportOutcome[] = reading
      ? await importMeasurements(payload, reading).catch((error: unknown) => [
          { kind: 'saveFailed', values: reading.pressure, error },
        ])
      : [{ kind: 'failedReading' }];
    outcomes.forEach(outcome => onOutcome(outcome));
    return outcomes;
  }

  return {
    rememberMonitor: () => enqueueTask(() => updatePairing({})),

    importCuffPayload: async bytes => {
      const payload = { hex: encodeHex(bytes), receivedAt: createReceiptTime() };
      await enqueueTask(() => importPayload(payload));
    },

    importHeartRate: heartRate =>
      enqueueTask(async () => {
        if (heartRate === null) {
          return onOutcome({ kind: 'failedReading' });
        }
        const values = { type: 'heart_rate', value1: heartRate, value2: null } as const;
        const takenAt = createReceiptTime();
        onOutcome(
          await storeMeasurement({
            ...values,
            id: services.createUuid(),
            takenAt,
            source: 'device',
          }),
        );
      }),

    assignPatientUser: userId =>
      enqueueTask(async () => {
        const { unassignedPayloads } = await loadPairedMonitor(core.storedValues, monitor);
        await updatePairing({ patientUserId: userId });
        const unsavedPayloads: ReceivedPayload[] = [];
        for (const payload of unassignedPayloads) {
          if (userId === null) {
            onOutcome({ kind: 'otherUser' });
          } else if ((await importPayload(payload)).some(({ kind }) => kind === 'saveFailed')) {
            unsavedPayloads.push(payload);
          }
        }
        await updatePairing({ unassignedPayloads: unsavedPayloads });
      }),
  };
}
