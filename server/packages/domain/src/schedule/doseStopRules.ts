import {
  findDrug,
  findInteractions,
  getLocalizedMedicationName,
  type DrugCatalog,
  type Interaction,
} from '../drugs';
import { findActiveStopRules, type StopRule, type SymptomReport } from '../symptoms';
import { isMedicationCurrent, listInteractionSubjects, toInteractionSubject } from './medications';
import type { Medication } from './medicationSchemas';
import type { Task } from './taskSchemas';
import { DOSE_MISSED_AFTER_MS, getTaskStatus } from './taskStatus';

export interface InteractionSources {
  catalog: DrugCatalog;
  /** Includes the ended ones, because a contraindication outlasts the last dose. */
  medications: readonly Medication[];
  timeZone: string;
}

/** The records that can tell a patient to call before a dose. */
export interface StopRuleSources extends InteractionSources {
  /** The unclosed reports, and those closed since the evaluated doses were due. */
  reports: readonly SymptomReport[];
}

export function findRedInteraction(
  medication: Medication,
  { catalog, medications, timeZone }: InteractionSources,
  localDate: string,
): Interaction | null {
  const { interactions } = findInteractions(
    catalog,
    toInteractionSubject(medication, timeZone),
    listInteractionSubjects(medications, timeZone),
    localDate,
  );
  return interactions.find(({ level }) => level === 'red') ?? null;
}

/** Returns one rule for each drug that needs a call first, for a symptom or a red interaction. */
export function listDoseStopRules(sources: StopRuleSources, today: string): StopRule[] {
  const { catalog, medications, reports } = sources;
  const interactionRules = medications
    .filter(medication => isMedicationCurrent(medication, today))
    .flatMap(medication => {
      const drug = findDrug(catalog, medication);
      const drugName = getLocalizedMedicationName(catalog, medication);
      const interaction = findRedInteraction(medication, sources, today);
      return drug && interaction
        ? { drugId: drug.id, drugName, text: interaction.explanation }
        : [];
    });
  const rules = [...findActiveStopRules(reports), ...interactionRules];
  return [...new Map(rules.map(rule => [rule.drugId, rule])).values()];
}

/** True when the period includes any instant from `dose.dueAt` until the dose would be missed. */
function overlapsDoseWindow(dose: Task, startedAt: string, endedAt?: string | null): boolean {
  const dueAtMs = Date.parse(dose.dueAt);
  return (
    Date.parse(startedAt) <= dueAtMs + DOSE_MISSED_AFTER_MS &&
    (!endedAt || Date.parse(endedAt) > dueAtMs)
  );
}

function wasUnderStopRule(dose: Task, sources: StopRuleSources): boolean {
  const medication = sources.medications.find(({ id }) => id === dose.refId);
  if (!medication) {
    return false;
  }
  const drugId = medication.drugId ?? findDrug(sources.catalog, medication)?.id;
  const reports = sources.reports.filter(({ createdAt, closedAt }) =>
    overlapsDoseWindow(dose, createdAt, closedAt),
  );
  // A drug that was retracted later still warned the patient at the time.
  const medications = sources.medications
    .filter(({ createdAt, retractedAt }) => overlapsDoseWindow(dose, createdAt, retractedAt))
    .map(other => ({ ...other, retractedAt: null }));
  return (
    reports.some(report => report.stopRules.some(rule => rule.drugId === drugId)) ||
    findRedInteraction(medication, { ...sources, medications }, dose.localDate) !== null
  );
}

/** Returns a dose that was missed or skipped under a stop rule as `withheld`; any other task as it is. */
export function applyStopRules(task: Task, sources: StopRuleSources, now: Date): Task {
  const status = getTaskStatus(task, now);
  const isOmittedDose = task.kind === 'dose' && (status === 'missed' || status === 'skipped');
  return isOmittedDose && wasUnderStopRule(task, sources)
    ? { ...task, status: 'withheld', remindAt: null }
    : task;
}
