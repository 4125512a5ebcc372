import type { BluetoothServices } from '../../src/shared/services/bluetoothServices';
import { FakeBluetooth } from '../bluetooth/fakeBluetooth';

export interface TestBluetoothServices extends BluetoothServices {
  bluetooth: FakeBluetooth;
}

export function createTestBluetoothServices(): TestBluetoothServices {
  return { bluetooth: new FakeBluetooth() };
}
