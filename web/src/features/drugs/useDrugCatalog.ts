import {
  createDrugCatalog,
  EMPTY_DRUG_CATALOG,
  getMedicationName,
  type DrugCatalog,
  type DrugReference,
} from '@senda/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, queryKeys } from '../../shared/api';
import { useFormat } from '../../shared/format';

export function useDrugCatalogQuery(): UseQueryResult<DrugCatalog> {
  return useQuery({
    queryKey: queryKeys.content('drugCatalog'),
    queryFn: async ({ signal }) =>
      createDrugCatalog((await api.get('/published-content/drug', { signal })).items),
    // `content:changed` refetches it; every picture that mounts would otherwise do so too.
    staleTime: Infinity,
    structuralSharing: false,
  });
}

/** Empty while it loads, so it suits names and pictures but not an interaction check. */
export function useDrugCatalog(): DrugCatalog {
  return useDrugCatalogQuery().data ?? EMPTY_DRUG_CATALOG;
}

/** Names a medication in the viewer's language, whichever language it was prescribed in. */
export function useDrugName(): (medication: DrugReference) => string {
  const catalog = useDrugCatalog();
  const { language } = useFormat();
  return medication => getMedicationName(catalog, medication, language);
}
