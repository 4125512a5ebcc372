import type { BluetoothServices } from '../../src/shared/services/bluetoothServices';
import type { PreviewEnvironment, PreviewGroup } from '../preview/previewGroup';

export async function createBluetoothGroup(
  _environment: PreviewEnvironment,
): Promise<PreviewGroup<BluetoothServices>> {
  return { services: {} };
}
