import type { DeviceLocale } from '../services/device';
import { getDeviceLanguage, resolveLocale } from './locale';

function createDeviceLocale(languageTags: string[], countryCode = 'ES'): DeviceLocale {
  return { languageTags, countryCode, uses24HourClock: true };
}

it('chooses the first supported language that the device lists', () => {
  expect(getDeviceLanguage(createDeviceLocale(['ca-ES', 'es-ES', 'en-GB']))).toBe('es');
});

it('falls back to English', () => {
  expect(getDeviceLanguage(createDeviceLocale(['de-DE']))).toBe('en');
});

it('keeps the device’s regional variant of the language', () => {
  expect(resolveLocale('es', createDeviceLocale(['es-MX'], 'MX')).tag).toBe('es-MX');
});

it('formats English as British when the device does not list it', () => {
  expect(resolveLocale('en', createDeviceLocale(['es-ES'])).tag).toBe('en-GB');
});

it.each([
  ['ES', 1],
  ['US', 7],
])('starts the week in %s on ISO weekday %i', (countryCode, expectedWeekday) => {
  expect(resolveLocale('en', createDeviceLocale(['en-GB'], countryCode)).firstWeekday).toBe(
    expectedWeekday,
  );
});
