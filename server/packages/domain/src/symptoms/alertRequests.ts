import type { AlertRequest } from '../alerts';
import { createLocalizedText, type Language, type LocalizedText } from '../common';
import { isMilderAction } from './actions';
import { findRedFlagAnswer, requiresEmergencyServices } from './evaluation';
import type { SymptomReport } from './reportSchemas';

const TEXTS = {
  en: {
    grade: 'grade',
    stopRule: 'Stop rule',
    concurrentSymptoms: 'Two symptoms in 24 h',
    advisedToCall: 'The patient was told to call now',
    advisedEmergencyServices: 'The patient was told to call emergency services',
    milderResultDisplayed: 'The phone gave milder advice: call the patient',
  },
  es: {
    grade: 'grado',
    stopRule: 'Regla de interrupción',
    concurrentSymptoms: 'Dos síntomas en 24 h',
    advisedToCall: 'Se le indicó que llamara de inmediato',
    advisedEmergencyServices: 'Se le indicó que llamara a emergencias',
    milderResultDisplayed: 'El móvil dio un consejo más leve: llama al paciente',
  },
} satisfies Record<Language, Record<string, string>>;

/** Returns "Skin rash, grade 3", or the red flag in place of a grade that was never established. */
export function getSymptomReportSummary(
  report: Pick<SymptomReport, 'title' | 'grade' | 'answers'>,
): LocalizedText {
  const redFlagAnswer = findRedFlagAnswer(report);
  return createLocalizedText(language =>
    redFlagAnswer
      ? `${report.title[language]}: ${redFlagAnswer.label[language]}`
      : `${report.title[language]}, ${TEXTS[language].grade} ${report.grade}`,
  );
}

function describeReport(report: SymptomReport, language: Language): string {
  const texts = TEXTS[language];
  const parts = report.answers
    .filter(answer => !answer.isRedFlag && answer.action === report.action)
    .map(answer => answer.label[language]);
  if (report.stopRules.length > 0) {
    const drugNames = report.stopRules.map(rule => rule.drugName[language]);
    parts.push(`${texts.stopRule}: ${drugNames.join(', ')}`);
  }
  if (isMilderAction(report.displayedAction, report.action)) {
    parts.push(texts.milderResultDisplayed);
  } else if (report.action === 'urgent') {
    parts.push(
      requiresEmergencyServices(report) ? texts.advisedEmergencyServices : texts.advisedToCall,
    );
  }
  return parts.join(' · ');
}

/** A stop rule outranks every grade, so the first report that stops a drug always notifies. */
function getSeverity(report: SymptomReport): number {
  const stopRuleWeight = 10;
  return report.grade + (report.stopRules.length > 0 ? stopRuleWeight : 0);
}

export function listSymptomAlertRequests(report: SymptomReport): AlertRequest[] {
  if (report.action === 'selfcare') {
    return [];
  }
  const source = { sourceType: 'symptom', sourceId: report.id } as const;
  const requests: AlertRequest[] = [
    {
      ...source,
      level: report.action === 'urgent' ? 'red' : 'amber',
      cause: `symptom:${report.category}`,
      severity: getSeverity(report),
      title: getSymptomReportSummary(report),
      detail: createLocalizedText(language => describeReport(report, language)),
    },
  ];
  const { concurrentSymptom } = report;
  if (concurrentSymptom) {
    requests.push({
      ...source,
      level: 'red',
      cause: 'concurrent_symptoms',
      title: createLocalizedText(language => TEXTS[language].concurrentSymptoms),
      detail: createLocalizedText(
        language => `${concurrentSymptom.title[language]} · ${report.title[language]}`,
      ),
    });
  }
  return requests;
}
