export const STATUS_ACTIONS = ['hold', 'resume', 'stop', 'retract'] as const;
export type StatusAction = (typeof STATUS_ACTIONS)[number];
export type TreatmentAction = StatusAction | 'prescribe' | 'change' | 'changeAndResume' | 'assign';

/** The Treatment tab opens the dialog that its URL names, so other pages can link to one. */
export function getTreatmentActionUrl(
  patientId: string,
  action: TreatmentAction,
  medicationId?: string,
): string {
  const search = new URLSearchParams({ action, ...(medicationId && { medicationId }) });
  return `/patients/${patientId}/treatment?${search.toString()}`;
}
