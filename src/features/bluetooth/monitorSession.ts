import type { BluetoothErrorCode } from '../../shared/services/bluetoothServices';
import { aggregateHeartRate, decodeHeartRateSample } from './heartRatePayload';
import type { MonitorImporter } from './monitorImporter';
import { MONITOR_PROFILES, type Monitor, type MonitorKind } from './monitorProfiles';
import { getBluetoothErrorCode, prepareBluetooth, type RadioServices } from './prepareBluetooth';

/** Sensors send about one sample a second. */
export const HEART_RATE_SAMPLE_COUNT = 15;

/** A cuff gets time for a pairing code and for a whole measurement. */
export const SESSION_TIMEOUTS_MS: Record<MonitorKind, number> = {
  bloodPressure: 180_000,
  heartRate: 45_000,
};

export type MonitorProblem = BluetoothErrorCode | 'timeout';

interface MonitorSession {
  services: RadioServices;
  monitor: Monitor;
  importer: MonitorImporter;
  signal: AbortSignal;
  onConnected: () => void;
  onHeartRateSamples: (samples: number[]) => void;
}

/** Resolves with what ended the stream: null when `onPayload` or the session's signal did. */
function receivePayloads(
  { services: { bluetooth }, monitor, signal }: MonitorSession,
  onPayload: (bytes: Uint8Array) => 'continue' | 'stop',
): Promise<MonitorProblem | null> {
  return new Promise(resolve => {
    const timer = setTimeout(() => endStream('timeout'), SESSION_TIMEOUTS_MS[monitor.kind]);
    const unsubscribe = bluetooth.monitorCharacteristic(
      monitor.id,
      MONITOR_PROFILES[monitor.kind],
      {
        onValue: bytes => {
          if (onPayload(bytes) === 'stop') {
            endStream(null);
          }
        },
        onError: error => endStream(error.code),
      },
    );
    const handleAbort = (): void => endStream(null);
    signal.addEventListener('abort', handleAbort);

    function endStream(problem: MonitorProblem | null): void {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', handleAbort);
      resolve(problem);
    }
  });
}

/** A cuff disconnects by itself after a transfer, so that is a problem only before any payload. */
async function readCuff(session: MonitorSession): Promise<MonitorProblem | null> {
  const imports: Promise<void>[] = [];
  const problem = await receivePayloads(session, bytes => {
    imports.push(session.importer.importCuffPayload(bytes));
    return 'continue';
  });
  await Promise.all(imports);
  return imports.length > 0 ? null : problem;
}

async function readHeartRateSensor(session: MonitorSession): Promise<MonitorProblem | null> {
  const samples: number[] = [];
  let payloadCount = 0;
  const problem = await receivePayloads(session, bytes => {
    payloadCount += 1;
    const sample = decodeHeartRateSample(bytes);
    if (sample !== null) {
      samples.push(sample);
      session.onHeartRateSamples([...samples]);
    }
    return samples.length < HEART_RATE_SAMPLE_COUNT ? 'continue' : 'stop';
  });
  if (payloadCount === 0) {
    return problem;
  }
  await session.importer.importHeartRate(aggregateHeartRate(samples));
  return null;
}

/** Connects, imports what the monitor sends, and disconnects. Resolves null unless nothing arrived. */
export async function runMonitorSession(session: MonitorSession): Promise<MonitorProblem | null> {
  const { services, monitor, signal } = session;
  const cancelConnection = (): void => void services.bluetooth.disconnectDevice(monitor.id);
  try {
    await prepareBluetooth(services);
  } catch (error) {
    return getBluetoothErrorCode(error, 'connection_failed');
  }
  if (signal.aborted) {
    return null;
  }
  signal.addEventListener('abort', cancelConnection);
  try {
    await services.bluetooth.connectDevice(monitor.id);
    if (signal.aborted) {
      return null;
    }
    session.onConnected();
    return await (monitor.kind === 'bloodPressure'
      ? readCuff(session)
      : readHeartRateSensor(session));
  } catch (error) {
    return signal.aborted ? null : getBluetoothErrorCode(error, 'connection_failed');
  } finally {
    signal.removeEventListener('abort', cancelConnection);
    await services.bluetooth.disconnectDevice(monitor.id);
  }
}
