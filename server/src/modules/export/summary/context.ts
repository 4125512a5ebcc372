import { DEFAULT_LOCALE_TAGS, getLocalDate, getLocalTime, type RecordPeriod } from '@senda/domain';
import type { ExportData } from '../exportData';
import { SUMMARY_TEXTS, type SummaryTexts } from './texts';

/** The records of `period` without the retracted ones, with the texts and formatters. */
export interface SummaryContext extends ExportData {
  period: RecordPeriod;
  texts: SummaryTexts;
  timeZone: string;
  today: string;
  formatDate: (localDate: string) => string;
  formatShortDate: (localDate: string) => string;
  formatDateTime: (instant: Date | string) => string;
}

function omitRetracted<Item extends { retractedAt?: string | null }>(items: Item[]): Item[] {
  return items.filter(item => !item.retractedAt);
}

export function createSummaryContext(data: ExportData, period: RecordPeriod): SummaryContext {
  const { timeZone } = data.patient;
  const options = { day: 'numeric', month: 'short', timeZone: 'UTC' } as const;
  const shortDateFormat = new Intl.DateTimeFormat(DEFAULT_LOCALE_TAGS[data.language], options);
  const dateFormat = new Intl.DateTimeFormat(DEFAULT_LOCALE_TAGS[data.language], {
    ...options,
    year: 'numeric',
  });
  const formatDate = (localDate: string): string => dateFormat.format(new Date(localDate));
  return {
    ...data,
    medications: omitRetracted(data.medications),
    measurements: omitRetracted(data.measurements),
    symptomReports: omitRetracted(data.symptomReports),
    responses: omitRetracted(data.responses),
    period,
    texts: SUMMARY_TEXTS[data.language],
    timeZone,
    today: getLocalDate(data.now, timeZone),
    formatDate,
    formatShortDate: localDate => shortDateFormat.format(new Date(localDate)),
    formatDateTime: instant =>
      `${formatDate(getLocalDate(instant, timeZone))}, ${getLocalTime(instant, timeZone)}`,
  };
}
