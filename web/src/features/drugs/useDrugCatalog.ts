import { createDrugCatalog, EMPTY_DRUG_CATALOG, type DrugCatalog } from '@senda/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, queryKeys } from '../../shared/api';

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
