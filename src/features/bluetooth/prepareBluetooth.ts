import type { Services } from '../../shared/services';
import { BluetoothError, type BluetoothErrorCode } from '../../shared/services/bluetoothServices';

export type RadioServices = Pick<Services, 'bluetooth' | 'permissions'>;

/** Asks for permission if necessary and waits for the radio. Rejects with a `BluetoothError`. */
export async function prepareBluetooth({ bluetooth, permissions }: RadioServices): Promise<void> {
  const status = await permissions.requestPermission('bluetooth');
  if (status === 'denied' || status === 'requestable') {
    throw new BluetoothError('unauthorized');
  }
  await bluetooth.waitUntilReady();
}

export function getBluetoothErrorCode(
  error: unknown,
  defaultCode: BluetoothErrorCode,
): BluetoothErrorCode {
  return error instanceof BluetoothError ? error.code : defaultCode;
}
