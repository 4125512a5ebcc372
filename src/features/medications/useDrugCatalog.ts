import { EMPTY_DRUG_CATALOG, type DrugCatalog } from '@senda/domain';
import { useRecordQuery } from '../sync/hooks';
import { queryDrugCatalog } from './queryDrugCatalog';

/** Empty while it loads, so it suits names and pictures but not an interaction check. */
export function useDrugCatalog(): DrugCatalog {
  return useRecordQuery(['drugCatalog'], queryDrugCatalog).data ?? EMPTY_DRUG_CATALOG;
}
