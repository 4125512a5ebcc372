import { decodeHex } from '../../src/features/bluetooth/bytes';
import { MONITOR_PROFILES, type Monitor } from '../../src/features/bluetooth/monitorProfiles';
import {
  BluetoothError,
  type Bluetooth,
  type BluetoothDevice,
  type BluetoothErrorCode,
  type BluetoothObserver,
  type CharacteristicAddress,
} from '../../src/shared/services/bluetoothServices';

export const FAKE_CUFF: Monitor = { id: 'fake-cuff', name: 'Arm Cuff 300', kind: 'bloodPressure' };
export const FAKE_CHEST_STRAP: Monitor = {
  id: 'fake-strap',
  name: 'Chest Strap 10',
  kind: 'heartRate',
};

/** A payload, or the monitor dropping the link. */
type MonitorEvent = Uint8Array | 'disconnect';

/** A radio with monitors that emit raw bytes. Events wait for a listener, like a cuff's memory. */
export class FakeBluetooth implements Bluetooth {
  readonly connectedDeviceIds = new Set<string>();
  private radioErrorCode: BluetoothErrorCode | null = null;
  private monitorsInRange: Monitor[] = [];
  private readonly scanObservers = new Set<BluetoothObserver<BluetoothDevice>>();
  private readonly observersByDeviceId = new Map<string, BluetoothObserver<Uint8Array>>();
  private readonly eventsByDeviceId = new Map<string, MonitorEvent[]>();

  get isScanning(): boolean {
    return this.scanObservers.size > 0;
  }

  /** Pass null for a radio that is on. An error ends every scan and connection. */
  setRadioError(code: BluetoothErrorCode | null): void {
    this.radioErrorCode = code;
    if (code) {
      const observers = [...this.scanObservers, ...this.observersByDeviceId.values()];
      observers.forEach(observer => observer.onError(new BluetoothError(code)));
    }
  }

  setMonitorsInRange(monitors: Monitor[]): void {
    this.monitorsInRange = monitors;
    this.advertiseMonitors();
  }

  emitPayloads(deviceId: string, payloads: (Uint8Array | string)[]): void {
    this.addEvents(
      deviceId,
      payloads.map(payload => (typeof payload === 'string' ? decodeHex(payload) : payload)),
    );
  }

  emitDisconnection(deviceId: string): void {
    this.addEvents(deviceId, ['disconnect']);
  }

  waitUntilReady(): Promise<void> {
    return this.radioErrorCode
      ? Promise.reject(new BluetoothError(this.radioErrorCode))
      : Promise.resolve();
  }

  scanForDevices(
    _serviceUuids: string[],
    observer: BluetoothObserver<BluetoothDevice>,
  ): () => void {
    this.scanObservers.add(observer);
    void Promise.resolve().then(() => this.advertiseMonitors());
    return () => this.scanObservers.delete(observer);
  }

  connectDevice(deviceId: string): Promise<void> {
    if (!this.monitorsInRange.some(monitor => monitor.id === deviceId)) {
      return Promise.reject(new BluetoothError('connection_failed'));
    }
    this.connectedDeviceIds.add(deviceId);
    return Promise.resolve();
  }

  monitorCharacteristic(
    deviceId: string,
    _address: CharacteristicAddress,
    observer: BluetoothObserver<Uint8Array>,
  ): () => void {
    this.observersByDeviceId.set(deviceId, observer);
    void Promise.resolve().then(() => this.deliverEvents(deviceId));
    return () => this.observersByDeviceId.delete(deviceId);
  }

  disconnectDevice(deviceId: string): Promise<void> {
    this.connectedDeviceIds.delete(deviceId);
    return Promise.resolve();
  }

  private advertiseMonitors(): void {
    for (const { id, name, kind } of this.monitorsInRange) {
      const serviceUuids = [MONITOR_PROFILES[kind].serviceUuid];
      this.scanObservers.forEach(observer => observer.onValue({ id, name, serviceUuids }));
    }
  }

  private addEvents(deviceId: string, events: MonitorEvent[]): void {
    this.eventsByDeviceId.set(deviceId, [
      ...(this.eventsByDeviceId.get(deviceId) ?? []),
      ...events,
    ]);
    this.deliverEvents(deviceId);
  }

  private deliverEvents(deviceId: string): void {
    if (!this.observersByDeviceId.has(deviceId)) {
      return;
    }
    for (const event of this.eventsByDeviceId.get(deviceId)?.splice(0) ?? []) {
      const observer = this.observersByDeviceId.get(deviceId);
      if (event === 'disconnect') {
        observer?.onError(new BluetoothError('disconnected'));
      } else {
        observer?.onValue(event);
      }
    }
  }
}
