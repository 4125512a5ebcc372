import { MINUTE_MS } from '@senda/domain';

/** Far above the network's delay, and the lead from which the server distrusts an entry's time. */
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** Returns how far `now` is ahead of a response's `Date` header, or 0 when it is close enough. */
export function measureClockSkew(dateHeader: string, now: Date): number {
  const skewMs = now.getTime() - Date.parse(dateHeader);
  // Whole minutes, so that each response does not give a new value.
  return Math.abs(skewMs) > MAX_CLOCK_SKEW_MS ? Math.round(skewMs / MINUTE_MS) * MINUTE_MS : 0;
}
