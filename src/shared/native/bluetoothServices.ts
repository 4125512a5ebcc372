import type { CoreServices } from '../services/coreServices';
import type { BluetoothServices } from '../services/bluetoothServices';

export function createNativeBluetoothServices(_core: CoreServices): BluetoothServices {
  return {};
}
