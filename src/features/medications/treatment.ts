import {
  findDrug,
  findInteractions,
  getMedicationPhase,
  isMedicationCurrent,
  listInteractionSubjects,
  toInteractionSubject,
  type Drug,
  type DrugCatalog,
  type InteractionCheck,
  type InteractionSubject,
  type Medication,
  type MedicationPhase,
} from '@senda/domain';

export interface TreatmentEntry {
  medication: Medication;
  drug: Drug | null;
  phase: MedicationPhase;
  isCurrent: boolean;
  check: InteractionCheck;
}

export interface Treatment {
  catalog: DrugCatalog;
  entries: TreatmentEntry[];
  /** Checks a drug, saved or not, against the patient's others. */
  checkInteractions: (subject: InteractionSubject) => InteractionCheck;
}

/** A drug stopped today leaves the list at once, and so do its warnings, except the red ones. */
function omitEndedMedications(check: InteractionCheck, currentIds: string[]): InteractionCheck {
  const isCurrent = ({ medicationId }: { medicationId: string }): boolean =>
    currentIds.includes(medicationId);
  return {
    ...check,
    interactions: check.interactions.filter(item => item.level === 'red' || isCurrent(item)),
    duplicates: check.duplicates.filter(isCurrent),
    uncheckedMedications: check.uncheckedMedications.filter(isCurrent),
  };
}

export function buildTreatment(
  catalog: DrugCatalog,
  medications: Medication[],
  { today, timeZone }: { today: string; timeZone: string },
): Treatment {
  const subjects = listInteractionSubjects(medications, timeZone);
  const currentIds = medications
    .filter(medication => isMedicationCurrent(medication, today))
    .map(({ id }) => id);
  const checkInteractions = (subject: InteractionSubject): InteractionCheck =>
    findInteractions(catalog, subject, subjects, today);

  const entries = medications.map(medication => {
    const isCurrent = currentIds.includes(medication.id);
    const subject = toInteractionSubject(medication, timeZone);
    const check = findInteractions(catalog, subject, medication.retractedAt ? [] : subjects, today);
    return {
      medication,
      drug: findDrug(catalog, medication),
      phase: getMedicationPhase(medication, today),
      isCurrent,
      check: omitEndedMedications(check, isCurrent ? currentIds : []),
    };
  });
  return { catalog, entries, checkInteractions };
}

export function hasRedInteraction(check: InteractionCheck): boolean {
  return check.interactions.some(({ level }) => level === 'red');
}
