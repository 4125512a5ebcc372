import {
  addDays,
  countDaysBetween,
  DAY_MS,
  formatFileSize,
  getLocalDate,
  getLocalTime,
  getTranslation,
  MINUTE_MS,
  type LocalizedText,
  type TeamHours,
} from '@senda/domain';
import type { TFunction } from 'i18next';
import { formatIntlNumber, formatWallClock, type DateStyle } from './intlFormats';
import type { Locale } from './locale';

type Instant = Date | string;

export interface Formatter extends Locale {
  timeZone: string;
  /** `YYYY-MM-DD` in `timeZone`. */
  today: string;
  localizeText: (text: LocalizedText) => string;
  formatTime: (instant: Instant) => string;
  formatLocalTime: (localTime: string) => string;
  formatDate: (localDate: string, style?: DateStyle) => string;
  formatWeekday: (isoWeekday: number, width?: 'narrow' | 'short' | 'long') => string;
  /** "Today", "Yesterday", "Tomorrow", "Tue 19 Jan", or "19 Jan 2026" in another year. */
  formatRelativeDay: (localDate: string) => string;
  /** "Today, 20:31". */
  formatDateTime: (instant: Instant) => string;
  /** "25 min", "1 h 25 min" or "3 days". */
  formatDuration: (durationMs: number) => string;
  /** Without `fractionDigits`, shows the decimals that the value has, up to three. */
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** Formats 0.97 as "97%". */
  formatPercent: (ratio: number) => string;
  formatList: (items: string[]) => string;
  formatFileSize: (sizeBytes: number) => string;
  /** "Monday to Friday, 08:00–15:00", in the centre's own wall-clock time. */
  formatTeamHours: (teamHours: TeamHours) => string;
}

interface FormatterOptions {
  locale: Locale;
  timeZone: string;
  today: string;
  t: TFunction;
}

const REFERENCE_MONDAY = '2024-01-01';
const WEEKDAY_STYLES = { narrow: 'weekdayNarrow', short: 'weekdayShort', long: 'weekday' } as const;

/** For a month or weekday that starts a title: Spanish writes them in lower case. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createFormatter({ locale, timeZone, today, t }: FormatterOptions): Formatter {
  function localizeText(text: LocalizedText): string {
    return getTranslation(text, locale.language);
  }

  function formatLocalTime(localTime: string): string {
    return locale.uses24HourClock
      ? localTime
      : formatWallClock(`${REFERENCE_MONDAY}T${localTime}`, locale.tag, 'time12Hour');
  }

  function formatTime(instant: Instant): string {
    return formatLocalTime(getLocalTime(instant, timeZone));
  }

  function formatDate(localDate: string, style: DateStyle = 'medium'): string {
    return formatWallClock(`${localDate}T12:00`, locale.tag, style);
  }

  function formatWeekday(isoWeekday: number, width: keyof typeof WEEKDAY_STYLES = 'long'): string {
    return formatDate(addDays(REFERENCE_MONDAY, isoWeekday - 1), WEEKDAY_STYLES[width]);
  }

  function formatRelativeDay(localDate: string): string {
    switch (countDaysBetween(today, localDate)) {
      case -1:
        return t('time.yesterday');
      case 0:
        return t('time.today');
      case 1:
        return t('time.tomorrow');
      default: {
        const isCurrentYear = localDate.slice(0, 4) === today.slice(0, 4);
        return formatDate(localDate, isCurrentYear ? 'weekdayDayMonth' : 'medium');
      }
    }
  }

  function formatDateTime(instant: Instant): string {
    return `${formatRelativeDay(getLocalDate(instant, timeZone))}, ${formatTime(instant)}`;
  }

  function formatDuration(durationMs: number): string {
    if (durationMs >= 2 * DAY_MS) {
      return t('time.days', { count: Math.floor(durationMs / DAY_MS) });
    }
    const totalMinutes = Math.max(0, Math.round(durationMs / MINUTE_MS));
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
      return t('time.minutes', { minutes });
    }
    return minutes === 0 ? t('time.hours', { hours }) : t('time.hoursMinutes', { hours, minutes });
  }

  function formatNumber(value: number, fractionDigits?: number): string {
    return formatIntlNumber(value, locale.tag, {
      minimumFractionDigits: fractionDigits ?? 0,
      maximumFractionDigits: fractionDigits ?? 3,
    });
  }

  function formatPercent(ratio: number): string {
    return formatIntlNumber(ratio, locale.tag, { style: 'percent' });
  }

  function formatList(items: string[]): string {
    const last = items.at(-1) ?? '';
    return items.length < 2 ? last : t('list', { first: items.slice(0, -1).join(', '), last });
  }

  function formatTeamHours({ weekdays, opensAt, closesAt }: TeamHours): string {
    const sortedWeekdays = [...new Set(weekdays)].sort((left, right) => left - right);
    const firstWeekday = Math.min(...weekdays);
    const lastWeekday = Math.max(...weekdays);
    const isRange =
      sortedWeekdays.length > 2 && lastWeekday - firstWeekday + 1 === sortedWeekdays.length;
    const days = isRange
      ? t('time.weekdayRange', {
          first: formatWeekday(firstWeekday),
          last: formatWeekday(lastWeekday),
        })
      : formatList(sortedWeekdays.map(weekday => formatWeekday(weekday)));
    // U+2060, the word joiner, prevents a line break after the dash.
    return `${days}, ${formatLocalTime(opensAt)}–\u2060${formatLocalTime(closesAt)}`;
  }

  return {
    ...locale,
    timeZone,
    today,
    localizeText,
    formatTime,
    formatLocalTime,
    formatDate,
    formatWeekday,
    formatRelativeDay,
    formatDateTime,
    formatDuration,
    formatNumber,
    formatPercent,
    formatList,
    formatFileSize: sizeBytes => formatFileSize(sizeBytes, locale.language),
    formatTeamHours,
  };
}
