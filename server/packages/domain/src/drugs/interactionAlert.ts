import type { AlertRequest } from '../alerts/schemas';
import { createLocalizedText, type LocalizedText } from '../common';
import type { Interaction, InteractionCheck, NamedMedication } from './interactions';

export type InteractionAlert = Required<Pick<AlertRequest, 'level' | 'cause' | 'title' | 'detail'>>;

const INTERACTION_CAUSE_PREFIX = 'medication:interaction:';

const NOT_CHECKED_DETAIL = {
  en: 'The drug table has no entry for this name. Review its interactions.',
  es: 'La tabla de fármacos no tiene ficha con este nombre. Revisa sus interacciones.',
};

function joinNames(medications: NamedMedication[]): LocalizedText {
  return createLocalizedText(language => medications.map(({ name }) => name[language]).join(', '));
}

/** The explanation of a red interaction addresses the patient, so the team reads it as a quote. */
function describeInteraction({ level, explanation }: Interaction): LocalizedText {
  return level === 'red'
    ? { en: `The patient is told: “${explanation.en}”`, es: `El paciente lee: «${explanation.es}»` }
    : explanation;
}

function listFindings(check: InteractionCheck): LocalizedText[] {
  const findings = check.interactions.map(describeInteraction);
  if (check.duplicates.length > 0) {
    const names = joinNames(check.duplicates);
    findings.push({
      en: `It has the same active ingredient as ${names.en}: the dose may be doubled.`,
      es: `Tiene el mismo principio activo que ${names.es}: la dosis puede duplicarse.`,
    });
  }
  return check.isChecked ? findings : [...findings, NOT_CHECKED_DETAIL];
}

function summarizeCheck(check: InteractionCheck): { cause: string; summary: LocalizedText } {
  // The cause names the drug, so that a second interacting drug does not join the first one's alert.
  const causeSuffix = check.name.en.toLowerCase();
  if (check.interactions.length > 0) {
    const names = joinNames(check.interactions);
    return {
      cause: `${INTERACTION_CAUSE_PREFIX}${causeSuffix}`,
      summary: { en: `interaction with ${names.en}`, es: `interacción con ${names.es}` },
    };
  }
  if (check.duplicates.length > 0) {
    return {
      cause: `medication:duplicate:${causeSuffix}`,
      summary: { en: 'duplicate ingredient', es: 'principio activo duplicado' },
    };
  }
  return {
    cause: 'medication:not_checked',
    summary: { en: 'interactions not checked', es: 'interacciones sin comprobar' },
  };
}

/** Returns the alert for a drug that the patient added, or null when the check found nothing. */
export function getInteractionAlert(check: InteractionCheck): InteractionAlert | null {
  const findings = listFindings(check);
  if (findings.length === 0) {
    return null;
  }
  const { cause, summary } = summarizeCheck(check);
  return {
    level: check.interactions.some(({ level }) => level === 'red') ? 'red' : 'amber',
    cause,
    title: {
      en: `Added ${check.name.en}: ${summary.en}`,
      es: `Ha añadido ${check.name.es}: ${summary.es}`,
    },
    detail: createLocalizedText(language => findings.map(finding => finding[language]).join(' ')),
  };
}

/** Closing such an alert does not end the patient's warning, as closing a symptom's alert does. */
export function isUnretractedRedInteractionAlert(
  alert: Pick<AlertRequest, 'level' | 'cause'> & { occurrences: { retractedAt: string | null }[] },
): boolean {
  return (
    alert.level === 'red' &&
    alert.cause.startsWith(INTERACTION_CAUSE_PREFIX) &&
    alert.occurrences.some(({ retractedAt }) => retractedAt === null)
  );
}
