import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo, Appearance, AppState, Linking } from 'react-native';
import type { CoreServices, HapticEffect } from '../services/coreServices';
import { createTickingClock } from '../services/tickingClock';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeDevice } from './nativeDevice';
import { nativePermissions } from './nativePermissions';
import { NativeSlider } from './NativeSlider';

/** Gradle and Xcode refuse a release build without an HTTPS `EXPO_PUBLIC_API_URL`. */
const DEVELOPMENT_SERVER_URL = 'http://localhost:4000';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

function playEffect(effect: HapticEffect): void {
  const playback =
    effect === 'selection' ? selectionAsync() : notificationAsync(FEEDBACK_TYPES[effect]);
  // A device without a vibrator must not fail the action that the effect confirms.
  playback.catch(() => undefined);
}

async function callNumber(phoneNumber: string): Promise<void> {
  await Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
}

export function createNativeCoreServices(): CoreServices {
  void SplashScreen.preventAutoHideAsync();
  return {
    serverUrl: (process.env.EXPO_PUBLIC_API_URL ?? DEVELOPMENT_SERVER_URL).replace(/\/+$/, ''),
    clock: createTickingClock(
      () => new Date(),
      // Timers do not run while the app is in the background.
      listener => AppState.addEventListener('change', listener),
    ),
    device: nativeDevice,
    haptics: { playEffect },
    permissions: nativePermissions,
    telephone: { callNumber },
    createUuid: randomUUID,
    hideSplashScreen: SplashScreen.hide,
    setNativeColorScheme: scheme =>
      Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
    getRecommendedTimeoutMs: timeoutMs => AccessibilityInfo.getRecommendedTimeoutMillis(timeoutMs),
    DateTimePicker: NativeDateTimePicker,
    Slider: NativeSlider,
  };
}
