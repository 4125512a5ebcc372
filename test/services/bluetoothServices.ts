import type { BluetoothServices } from '../../src/shared/services/bluetoothServices';
import type { TestCoreServices } from './coreServices';

export interface TestBluetoothServices extends BluetoothServices {}

export async function createTestBluetoothServices(
  _core: TestCoreServices,
): Promise<TestBluetoothServices> {
  return {};
}
