import type { BluetoothServices } from './bluetoothServices';
import type { CoreServices } from './coreServices';
import type { DataServices } from './dataServices';
import type { FileServices } from './fileServices';
import type { ReminderServices } from './reminderServices';

/** Every device capability. The entry point creates them and passes them to `App`. */
export type Services = CoreServices &
  DataServices &
  ReminderServices &
  BluetoothServices &
  FileServices;
