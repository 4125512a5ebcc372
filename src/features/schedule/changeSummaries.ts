import type { Medication, MedicationChange } from '@senda/domain';

/** The net effect of one medication's unacknowledged changes. */
export interface ChangeSummary {
  type: MedicationChange['type'];
  before: Medication;
  after: Medication;
  changes: MedicationChange[];
}

/**
 * Merges each medication's changes, oldest first, so that the patient never reads "do not take"
 * beside "take again". A change during a hold still reads as a hold.
 */
export function summarizeChanges(changes: MedicationChange[]): ChangeSummary[] {
  const summaries = new Map<string, ChangeSummary>();
  for (const change of changes) {
    const earlier = summaries.get(change.medicationId);
    const { status } = change.after;
    summaries.set(change.medicationId, {
      type: status === 'active' ? change.type : status,
      before: earlier?.before ?? change.before,
      after: change.after,
      changes: [...(earlier?.changes ?? []), change],
    });
  }
  return [...summaries.values()];
}
