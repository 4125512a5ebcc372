import {
  getConcurrentSymptomRange,
  getLocalDate,
  listActiveDrugIds,
  listTriageDrugs,
  type SymptomReportInput,
} from '@senda/domain';
import type { RecordStore } from '../sync/recordStore';

/** What a report's result depends on besides its answers. */
export type TriageContext = Pick<SymptomReportInput, 'drugs' | 'otherReports'>;

interface TriageContextOptions {
  createdAt: string;
  timeZone: string;
  additionalDrugIds?: string[];
}

export async function queryTriageContext(
  store: RecordStore,
  { createdAt, timeZone, additionalDrugIds = [] }: TriageContextOptions,
): Promise<TriageContext> {
  const medications = await store.listRecords('medication');
  const drugIds = listActiveDrugIds(medications, getLocalDate(createdAt, timeZone));
  const { from } = getConcurrentSymptomRange(createdAt);
  return {
    drugs: listTriageDrugs(await store.listContent('drug'), [...drugIds, ...additionalDrugIds]),
    otherReports: await store.listRecords('symptomReport', { from }),
  };
}
