export type BluetoothErrorCode =
  | 'powered_off'
  | 'unauthorized'
  | 'unsupported'
  | 'location_off'
  | 'scan_failed'
  | 'connection_failed'
  | 'disconnected';

export class BluetoothError extends Error {
  constructor(
    readonly code: BluetoothErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Bluetooth operation failed with code ${code}`, options);
    this.name = 'BluetoothError';
  }
}

export interface BluetoothDevice {
  id: string;
  name: string | null;
  /** Advertised services, as lower-case 128-bit UUIDs. */
  serviceUuids: string[];
}

export interface CharacteristicAddress {
  serviceUuid: string;
  characteristicUuid: string;
}

/** An error ends the stream. Nothing is delivered after unsubscribing. */
export interface BluetoothObserver<Value> {
  onValue: (value: Value) => void;
  onError: (error: BluetoothError) => void;
}

export interface Bluetooth {
  /** Starts the radio client, which prompts on iOS. Rejects with a `BluetoothError`. */
  waitUntilReady(): Promise<void>;
  /** May report a device repeatedly. Returns the function that stops the scan. */
  scanForDevices(serviceUuids: string[], observer: BluetoothObserver<BluetoothDevice>): () => void;
  /** Connects and discovers the device's services. Rejects with a `BluetoothError`. */
  connectDevice(deviceId: string): Promise<void>;
  /** Ends with the code `disconnected` when the link drops. Returns the function that unsubscribes. */
  monitorCharacteristic(
    deviceId: string,
    address: CharacteristicAddress,
    observer: BluetoothObserver<Uint8Array>,
  ): () => void;
  /** Also cancels a pending connection. Does nothing when the device is not connected. */
  disconnectDevice(deviceId: string): Promise<void>;
}

export interface BluetoothServices {
  bluetooth: Bluetooth;
}
