// The full zone history would add 0.7 MB to the app. This build ends five years after its release,
// and a test fails when fewer than two remain.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';
import { DAY_MS, MINUTE_MS } from './timeUnits';

/** The release of the IANA time zone database that the conversions below use, such as `2026a`. */
export const ZONE_DATA_VERSION = moment.tz.dataVersion;

const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;
const MAX_CLOCK_LAG_MS = 365 * DAY_MS;

export interface ResolvedTime {
  time: string;
  isTimeUncertain: boolean;
}

/** Replaces an implausible `clientTime` with `receivedAt`, so that a wrong clock loses no record. */
export function resolveClientTime(clientTime: string, receivedAt: Date): ResolvedTime {
  const leadMs = Date.parse(clientTime) - receivedAt.getTime();
  const isPlausible = leadMs <= MAX_CLOCK_LEAD_MS && leadMs >= -MAX_CLOCK_LAG_MS;
  return isPlausible
    ? { time: clientTime, isTimeUncertain: false }
    : { time: receivedAt.toISOString(), isTimeUncertain: true };
}

export function isKnownTimeZone(name: string): boolean {
  return moment.tz.names().includes(name);
}

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getLocalDate(instant: Date | string, timeZone: string): string {
  return moment.tz(new Date(instant), timeZone).format('YYYY-MM-DD');
}

/** Returns the `HH:mm` wall-clock time of `instant` in `timeZone`. */
export function getLocalTime(instant: Date | string, timeZone: string): string {
  return moment.tz(new Date(instant), timeZone).format('HH:mm');
}

/**
 * Returns the instant of a wall-clock time. Inside a daylight-saving gap, `localTime` is shifted
 * later by the gap's length. When it is ambiguous, the earlier instant is returned.
 */
export function toInstant(localDate: string, localTime: string, timeZone: string): string {
  return moment.tz(`${localDate}T${localTime}`, 'YYYY-MM-DDTHH:mm', timeZone).toISOString();
}

export function addDays(localDate: string, dayCount: number): string {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Counts calendar days; negative when `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(localDate: string): number {
  return new Date(localDate).getUTCDay() || 7;
}
