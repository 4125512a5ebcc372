import { addDays, DAYS_PER_WEEK, getIsoWeekday } from '../common';
import { listDatesInRange, type LocalDateRange } from './occurrences';

/** `firstWeekday` is an ISO weekday: 1 is Monday. */
export function getWeekRange(localDate: string, firstWeekday: number): LocalDateRange {
  const dayIndex = (getIsoWeekday(localDate) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const fromDate = addDays(localDate, -dayIndex);
  return { fromDate, toDate: addDays(fromDate, DAYS_PER_WEEK - 1) };
}

/** Returns the first day of the month that lies `monthOffset` months from `localDate`. */
export function getMonthStart(localDate: string, monthOffset = 0): string {
  const date = new Date(localDate);
  date.setUTCMonth(date.getUTCMonth() + monthOffset, 1);
  return date.toISOString().slice(0, 10);
}

export function getMonthRange(localDate: string): LocalDateRange {
  return { fromDate: getMonthStart(localDate), toDate: addDays(getMonthStart(localDate, 1), -1) };
}

/** Returns the whole weeks that cover the month, so some dates belong to the adjacent months. */
export function listMonthWeeks(localDate: string, firstWeekday: number): string[][] {
  const month = getMonthRange(localDate);
  const dates = listDatesInRange({
    fromDate: getWeekRange(month.fromDate, firstWeekday).fromDate,
    toDate: getWeekRange(month.toDate, firstWeekday).toDate,
  });
  return Array.from({ length: dates.length / DAYS_PER_WEEK }, (_, weekIndex) =>
    dates.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK),
  );
}
