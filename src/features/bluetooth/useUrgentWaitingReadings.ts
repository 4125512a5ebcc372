import { classifyMeasurement } from '@senda/domain';
import { useMeasurementProtocol } from '../measurements/hooks';
import { usePatient } from '../sync/hooks';
import { listWaitingReadings, type CuffMeasurements } from './cuffMeasurements';
import type { PairedMonitor } from './pairedMonitors';

/** Lists the waiting readings that would raise a red alert, oldest first. */
export function useUrgentWaitingReadings(monitor: PairedMonitor): CuffMeasurements[] {
  const protocol = useMeasurementProtocol();
  return listWaitingReadings(monitor, usePatient()).filter(
    ({ pressure }) =>
      protocol && classifyMeasurement(pressure, protocol.thresholds) === 'high_blood_pressure',
  );
}
