import { act, renderHook } from '@testing-library/react-native';
import { FAKE_CUFF } from '../../../test/bluetooth/fakeBluetooth';
import { createTestServices } from '../../../test/services';
import { ServicesContext } from '../../shared/services';
import { SCAN_DURATION_MS, useMonitorScan } from './useMonitorScan';

async function startScan() {
  const services = await createTestServices();
  jest.useFakeTimers();
  const hook = renderHook(useMonitorScan, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await act(() => hook.result.current.startScan());
  return { ...hook, bluetooth: services.bluetooth };
}

afterEach(() => jest.useRealTimers());

describe('useMonitorScan', () => {
  it('ends a search that finds nothing', async () => {
    const { result, bluetooth } = await startScan();

    act(() => jest.advanceTimersByTime(SCAN_DURATION_MS));

    expect(result.current).toMatchObject({ status: 'ended', monitors: [], problem: null });
    expect(bluetooth.isScanning).toBe(false);
  });

  it('lists a monitor once, under the name of a later advertisement', async () => {
    const { result, bluetooth } = await startScan();

    act(() => bluetooth.setMonitorsInRange([{ ...FAKE_CUFF, name: null }, FAKE_CUFF]));

    expect(result.current.monitors).toEqual([FAKE_CUFF]);
  });

  it('reports Bluetooth being switched off during the search', async () => {
    const { result, bluetooth } = await startScan();

    act(() => bluetooth.setRadioError('powered_off'));

    expect(result.current).toMatchObject({ status: 'ended', problem: 'powered_off' });
  });

  it('stops the radio when its screen closes', async () => {
    const { unmount, bluetooth } = await startScan();

    unmount();

    expect(bluetooth.isScanning).toBe(false);
  });
});
