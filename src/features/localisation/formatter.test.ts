import { HOUR_MS, MINUTE_MS, type Language } from '@senda/domain';
import { createFormatter, resolveLocale, type Formatter } from '../../shared/localisation';
import { i18n } from './i18n';

const BRITISH_DEVICE = { languageTags: ['en-GB'], countryCode: 'GB', uses24HourClock: true };
const AMERICAN_DEVICE = { languageTags: ['en-US'], countryCode: 'US', uses24HourClock: false };

function createTestFormatter(language: Language = 'en', deviceLocale = BRITISH_DEVICE): Formatter {
  return createFormatter({
    locale: resolveLocale(language, deviceLocale),
    timeZone: 'Europe/Madrid',
    today: '2027-01-12',
    t: i18n.getFixedT(language),
  });
}

describe('times', () => {
  it('follows the zone across a clock change', () => {
    const instants = ['2027-03-27T08:00:00Z', '2027-03-28T07:00:00Z'];

    expect(instants.map(createTestFormatter().formatTime)).toEqual(['09:00', '09:00']);
  });

  it('shows half past midnight as 12:30 AM on a 12-hour phone', () => {
    expect(createTestFormatter('en', AMERICAN_DEVICE).formatLocalTime('00:30')).toMatch(
      /^12:30\sAM$/,
    );
  });

  it('takes the day from the zone, not from UTC', () => {
    expect(createTestFormatter().formatDateTime('2027-01-11T23:30:00Z')).toBe('Today, 00:30');
  });

  it('adds the year to a day of another year', () => {
    expect(createTestFormatter().formatRelativeDay('2026-12-30')).toBe('30 Dec 2026');
  });

  it.each([
    [25 * MINUTE_MS, '25 min'],
    [85 * MINUTE_MS, '1 h 25 min'],
    [HOUR_MS - 1000, '1 h'],
    [73 * HOUR_MS, '3 days'],
  ])('formats a duration of %i ms as %s', (durationMs, expectedText) => {
    expect(createTestFormatter().formatDuration(durationMs)).toBe(expectedText);
  });
});

describe('numbers', () => {
  it('uses a decimal comma in Spanish', () => {
    expect(createTestFormatter('es').formatNumber(38.4)).toBe('38,4');
  });

  it('keeps the requested trailing zero', () => {
    expect(createTestFormatter().formatNumber(38, 1)).toBe('38.0');
  });
});

describe('team hours', () => {
  const hours = { opensAt: '08:00', closesAt: '15:00' };

  it('writes consecutive weekdays as a range', () => {
    expect(createTestFormatter().formatTeamHours({ ...hours, weekdays: [1, 2, 3, 4, 5] })).toBe(
      'Monday to Friday, 08:00–\u206015:00',
    );
  });

  it('lists weekdays that have a gap', () => {
    expect(createTestFormatter().formatTeamHours({ ...hours, weekdays: [5, 1, 3] })).toBe(
      'Monday, Wednesday and Friday, 08:00–\u206015:00',
    );
  });
});
