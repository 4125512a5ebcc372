import { BleError, BleErrorCode, BleManager, ScanMode, State } from 'react-native-ble-plx';
import {
  BluetoothError,
  type Bluetooth,
  type BluetoothDevice,
  type BluetoothErrorCode,
  type BluetoothObserver,
  type BluetoothServices,
  type CharacteristicAddress,
} from '../services/bluetoothServices';

/** A direct connection times out after about 30 s on Android, and never on iOS. */
const CONNECTION_TIMEOUT_MS = 30_000;
/** Android's default mode listens for a tenth of the time, and a cuff advertises only briefly. */
const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency };

const ERROR_CODES_BY_STATE: Partial<Record<State, BluetoothErrorCode>> = {
  [State.PoweredOff]: 'powered_off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

const ERROR_CODES_BY_BLE_CODE: Partial<Record<BleErrorCode, BluetoothErrorCode>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'powered_off',
  [BleErrorCode.BluetoothUnauthorized]: 'unauthorized',
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.LocationServicesDisabled]: 'location_off',
};

function toBluetoothError(error: unknown, defaultCode: BluetoothErrorCode): BluetoothError {
  const code = error instanceof BleError ? ERROR_CODES_BY_BLE_CODE[error.errorCode] : undefined;
  return new BluetoothError(code ?? defaultCode, { cause: error });
}

function decodeBase64(text: string): Uint8Array {
  return Uint8Array.from(atob(text), character => character.charCodeAt(0));
}

class NativeBluetooth implements Bluetooth {
  private manager: BleManager | null = null;

  /** Constructing the manager shows the iOS permission prompt, so it waits for the first use. */
  private getManager(): BleManager {
    this.manager ??= new BleManager();
    return this.manager;
  }

  waitUntilReady(): Promise<void> {
    return new Promise((resolve, reject) => {
      const subscription = this.getManager().onStateChange(state => {
        const errorCode = ERROR_CODES_BY_STATE[state];
        if (errorCode) {
          subscription.remove();
          reject(new BluetoothError(errorCode));
        } else if (state === State.PoweredOn) {
          subscription.remove();
          resolve();
        }
      }, true);
    });
  }

  scanForDevices(serviceUuids: string[], observer: BluetoothObserver<BluetoothDevice>): () => void {
    const manager = this.getManager();
    manager
      .startDeviceScan(serviceUuids, SCAN_OPTIONS, (error, device) => {
        if (device) {
          observer.onValue({
            id: device.id,
            name: device.localName ?? device.name,
            serviceUuids: (device.serviceUUIDs ?? []).map(uuid => uuid.toLowerCase()),
          });
        } else {
          observer.onError(toBluetoothError(error, 'scan_failed'));
        }
      })
      .catch((error: unknown) => observer.onError(toBluetoothError(error, 'scan_failed')));
    // Stopping fails only when the radio is off, and then no scan is running.
    return () => void manager.stopDeviceScan().catch(() => undefined);
  }

  async connectDevice(deviceId: string): Promise<void> {
    try {
      await this.getManager().connectToDevice(deviceId, { timeout: CONNECTION_TIMEOUT_MS });
      await this.getManager().discoverAllServicesAndCharacteristicsForDevice(deviceId);
    } catch (error) {
      throw toBluetoothError(error, 'connection_failed');
    }
  }

  monitorCharacteristic(
    deviceId: string,
    { serviceUuid, characteristicUuid }: CharacteristicAddress,
    observer: BluetoothObserver<Uint8Array>,
  ): () => void {
    // The library reports an error to a listener that was cancelled, and may report a drop twice.
    let isActive = true;
    const reportError = (error: BleError | null): void => {
      if (isActive) {
        isActive = false;
        observer.onError(toBluetoothError(error, 'disconnected'));
      }
    };
    const subscriptions = [
      this.getManager().onDeviceDisconnected(deviceId, reportError),
      this.getManager().monitorCharacteristicForDevice(
        deviceId,
        serviceUuid,
        characteristicUuid,
        (error, characteristic) => {
          if (error) {
            reportError(error);
          } else if (isActive) {
            observer.onValue(decodeBase64(characteristic?.value ?? ''));
          }
        },
      ),
    ];
    return () => {
      isActive = false;
      subscriptions.forEach(subscription => subscription.remove());
    };
  }

  async disconnectDevice(deviceId: string): Promise<void> {
    // The library rejects when the monitor has already disconnected, as most do after a transfer.
    await this.getManager()
      .cancelDeviceConnection(deviceId)
      .catch(() => undefined);
  }
}

export function createNativeBluetoothServices(): BluetoothServices {
  return { bluetooth: new NativeBluetooth() };
}
