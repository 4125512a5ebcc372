import type { MeasurementType } from '@senda/domain';
import type { MonitorKind } from '../../features/bluetooth/monitorProfiles';
import type { IconComponent } from '../../shared/ui';
import { MEASUREMENT_ICONS } from '../measurements/measurementIcons';

export const MEASUREMENT_TYPES_BY_MONITOR_KIND: Record<MonitorKind, MeasurementType> = {
  bloodPressure: 'systolic_diastolic',
  heartRate: 'heart_rate',
};

export function getMonitorIcon(kind: MonitorKind): IconComponent {
  return MEASUREMENT_ICONS[MEASUREMENT_TYPES_BY_MONITOR_KIND[kind]];
}
