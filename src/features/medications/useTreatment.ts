import type { UseQueryResult } from '@tanstack/react-query';
import { useToday } from '../../shared/services';
import { usePatient, useRecordQuery } from '../sync/hooks';
import { queryDrugCatalog } from './queryDrugCatalog';
import { buildTreatment, type Treatment } from './treatment';

export function useTreatment(): UseQueryResult<Treatment> {
  const { timeZone } = usePatient();
  const today = useToday(timeZone);
  return useRecordQuery(
    ['treatment', today, timeZone],
    async store =>
      buildTreatment(await queryDrugCatalog(store), await store.listRecords('medication'), {
        today,
        timeZone,
      }),
    // A loading state at midnight would unmount an open Drug Form and lose its input.
    { keepPreviousData: true },
  );
}
