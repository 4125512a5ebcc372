import { HOUR_MS } from '@senda/domain';
import moment from 'moment-timezone';
import type { ReactElement } from 'react';
import type { Monitor } from '../../src/features/bluetooth/monitorProfiles';
import type { BluetoothServices } from '../../src/shared/services/bluetoothServices';
import { FAKE_CHEST_STRAP, FAKE_CUFF, FakeBluetooth } from '../../test/bluetooth/fakeBluetooth';
import {
  encodeCuffPayload,
  encodeHeartRatePayload,
  FAILED_CUFF_PAYLOAD,
  type CuffReading,
} from '../../test/bluetooth/payloads';
import { ControlButton, ControlSection, ControlSwitch } from '../preview/controls';
import type { PreviewEnvironment, PreviewGroup } from '../preview/previewGroup';
import { createSetting } from '../preview/setting';

const DEFAULT_MONITORS = [FAKE_CUFF, FAKE_CHEST_STRAP];
const RESTING_HEART_RATES = [71, 72, 74, 73, 72, 70, 71, 72, 75, 73, 72, 71, 72, 73, 72];

export function createBluetoothGroup({
  core,
}: PreviewEnvironment): PreviewGroup<BluetoothServices> {
  const bluetooth = new FakeBluetooth();
  const isRadioOn = createSetting(true);
  const areMonitorsInRange = createSetting(true);
  bluetooth.setMonitorsInRange(DEFAULT_MONITORS);
  isRadioOn.subscribe(() => bluetooth.setRadioError(isRadioOn.get() ? null : 'powered_off'));
  areMonitorsInRange.subscribe(() =>
    bluetooth.setMonitorsInRange(areMonitorsInRange.get() ? DEFAULT_MONITORS : []),
  );

  function getCuffTime(ageHours: number): string {
    const time = core.clock.now().getTime() - ageHours * HOUR_MS;
    return moment.tz(time, core.device.getTimeZone()).format('YYYY-MM-DDTHH:mm:ss');
  }

  /** Sends bytes or hexadecimal payloads, then disconnects as a cuff does. */
  function sendMonitorPayloads(payloads: (Uint8Array | string)[], deviceId = FAKE_CUFF.id): void {
    bluetooth.emitPayloads(deviceId, payloads);
    bluetooth.emitDisconnection(deviceId);
  }

  function sendCuffReadings(readings: CuffReading[]): void {
    sendMonitorPayloads(
      readings.map(reading => encodeCuffPayload({ deviceTime: getCuffTime(0), ...reading })),
    );
  }

  function sendHeartRateSamples(samples: number[]): void {
    bluetooth.emitPayloads(
      FAKE_CHEST_STRAP.id,
      samples.map(sample => encodeHeartRatePayload(sample)),
    );
  }

  const actionsByLabel: Record<string, () => void> = {
    'Cuff: 128/82': () => sendCuffReadings([{ systolic: 128, diastolic: 82, heartRate: 74 }]),
    'Cuff: 185/95': () => sendCuffReadings([{ systolic: 185, diastolic: 95, heartRate: 88 }]),
    'Cuff: 88/56': () => sendCuffReadings([{ systolic: 88, diastolic: 56, heartRate: 96 }]),
    'Cuff: stored readings': () =>
      sendCuffReadings([
        { systolic: 120, diastolic: 80, deviceTime: getCuffTime(48) },
        { systolic: 130, diastolic: 85, deviceTime: getCuffTime(24) },
        { systolic: 126, diastolic: 79 },
      ]),
    'Cuff: two users': () =>
      sendCuffReadings([
        { systolic: 142, diastolic: 91, userId: 2, deviceTime: getCuffTime(3) },
        { systolic: 118, diastolic: 76, userId: 1 },
      ]),
    'Cuff: wrong clock': () =>
      sendCuffReadings([{ systolic: 134, diastolic: 84, deviceTime: '2099-01-01T00:00:00' }]),
    'Cuff: failed reading': () => sendMonitorPayloads([FAILED_CUFF_PAYLOAD]),
    'Cuff: raw bytes…': () => {
      const hex = window.prompt('Hexadecimal payload of characteristic 0x2A35');
      if (hex) {
        sendMonitorPayloads([hex]);
      }
    },
    'Strap: 72 bpm': () => sendHeartRateSamples(RESTING_HEART_RATES),
    'Drop connection': () =>
      bluetooth.connectedDeviceIds.forEach(id => bluetooth.emitDisconnection(id)),
  };

  function BluetoothControls(): ReactElement {
    return (
      <ControlSection title="Bluetooth monitors">
        <ControlSwitch label="Bluetooth on" setting={isRadioOn} />
        <ControlSwitch label="Monitors in range" setting={areMonitorsInRange} />
        {Object.entries(actionsByLabel).map(([label, action]) => (
          <ControlButton key={label} label={label} onPress={action} />
        ))}
      </ControlSection>
    );
  }

  return {
    services: { bluetooth },
    commands: {
      setBluetoothEnabled: isRadioOn.set,
      setMonitorsInRange: (monitors: Monitor[]) => bluetooth.setMonitorsInRange(monitors),
      sendMonitorPayloads,
      sendCuffReadings,
      sendHeartRateSamples,
    },
    Controls: BluetoothControls,
  };
}
