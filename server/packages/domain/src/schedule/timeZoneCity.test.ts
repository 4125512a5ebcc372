import { expect, it } from 'vitest';
import { getTimeZoneCity } from './timeZoneCity';

it.each([
  ['Atlantic/Canary', 'es', 'Canarias'],
  ['America/New_York', 'en', 'New York'],
  ['America/Argentina/Buenos_Aires', 'es', 'Buenos Aires'],
  ['Etc/GMT-9', 'en', 'UTC+9'],
  ['Etc/GMT+5', 'en', 'UTC-5'],
] as const)('names %s in %s as %s', (timeZone, language, expectedCity) => {
  expect(getTimeZoneCity(timeZone, language)).toBe(expectedCity);
});
