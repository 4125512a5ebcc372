import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Appearance, AppState, Linking } from 'react-native';
import { createNativeCoreServices } from './coreServices';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock'));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn().mockResolvedValue(undefined),
}));

it('dials a number without its spaces and punctuation', async () => {
  await createNativeCoreServices().telephone.callNumber('+34 (900) 000-111');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+34900000111');
});

it('ticks the clock when the app returns to the foreground', () => {
  const listener = jest.fn();
  const unsubscribe = createNativeCoreServices().clock.subscribe(listener);
  const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  handleAppStateChange('active');
  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('plays a success as the system’s success notification', () => {
  createNativeCoreServices().haptics.playEffect('success');

  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Success);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('applies the %s theme as the appearance "%s"', (scheme, expectedAppearance) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createNativeCoreServices().setNativeColorScheme(scheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedAppearance);
});

it('lists the device’s language tags in their order of preference', () => {
  expect(createNativeCoreServices().device.getLocale().languageTags).toEqual(['en-US', 'fr-FR']);
});
