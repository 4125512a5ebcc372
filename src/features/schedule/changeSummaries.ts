import {
  formatDoseTimes,
  formatRegimen,
  type Medication,
  type MedicationChange,
} from '@senda/domain';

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
    summaries.set(change.medicationId, {
      type: change.after.status === 'held' ? 'held' : change.type,
      before: earlier?.before ?? change.before,
      after: change.after,
      changes: [...(earlier?.changes ?? []), change],
    });
  }
  return [...summaries.values()];
}

/** Compares the texts that the patient reads; any one language gives the same result. */
export function hasDosingChanged(before: Medication, after: Medication): boolean {
  return (
    before.strength !== after.strength ||
    formatDoseTimes(before, 'en') !== formatDoseTimes(after, 'en') ||
    formatRegimen(before.regimen, 'en') !== formatRegimen(after.regimen, 'en')
  );
}
