import { useEffect, useState } from 'react';
import { useServices } from '../../shared/services';
import type { BluetoothDevice, BluetoothErrorCode } from '../../shared/services/bluetoothServices';
import { MONITOR_SERVICE_UUIDS, toMonitor, type Monitor } from './monitorProfiles';
import { getBluetoothErrorCode, prepareBluetooth } from './prepareBluetooth';

export const SCAN_DURATION_MS = 15_000;

interface MonitorScan {
  status: 'idle' | 'scanning' | 'ended';
  monitors: Monitor[];
  problem: BluetoothErrorCode | null;
  startScan: () => Promise<void>;
  resetScan: () => void;
}

export function useMonitorScan(): MonitorScan {
  const { bluetooth, permissions } = useServices();
  const [status, setStatus] = useState<MonitorScan['status']>('idle');
  const [monitors, setMonitors] = useState<Monitor[]>([]);
  const [problem, setProblem] = useState<BluetoothErrorCode | null>(null);

  useEffect(() => {
    if (status !== 'scanning') {
      return undefined;
    }
    const timer = setTimeout(() => setStatus('ended'), SCAN_DURATION_MS);
    const stopScan = bluetooth.scanForDevices(MONITOR_SERVICE_UUIDS, {
      onValue: device => setMonitors(currentMonitors => mergeDevice(currentMonitors, device)),
      onError: error => {
        setProblem(error.code);
        setStatus('ended');
      },
    });
    return () => {
      clearTimeout(timer);
      stopScan();
    };
  }, [bluetooth, status]);

  function resetScan(): void {
    setStatus('idle');
    setMonitors([]);
    setProblem(null);
  }

  async function startScan(): Promise<void> {
    try {
      await prepareBluetooth({ bluetooth, permissions });
      resetScan();
      setStatus('scanning');
    } catch (error) {
      setProblem(getBluetoothErrorCode(error, 'scan_failed'));
      setStatus('ended');
    }
  }

  return { status, monitors, problem, startScan, resetScan };
}

/** A device's name may arrive in a later advertisement than its services. Rows keep their order. */
function mergeDevice(monitors: Monitor[], device: BluetoothDevice): Monitor[] {
  const knownMonitor = monitors.find(({ id }) => id === device.id);
  if (!knownMonitor) {
    const monitor = toMonitor(device);
    return monitor ? [...monitors, monitor] : monitors;
  }
  return knownMonitor.name || !device.name
    ? monitors
    : monitors.map(monitor =>
        monitor === knownMonitor ? { ...monitor, name: device.name } : monitor,
      );
}
