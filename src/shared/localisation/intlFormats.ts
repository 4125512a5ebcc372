const DATE_TIME_OPTIONS = {
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthLong: { day: 'numeric', month: 'long' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  time12Hour: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateTimeStyle = keyof typeof DATE_TIME_OPTIONS;
export type DateStyle = Exclude<DateTimeStyle, 'time12Hour'>;

// Constructing an Intl format crosses into platform code on Hermes, so each is built once.
const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();
const numberFormats = new Map<string, Intl.NumberFormat>();

/**
 * Formats a wall-clock `YYYY-MM-DDTHH:mm` as if it were UTC. Zones are resolved beforehand with
 * the bundled rules, because Hermes keeps a stale zone after the device changes its own.
 */
export function formatWallClock(
  wallClock: string,
  localeTag: string,
  style: DateTimeStyle,
): string {
  const cacheKey = `${localeTag} ${style}`;
  const format =
    dateTimeFormats.get(cacheKey) ??
    new Intl.DateTimeFormat(localeTag, { ...DATE_TIME_OPTIONS[style], timeZone: 'UTC' });
  dateTimeFormats.set(cacheKey, format);
  return format.format(new Date(`${wallClock}:00Z`));
}

export function formatIntlNumber(
  value: number,
  localeTag: string,
  options: Intl.NumberFormatOptions,
): string {
  const cacheKey = `${localeTag} ${JSON.stringify(options)}`;
  const format = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(localeTag, options);
  numberFormats.set(cacheKey, format);
  return format.format(value);
}
