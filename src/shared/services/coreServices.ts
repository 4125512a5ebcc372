import type { ColorScheme } from '@senda/theme';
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
  /** Applies to what the system draws for the app, such as dialogs and the navigation bar. */
  setNativeColorScheme: (scheme: ColorScheme | 'system') => void;
  /** Extends `timeoutMs` to the time that the user's accessibility settings ask for. */
  getRecommendedTimeoutMs: (timeoutMs: number) => Promise<number>;
  DateTimePicker: DateTimePickerView;
  Slider: SliderView;
}
