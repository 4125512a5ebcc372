import type { Clock } from './clock';
import type { Device } from './device';
import type { DateTimePickerView, SliderView } from './inputViews';
import type { Permissions } from './permissions';

export type HapticEffect = 'success' | 'warning' | 'error' | 'selection';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface Telephone {
  /** Opens the dialler. Rejects on a device that cannot make calls. */
  callNumber(phoneNumber: string): Promise<void>;
}

export interface CoreServices {
  /** Origin of the Senda server, without a trailing slash. */
  serverUrl: string;
  clock: Clock;
  device: Device;
  haptics: Haptics;
  permissions: Permissions;
  telephone: Telephone;
  /** Returns a random (version 4) UUID from a secure source. */
  createUuid: () => string;
  hideSplashScreen: () => void;
  DateTimePicker: DateTimePickerView;
  Slider: SliderView;
}
