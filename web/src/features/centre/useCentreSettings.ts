import type { Schemas } from '@senda/api-client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, queryKeys } from '../../shared/api';

export type CentreSettings = Schemas['CentreSettings'];

export function useCentreSettings(): UseQueryResult<CentreSettings> {
  return useQuery({
    queryKey: queryKeys.content('centreSettings'),
    queryFn: () => api.get('/centre/settings'),
  });
}
