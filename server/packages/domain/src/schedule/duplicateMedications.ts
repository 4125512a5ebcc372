import { getMedicationPhase, isMedicationCurrent } from './medications';
import type { Medication } from './medicationSchemas';
import type { Task } from './taskSchemas';

/**
 * Returns the ids whose intakes count as `medication`'s: its own, those of ended entries of the same
 * drug, and those of a duplicate by the other author. Two current prescriptions of one drug are
 * separate, since a prescriber may combine strengths that way.
 */
export function listIntakeSourceIds(
  medication: Medication,
  medications: readonly Medication[],
  localDate: string,
): string[] {
  const duplicates = medications.filter(
    other =>
      other.id !== medication.id &&
      other.drugId !== null &&
      other.drugId === medication.drugId &&
      (other.origin !== medication.origin || !isMedicationCurrent(other, localDate)),
  );
  return [medication, ...duplicates].map(({ id }) => id);
}

/** True for the patient's own entry of a drug whose current prescriptions are all on hold. */
export function isDuplicateOfHeldDrug(
  { origin, drugId }: Medication,
  medications: readonly Medication[],
  localDate: string,
): boolean {
  if (origin !== 'patient' || drugId === null) {
    return false;
  }
  const phases = medications
    .filter(other => other.origin === 'prescribed' && other.drugId === drugId)
    .map(other => getMedicationPhase(other, localDate));
  return phases.includes('held') && !phases.includes('active');
}

/** Removes the doses that a hold does not cancel because the patient added the drug a second time. */
export function omitHeldDuplicateDoses(
  tasks: readonly Task[],
  medications: readonly Medication[],
): Task[] {
  return tasks.filter(task => {
    const medication = medications.find(({ id }) => id === task.refId);
    return !medication || !isDuplicateOfHeldDrug(medication, medications, task.localDate);
  });
}
