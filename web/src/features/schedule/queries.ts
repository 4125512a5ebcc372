import type { QueryOf, Schemas } from '@senda/api-client';
import type { Assignment, MedicationChange, Task } from '@senda/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, queryKeys } from '../../shared/api';

export type MedicationWithAdherence = Schemas['MedicationWithAdherence'];

const MAX_LISTED_CHANGES = 200;

export function useMedications(patientId: string): UseQueryResult<MedicationWithAdherence[]> {
  return useQuery({
    queryKey: queryKeys.patient(patientId, 'medications'),
    queryFn: async ({ signal }) =>
      (await api.get('/patients/{patientId}/medications', { params: { patientId }, signal })).items,
  });
}

/** Newest first. */
export function useMedicationChanges(patientId: string): UseQueryResult<MedicationChange[]> {
  return useQuery({
    queryKey: queryKeys.patient(patientId, 'medicationChanges'),
    queryFn: async ({ signal }) => {
      const request = { params: { patientId }, query: { limit: MAX_LISTED_CHANGES }, signal };
      return (await api.get('/patients/{patientId}/medication-changes', request)).items;
    },
  });
}

export function useTasks(
  patientId: string,
  query: QueryOf<'get', '/patients/{patientId}/tasks'>,
): UseQueryResult<Task[]> {
  return useQuery({
    queryKey: queryKeys.patient(patientId, 'tasks', query),
    queryFn: async ({ signal }) =>
      (await api.get('/patients/{patientId}/tasks', { params: { patientId }, query, signal }))
        .items,
  });
}

export function useAppointments(patientId: string, fromDate: string): UseQueryResult<Task[]> {
  return useQuery({
    queryKey: queryKeys.patient(patientId, 'appointments', fromDate),
    queryFn: async ({ signal }) => {
      const request = { params: { patientId }, query: { fromDate }, signal };
      const { items } = await api.get('/patients/{patientId}/appointments', request);
      return items.filter(task => task.status !== 'cancelled');
    },
  });
}

export function useAssignments(patientId: string): UseQueryResult<Assignment[]> {
  return useQuery({
    queryKey: queryKeys.patient(patientId, 'assignments'),
    queryFn: async ({ signal }) =>
      (await api.get('/patients/{patientId}/assignments', { params: { patientId }, signal })).items,
  });
}
