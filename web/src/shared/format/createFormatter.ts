import {
  DAY_MS,
  DEFAULT_LOCALE_TAGS,
  getTranslation,
  MINUTE_MS,
  type Language,
  type LocalizedText,
} from '@senda/domain';
import type { TFunction } from 'i18next';

/** An instant, or a `YYYY-MM-DD` calendar date, which no time zone shifts. */
type DateValue = Date | string;

const LOCAL_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const MINUTES_PER_DAY = 24 * 60;

const DATE_STYLES = {
  /** 21 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 21 Jan */
  short: { day: 'numeric', month: 'short' },
  /** Thu 21 Jan */
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thursday 21 January 2027 */
  long: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface Formatter {
  language: Language;
  locale: string;
  /** Today's `YYYY-MM-DD` date in the formatter's time zone. */
  today: string;
  localize: (text: LocalizedText) => string;
  formatDate: (value: DateValue, style?: keyof typeof DATE_STYLES) => string;
  /** 20:31 */
  formatTime: (instant: DateValue) => string;
  /** 21 Jan 2027, 20:31 */
  formatDateTime: (instant: DateValue) => string;
  /** Today, Yesterday, Thu 21 Jan, or 21 Jan 2026 in another year */
  formatDay: (value: DateValue) => string;
  /** Today, 20:31 */
  formatDayTime: (instant: DateValue) => string;
  /** 4 min ago, in 2 h */
  formatRelative: (instant: DateValue) => string;
  /** 4 min, 2 h, 3 days */
  formatDuration: (durationMs: number) => string;
  /** `isoWeekday` 1 is Monday. */
  formatWeekday: (isoWeekday: number, width?: 'narrow' | 'short' | 'long') => string;
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** `ratio` 0.97 gives 97%. */
  formatPercent: (ratio: number) => string;
  formatList: (items: string[]) => string;
}

interface FormatterOptions {
  language: Language;
  timeZone: string;
  now: Date;
  t: TFunction;
}

// Constructing a DateTimeFormat costs far more than using one, and tables format many cells.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const cacheKey = JSON.stringify([locale, options]);
  const dateFormat = dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
  dateFormats.set(cacheKey, dateFormat);
  return dateFormat;
}

/** Uses Intl rather than the domain's moment-timezone, which is too large for the first page. */
export function createFormatter({ language, timeZone, now, t }: FormatterOptions): Formatter {
  const locale = DEFAULT_LOCALE_TAGS[language];
  const today = toLocalDate(now);

  function toLocalDate(value: DateValue): string {
    if (typeof value === 'string' && LOCAL_DATE_PATTERN.test(value)) {
      return value;
    }
    const options = { year: 'numeric', month: '2-digit', day: '2-digit', timeZone } as const;
    const parts = getDateFormat('en', options).formatToParts(new Date(value));
    return ['year', 'month', 'day']
      .map(type => parts.find(part => part.type === type)?.value)
      .join('-');
  }

  function formatDate(value: DateValue, style: keyof typeof DATE_STYLES = 'medium'): string {
    const dateFormat = getDateFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
    return dateFormat.format(new Date(toLocalDate(value)));
  }

  function formatTime(instant: DateValue): string {
    const options = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23', timeZone } as const;
    return getDateFormat(locale, options).format(new Date(instant));
  }

  function formatDay(value: DateValue): string {
    const localDate = toLocalDate(value);
    const dayOffset = (Date.parse(localDate) - Date.parse(today)) / DAY_MS;
    const dayName = (['yesterday', 'today', 'tomorrow'] as const)[dayOffset + 1];
    if (dayName) {
      return t(`time.${dayName}`);
    }
    return formatDate(
      localDate,
      localDate.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'medium',
    );
  }

  function formatDuration(durationMs: number): string {
    const minuteCount = Math.max(0, Math.floor(durationMs / MINUTE_MS));
    if (minuteCount < 60) {
      return t('time.minutes', { count: minuteCount });
    }
    return minuteCount < 2 * MINUTES_PER_DAY
      ? t('time.hours', { count: Math.floor(minuteCount / 60) })
      : t('time.days', { count: Math.floor(minuteCount / MINUTES_PER_DAY) });
  }

  function formatRelative(instant: DateValue): string {
    const elapsedMs = now.getTime() - new Date(instant).getTime();
    if (Math.abs(elapsedMs) < MINUTE_MS) {
      return t('time.justNow');
    }
    const duration = formatDuration(Math.abs(elapsedMs));
    return t(elapsedMs > 0 ? 'time.ago' : 'time.in', { duration });
  }

  return {
    language,
    locale,
    today,
    localize: text => getTranslation(text, language),
    formatDate,
    formatTime,
    formatDateTime: instant => `${formatDate(instant)}, ${formatTime(instant)}`,
    formatDay,
    formatDayTime: instant => `${formatDay(instant)}, ${formatTime(instant)}`,
    formatRelative,
    formatDuration,
    // 1 January 2024 is a Monday.
    formatWeekday: (isoWeekday, width = 'short') =>
      getDateFormat(locale, { weekday: width, timeZone: 'UTC' }).format(
        Date.UTC(2024, 0, isoWeekday),
      ),
    formatNumber: (value, fractionDigits) =>
      value.toLocaleString(locale, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      }),
    formatPercent: ratio => ratio.toLocaleString(locale, { style: 'percent' }),
    formatList: items => new Intl.ListFormat(locale).format(items),
  };
}
