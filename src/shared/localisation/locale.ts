import { DEFAULT_LOCALE_TAGS, LANGUAGES, type Language } from '@senda/domain';
import type { DeviceLocale } from '../services/device';

export interface Locale {
  language: Language;
  /** The BCP 47 tag that dates and numbers follow. */
  tag: string;
  uses24HourClock: boolean;
  /** ISO weekday that starts a calendar row: 1 is Monday, 7 is Sunday. */
  firstWeekday: number;
}

const SUNDAY_FIRST_COUNTRIES = new Set(
  'BR BZ CA CO DO GT HK HN IL IN JM JP KR MX NI PA PE PH PR PY SG SV TW US VE ZA'.split(' '),
);

function findLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find(language => language === languageTag.split('-')[0]);
}

/** Returns the first supported language that the device lists, or English. */
export function getDeviceLanguage(deviceLocale: DeviceLocale): Language {
  return deviceLocale.languageTags.map(findLanguage).find(Boolean) ?? 'en';
}

export function resolveLocale(language: Language, deviceLocale: DeviceLocale): Locale {
  const deviceTag = deviceLocale.languageTags.find(tag => tag.startsWith(`${language}-`));
  return {
    language,
    tag: deviceTag ?? DEFAULT_LOCALE_TAGS[language],
    uses24HourClock: deviceLocale.uses24HourClock,
    firstWeekday: SUNDAY_FIRST_COUNTRIES.has(deviceLocale.countryCode) ? 7 : 1,
  };
}
