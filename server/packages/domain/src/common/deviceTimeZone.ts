import { getLocalTime, isKnownTimeZone } from './time';

const WHOLE_HOUR_OFFSET_PATTERN = /^(?:GMT|UTC)?([+-]\d{1,2})(?::?00)?$/;

/**
 * Returns an IANA name for the zone that a phone reports, which can be an offset such as
 * `GMT+01:00`. `fallbackZone` is preferred to a fixed offset that shows the same time, because it
 * follows daylight saving. It also replaces a name that has no IANA equivalent.
 */
export function resolveDeviceTimeZone(
  reportedZone: string,
  fallbackZone: string,
  now: Date,
): string {
  if (isKnownTimeZone(reportedZone)) {
    return reportedZone;
  }
  const offsetText = WHOLE_HOUR_OFFSET_PATTERN.exec(reportedZone)?.[1];
  if (offsetText === undefined) {
    return fallbackZone;
  }
  const offsetHours = Number(offsetText);
  // The Etc zones invert the sign: Etc/GMT-1 is one hour ahead of UTC.
  const fixedZone = `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
  const showsOtherTime =
    isKnownTimeZone(fixedZone) && getLocalTime(now, fixedZone) !== getLocalTime(now, fallbackZone);
  return showsOtherTime ? fixedZone : fallbackZone;
}
