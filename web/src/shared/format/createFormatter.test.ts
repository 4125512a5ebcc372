import i18next from 'i18next';
import { beforeAll, expect, it } from 'vitest';
import { createFormatter } from './createFormatter';

/** 00:30 on 13 January in Madrid, and still the 12th in New York. */
const NOW = new Date('2027-01-12T23:30:00Z');

function createTestFormatter(language: 'en' | 'es' = 'en', timeZone = 'Europe/Madrid') {
  return createFormatter({ language, timeZone, now: NOW, t: i18next.getFixedT(language) });
}

beforeAll(() => i18next.loadLanguages('es'));

it('takes today from its time zone', () => {
  expect(createTestFormatter().today).toBe('2027-01-13');
  expect(createTestFormatter('en', 'America/New_York').today).toBe('2027-01-12');
});

it('does not shift a calendar date west of UTC', () => {
  expect(createTestFormatter('en', 'America/New_York').formatDate('1954-03-17')).toBe(
    '17 Mar 1954',
  );
});

it('calls an instant before local midnight yesterday', () => {
  expect(createTestFormatter().formatDayTime('2027-01-12T22:59:00Z')).toBe('Yesterday, 23:59');
});

it('writes the first hour of the day as 00', () => {
  expect(createTestFormatter().formatDayTime(NOW)).toBe('Today, 00:30');
});

it('gives the year of a day in another year', () => {
  expect(createTestFormatter().formatDay('2026-01-13')).toBe('13 Jan 2026');
});

it.each([
  ['2027-01-12T23:29:30Z', 'just now'],
  ['2027-01-12T23:26:00Z', '4 min ago'],
  ['2027-01-11T00:00:00Z', '47 h ago'],
  ['2027-01-09T23:30:00Z', '3 days ago'],
  ['2027-01-13T01:30:00Z', 'in 2 h'],
])('describes %s as "%s"', (instant, expectedText) => {
  expect(createTestFormatter().formatRelative(instant)).toBe(expectedText);
});

it('uses a decimal comma in Spanish', () => {
  expect(createTestFormatter('es').formatNumber(38.4, 1)).toBe('38,4');
});
