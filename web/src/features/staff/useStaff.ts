import type { ResponseOf } from '@senda/api-client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../shared/api';

/** For administrators. No event reports an accepted invitation, so each mount fetches again. */
export function useStaff(): UseQueryResult<ResponseOf<'get', '/staff'>> {
  return useQuery({ queryKey: ['staff'], queryFn: () => api.get('/staff'), staleTime: 0 });
}
