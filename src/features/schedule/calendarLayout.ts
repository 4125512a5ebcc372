import {
  addDays,
  countDaysBetween,
  getMonthRange,
  getWeekRange,
  listDatesInRange,
  listMonthWeeks,
  type LocalDateRange,
} from '@senda/domain';
import { useFormatter } from '../../shared/localisation';
import { useIsNarrowScreen } from '../../shared/ui';

// Seven full-size targets and the gutters need 360 points, which a narrow screen does not have.
const NARROW_STRIP_DAY_COUNT = 5;
const NARROW_MONTH_COLUMN_COUNT = 6;

/** The week of `selectedDate`. A narrow screen has shorter pages, with today in the middle of one. */
export function useDayStripRange(selectedDate: string): LocalDateRange {
  const { today, firstWeekday } = useFormatter();
  const isNarrow = useIsNarrowScreen();
  if (!isNarrow) {
    return getWeekRange(selectedDate, firstWeekday);
  }
  const todayPageStart = addDays(today, -Math.floor(NARROW_STRIP_DAY_COUNT / 2));
  const pageOffset = Math.floor(
    countDaysBetween(todayPageStart, selectedDate) / NARROW_STRIP_DAY_COUNT,
  );
  const fromDate = addDays(todayPageStart, pageOffset * NARROW_STRIP_DAY_COUNT);
  return { fromDate, toDate: addDays(fromDate, NARROW_STRIP_DAY_COUNT - 1) };
}

/** The whole weeks that cover the month. A narrow screen has shorter rows that start on day 1. */
export function useMonthRows(localDate: string): string[][] {
  const { firstWeekday } = useFormatter();
  const isNarrow = useIsNarrowScreen();
  if (!isNarrow) {
    return listMonthWeeks(localDate, firstWeekday);
  }
  const dates = listDatesInRange(getMonthRange(localDate));
  const rowCount = Math.ceil(dates.length / NARROW_MONTH_COLUMN_COUNT);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    dates.slice(rowIndex * NARROW_MONTH_COLUMN_COUNT, (rowIndex + 1) * NARROW_MONTH_COLUMN_COUNT),
  );
}
