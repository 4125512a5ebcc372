import type { Services } from '../services';
import { createNativeBluetoothServices } from './bluetoothServices';
import { createNativeCoreServices } from './coreServices';
import { createNativeDataServices } from './dataServices';
import { createNativeFileServices } from './fileServices';
import { createNativeReminderServices } from './reminderServices';

export function createNativeServices(): Services {
  const core = createNativeCoreServices();
  return {
    ...core,
    ...createNativeDataServices(core),
    ...createNativeReminderServices(core),
    ...createNativeBluetoothServices(),
    ...createNativeFileServices(),
  };
}
