import type { ResponseOf, Schemas } from '@senda/api-client';
import type { AlertClosure } from '@senda/domain';
import {
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { QueryResult } from '../../shared/ui';
import { useApi } from '../sync/hooks';
import { getPatientKey, getWorklistKey, useRefetchPatient } from './queryKeys';
import { useWorklist } from './useWorklist';

export type Alert = Schemas['Alert'];

export const ASSIGNEE_FILTERS = ['any', 'me', 'none'] as const;
export type AssigneeFilter = (typeof ASSIGNEE_FILTERS)[number];

const MAX_PATIENT_ALERT_COUNT = 100;

export function useOpenAlerts(assignee: AssigneeFilter): UseInfiniteQueryResult<Alert[]> {
  const api = useApi();
  return useWorklist(['alerts', assignee], (page, signal) =>
    api.get('/alerts', { query: { ...page, assignee }, signal }),
  );
}

export function useAlertCounts(): Schemas['AlertCounts'] | undefined {
  const api = useApi();
  return useQuery({
    queryKey: getWorklistKey('alertCounts'),
    queryFn: () => api.get('/alerts/counts'),
  }).data;
}

export function usePatientAlerts(patientId: string): UseQueryResult<Alert[]> {
  const api = useApi();
  return useQuery({
    queryKey: getPatientKey(patientId, 'alerts'),
    queryFn: async () =>
      (
        await api.get('/patients/{patientId}/alerts', {
          params: { patientId },
          query: { limit: MAX_PATIENT_ALERT_COUNT },
        })
      ).items,
  });
}

/** The data is null for a closed alert. Only a current list shows that: a cached one may predate it. */
export function useOpenAlert(patientId: string, alertId: string): QueryResult<Alert | null> {
  const { data: alerts, error, isFetching, refetch } = usePatientAlerts(patientId);
  const alert = alerts?.find(({ id }) => id === alertId);
  const isListCurrent = alerts !== undefined && !isFetching && !error;
  return { data: alert ?? (isListCurrent ? null : undefined), error, refetch };
}

export function usePatientCareTeam(
  patientId: string,
): UseQueryResult<ResponseOf<'get', '/patients/{patientId}/care-team'>> {
  const api = useApi();
  return useQuery({
    queryKey: getPatientKey(patientId, 'careTeam'),
    queryFn: () => api.get('/patients/{patientId}/care-team', { params: { patientId } }),
  });
}

export function useAssignAlert({
  id: alertId,
  patient: { id: patientId },
}: Alert): UseMutationResult<Alert, Error, string | null> {
  const api = useApi();
  const refetchPatient = useRefetchPatient();
  return useMutation({
    mutationFn: assigneeId =>
      api.put('/patients/{patientId}/alerts/{alertId}/assignee', {
        params: { patientId, alertId },
        body: { assigneeId },
      }),
    onSettled: () => refetchPatient(patientId),
  });
}

export function useCloseAlert(
  { id: alertId, patient: { id: patientId } }: Alert,
  onSuccess: () => void,
): UseMutationResult<Alert, Error, AlertClosure> {
  const api = useApi();
  const refetchPatient = useRefetchPatient();
  return useMutation({
    mutationFn: body =>
      api.post('/patients/{patientId}/alerts/{alertId}/close', {
        params: { patientId, alertId },
        body,
      }),
    onSuccess,
    onSettled: () => refetchPatient(patientId),
  });
}
