import { addDays, getPeriodInstants, type RecordPeriod } from '@senda/domain';
import { useState } from 'react';
import { useToday } from '../../shared/services';

export const PERIOD_NAMES = ['twoWeeks', 'month', 'quarter', 'year'] as const;
export type PeriodName = (typeof PERIOD_NAMES)[number];

const DAY_COUNTS: Record<PeriodName, number> = { twoWeeks: 14, month: 30, quarter: 91, year: 365 };

export interface PeriodSelection {
  name: PeriodName;
  setName: (name: PeriodName) => void;
  period: RecordPeriod;
  /** Instants; `to` is exclusive. */
  from: string;
  to: string;
}

/** A period that ends today in `timeZone`. */
export function useRecordPeriod(timeZone: string): PeriodSelection {
  const [name, setName] = useState<PeriodName>('month');
  const today = useToday(timeZone);
  const period = { fromDate: addDays(today, 1 - DAY_COUNTS[name]), toDate: today };
  return { name, setName, period, ...getPeriodInstants(period, timeZone) };
}
