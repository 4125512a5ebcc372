import type { MeasurementType } from '@senda/domain';
import type { Monitor } from '../../bluetooth/monitorProfiles';

export type MeasurementsParamList = {
  MeasurementEntry: { type: MeasurementType };
  MeasurementHistory: { type: MeasurementType };
  MeasurementDetail: { measurementId: string };
  DevicePairing: undefined;
  MonitorReading: { monitor: Monitor };
};
