import type { Schemas } from '@senda/api-client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, queryKeys } from '../../shared/api';

export type Alert = Schemas['Alert'];

/** Becoming overdue sends no event, and a proxy may block the socket altogether. */
const COUNTS_REFETCH_INTERVAL_MS = 30_000;

export function useAlertCounts(): UseQueryResult<Schemas['AlertCounts']> {
  return useQuery({
    queryKey: queryKeys.worklist('alertCounts'),
    queryFn: ({ signal }) => api.get('/alerts/counts', { signal }),
    refetchInterval: COUNTS_REFETCH_INTERVAL_MS,
    refetchIntervalInBackground: true,
  });
}

export function useOpenPatientAlerts(patientId: string): UseQueryResult<Schemas['AlertPage']> {
  return useQuery({
    queryKey: queryKeys.patient(patientId, 'openAlerts'),
    queryFn: ({ signal }) =>
      api.get('/patients/{patientId}/alerts', {
        params: { patientId },
        query: { limit: 200 },
        signal,
      }),
  });
}
