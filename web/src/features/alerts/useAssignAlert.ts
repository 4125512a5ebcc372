import type { UseMutationResult } from '@tanstack/react-query';
import { api, useApiMutation } from '../../shared/api';
import type { Alert } from './queries';

/** The mutation takes a professional's id, or null to unassign. */
export function useAssignAlert(alert: Alert): UseMutationResult<Alert, Error, string | null> {
  return useApiMutation({
    mutationFn: (assigneeId: string | null) =>
      api.put('/patients/{patientId}/alerts/{alertId}/assignee', {
        params: { patientId: alert.patient.id, alertId: alert.id },
        body: { assigneeId },
      }),
  });
}
