import { z } from 'zod';
import type {
  BluetoothDevice,
  CharacteristicAddress,
} from '../../shared/services/bluetoothServices';

const monitorKindSchema = z.enum(['bloodPressure', 'heartRate']);
export type MonitorKind = z.infer<typeof monitorKindSchema>;

export const monitorSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  kind: monitorKindSchema,
});
export type Monitor = z.infer<typeof monitorSchema>;

function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

export const MONITOR_PROFILES: Record<MonitorKind, CharacteristicAddress> = {
  bloodPressure: { serviceUuid: expandUuid('1810'), characteristicUuid: expandUuid('2a35') },
  heartRate: { serviceUuid: expandUuid('180d'), characteristicUuid: expandUuid('2a37') },
};

export const MONITOR_SERVICE_UUIDS = Object.values(MONITOR_PROFILES).map(
  profile => profile.serviceUuid,
);

/** A device with both services counts as a cuff, whose readings include the pulse. */
export function toMonitor({ id, name, serviceUuids }: BluetoothDevice): Monitor | null {
  const kind = monitorKindSchema.options.find(candidate =>
    serviceUuids.includes(MONITOR_PROFILES[candidate].serviceUuid),
  );
  return kind ? { id, name, kind } : null;
}
