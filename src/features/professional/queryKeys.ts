import { useQueryClient, type QueryKey } from '@tanstack/react-query';

/** The first element of every key of professional mode. Its data is never persisted. */
export const TEAM_QUERY_KEY = ['team'];

/** For a list or count that spans patients. */
export function getWorklistKey(...parts: unknown[]): QueryKey {
  return [...TEAM_QUERY_KEY, 'worklist', ...parts];
}

export function getPatientKey(patientId: string, ...parts: unknown[]): QueryKey {
  return [...TEAM_QUERY_KEY, 'patient', patientId, ...parts];
}

/** Refetches one patient's queries and the worklists in which the patient may appear. */
export function useRefetchPatient(): (patientId: string) => Promise<void> {
  const queryClient = useQueryClient();
  return async patientId => {
    await Promise.all(
      [getWorklistKey(), getPatientKey(patientId)].map(async queryKey => {
        // Invalidation alone does not restart a first fetch, which may have read the earlier data.
        await queryClient.cancelQueries({ queryKey });
        await queryClient.invalidateQueries({ queryKey });
      }),
    );
  };
}
