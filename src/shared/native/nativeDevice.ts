import { Platform } from 'react-native';
import { getCountry, getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';
import type { Device } from '../services/device';

export const nativeDevice: Device = {
  getLocale: () => ({
    languageTags: getLocales().map(locale => locale.languageTag),
    countryCode: getCountry(),
    uses24HourClock: uses24HourClock(),
  }),
  getTimeZone,
  getName: () =>
    Platform.OS === 'android'
      ? `${Platform.constants.Manufacturer} ${Platform.constants.Model}`
      : 'iPhone',
};
