import { randomUUID } from 'node:crypto';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { FakePermissions, GRANTED_PERMISSIONS } from '../../dev/fakes/fakePermissions';
import { createSetting } from '../../dev/preview/setting';
import type { CoreServices, Haptics, Telephone } from '../../src/shared/services/coreServices';
import type { DateTimePickerProps, SliderProps } from '../../src/shared/services/inputViews';
import { FakeClock } from '../fakes/fakeClock';
import { FakeDevice } from '../fakes/fakeDevice';

export interface TestCoreServices extends CoreServices {
  clock: FakeClock;
  device: FakeDevice;
  permissions: FakePermissions;
  haptics: jest.Mocked<Haptics>;
  telephone: jest.Mocked<Telephone>;
}

/** Tuesday 12 January 2027, 08:00 in Madrid. */
export const TEST_NOW = '2027-01-12T07:00:00.000Z';

/** Choose a value with `fireEvent.changeText(screen.getByTestId('date-time-picker'), '09:00')`. */
function FakeDateTimePicker({ value, onChange, onClose }: DateTimePickerProps): ReactElement {
  function selectValue(selectedValue: string): void {
    onClose();
    onChange(selectedValue);
  }
  return <TextInput testID="date-time-picker" value={value} onChangeText={selectValue} />;
}

function FakeSlider({ value, onChange }: SliderProps): ReactElement {
  return (
    <TextInput
      testID="slider"
      value={String(value)}
      onChangeText={text => onChange(Number(text))}
    />
  );
}

export function createTestCoreServices(now: Date | string = TEST_NOW): TestCoreServices {
  return {
    serverUrl: 'https://senda.test',
    clock: new FakeClock(now),
    device: new FakeDevice(),
    permissions: new FakePermissions(createSetting(GRANTED_PERMISSIONS)),
    haptics: { playEffect: jest.fn() },
    telephone: { callNumber: jest.fn().mockResolvedValue(undefined) },
    createUuid: () => randomUUID(),
    hideSplashScreen: jest.fn(),
    setNativeColorScheme: jest.fn(),
    getRecommendedTimeoutMs: jest.fn(timeoutMs => Promise.resolve(timeoutMs)),
    DateTimePicker: FakeDateTimePicker,
    Slider: FakeSlider,
  };
}
