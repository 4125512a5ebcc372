import { addDays, type RecordPeriod } from '@senda/domain';

export const PERIOD_NAMES = ['fortnight', 'quarter', 'year'] as const;
export type PeriodName = (typeof PERIOD_NAMES)[number];

/** Whole weeks, so that the overview's columns are of equal length. */
const DAY_COUNTS: Record<PeriodName, number> = { fortnight: 14, quarter: 91, year: 364 };

export function getPeriodDates(name: PeriodName, today: string): RecordPeriod {
  return { fromDate: addDays(today, 1 - DAY_COUNTS[name]), toDate: today };
}
