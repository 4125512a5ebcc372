import { BleError, BleErrorCode, BleManager, ScanMode, State } from 'react-native-ble-plx';
import { createNativeBluetoothServices } from './bluetoothServices';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual<object>('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

const ADDRESS = { serviceUuid: 'service', characteristicUuid: 'characteristic' };

function createBleError(errorCode: BleErrorCode) {
  return Object.assign(Object.create(BleError.prototype) as BleError, { errorCode });
}

function createScenario() {
  const subscription = { remove: jest.fn() };
  const manager = {
    onStateChange: jest.fn().mockReturnValue(subscription),
    startDeviceScan: jest.fn().mockResolvedValue(undefined),
    stopDeviceScan: jest.fn().mockResolvedValue(undefined),
    connectToDevice: jest.fn().mockResolvedValue({}),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn().mockResolvedValue({}),
    onDeviceDisconnected: jest.fn().mockReturnValue(subscription),
    monitorCharacteristicForDevice: jest.fn().mockReturnValue(subscription),
    cancelDeviceConnection: jest.fn().mockResolvedValue({}),
  };
  jest
    .mocked(BleManager)
    .mockReset()
    .mockReturnValue(manager as Partial<BleManager> as BleManager);
  return {
    ...createNativeBluetoothServices(),
    manager,
    observer: { onValue: jest.fn(), onError: jest.fn() },
    emitState: (state: State) => manager.onStateChange.mock.calls[0][0](state),
    emitScanResult: (...result: unknown[]) => manager.startDeviceScan.mock.calls[0][2](...result),
    emitCharacteristic: (...result: unknown[]) =>
      manager.monitorCharacteristicForDevice.mock.calls[0][3](...result),
  };
}

describe('the native Bluetooth service', () => {
  it('does not start the client, which prompts on iOS, before its first use', () => {
    createScenario();

    expect(BleManager).not.toHaveBeenCalled();
  });

  it('waits through the unknown state until the radio is on', async () => {
    const { bluetooth, emitState } = createScenario();

    const readiness = bluetooth.waitUntilReady();
    emitState(State.Unknown);
    emitState(State.PoweredOn);

    await expect(readiness).resolves.toBeUndefined();
  });

  it.each([
    [State.PoweredOff, 'powered_off'],
    [State.Unauthorized, 'unauthorized'],
    [State.Unsupported, 'unsupported'],
  ])('rejects the state %s with the code %s', async (state, code) => {
    const { bluetooth, emitState } = createScenario();

    const readiness = bluetooth.waitUntilReady();
    emitState(state);

    await expect(readiness).rejects.toMatchObject({ code });
  });

  it('scans continuously instead of in Android’s low-power mode', () => {
    const { bluetooth, manager, observer } = createScenario();

    bluetooth.scanForDevices(['0000180d'], observer);

    expect(manager.startDeviceScan).toHaveBeenCalledWith(
      ['0000180d'],
      { scanMode: ScanMode.LowLatency },
      expect.any(Function),
    );
  });

  it('reports a device by its advertised name, with lower-case service ids', () => {
    const { bluetooth, observer, emitScanResult } = createScenario();
    bluetooth.scanForDevices(['0000180d'], observer);

    emitScanResult(null, {
      id: 'cuff',
      name: null,
      localName: 'Beurer BM85',
      serviceUUIDs: ['0000180D'],
    });

    expect(observer.onValue).toHaveBeenCalledWith({
      id: 'cuff',
      name: 'Beurer BM85',
      serviceUuids: ['0000180d'],
    });
  });

  it('tells disabled location services apart from other scan failures', () => {
    const { bluetooth, observer, emitScanResult } = createScenario();
    bluetooth.scanForDevices([], observer);

    emitScanResult(createBleError(BleErrorCode.LocationServicesDisabled), null);

    expect(observer.onError).toHaveBeenCalledWith(
      expect.objectContaining({ code: 'location_off' }),
    );
  });

  it('connects with a timeout and discovers the services', async () => {
    const { bluetooth, manager } = createScenario();

    await bluetooth.connectDevice('cuff');

    expect(manager.connectToDevice).toHaveBeenCalledWith('cuff', { timeout: 30_000 });
    expect(manager.discoverAllServicesAndCharacteristicsForDevice).toHaveBeenCalledWith('cuff');
  });

  it('decodes a base64 value into bytes', () => {
    const { bluetooth, observer, emitCharacteristic } = createScenario();
    bluetooth.monitorCharacteristic('cuff', ADDRESS, observer);

    emitCharacteristic(null, { value: 'ALMAbQCEAA==' });

    expect(observer.onValue).toHaveBeenCalledWith(Uint8Array.of(0, 179, 0, 109, 0, 132, 0));
  });

  it('reports a dropped link once although the library reports it twice', () => {
    const { bluetooth, manager, observer, emitCharacteristic } = createScenario();
    bluetooth.monitorCharacteristic('cuff', ADDRESS, observer);

    emitCharacteristic(createBleError(BleErrorCode.DeviceDisconnected), null);
    manager.onDeviceDisconnected.mock.calls[0][1](null, {});

    expect(observer.onError.mock.calls).toEqual([
      [expect.objectContaining({ code: 'disconnected' })],
    ]);
  });

  it('ignores the cancellation error that follows unsubscribing', () => {
    const { bluetooth, observer, emitCharacteristic } = createScenario();
    bluetooth.monitorCharacteristic('cuff', ADDRESS, observer)();

    emitCharacteristic(createBleError(BleErrorCode.OperationCancelled), null);

    expect(observer.onError).not.toHaveBeenCalled();
  });

  it('accepts disconnecting a monitor that has already disconnected', async () => {
    const { bluetooth, manager } = createScenario();
    manager.cancelDeviceConnection.mockRejectedValue(
      createBleError(BleErrorCode.DeviceNotConnected),
    );

    await expect(bluetooth.disconnectDevice('cuff')).resolves.toBeUndefined();
  });
});
