import {
  createDrugCatalog,
  EMPTY_DRUG_CATALOG,
  getMedicationName,
  type DrugReference,
} from '@senda/domain';
import { useQuery } from '@tanstack/react-query';
import { useFormatter } from '../../shared/localisation';
import { useApi } from '../sync/hooks';
import { TEAM_QUERY_KEY } from './queryKeys';

/** Names a medication in the viewer's language, whichever language it was prescribed in. */
export function useDrugName(): (medication: DrugReference) => string {
  const api = useApi();
  const { language } = useFormatter();
  const { data: catalog = EMPTY_DRUG_CATALOG } = useQuery({
    queryKey: [...TEAM_QUERY_KEY, 'drugCatalog'],
    queryFn: async () => createDrugCatalog((await api.get('/published-content/drug')).items),
    staleTime: Infinity,
    structuralSharing: false,
  });
  return medication => getMedicationName(catalog, medication, language);
}
