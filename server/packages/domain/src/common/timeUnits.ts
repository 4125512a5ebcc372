// Free of moment-timezone, so that the console's first page can import it.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const DAYS_PER_WEEK = 7;
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
