import type { LocalizedText } from '../../common';
import type { TriageDrug } from '../evaluation';
import type {
  SymptomDrugRule,
  SymptomOption,
  SymptomProtocol,
  SymptomQuestion,
} from '../protocolSchemas';
import { createSymptomReport, type SymptomReportInput } from '../reports';
import type { SymptomAnswer, SymptomReport } from '../reportSchemas';

export function createText(text: string): LocalizedText {
  return { en: text, es: text };
}

export const CAPECITABINE: TriageDrug = {
  drugId: 'capecitabine',
  name: { en: 'Capecitabine', es: 'Capecitabina' },
  isAnticancer: true,
};

export function createDrugRule(overrides: Partial<SymptomDrugRule> = {}): SymptomDrugRule {
  return {
    drugIds: ['capecitabine'],
    matchesEveryAnticancerDrug: false,
    action: 'contact24h',
    isStopRule: true,
    ...overrides,
  };
}

export function createOption(id: string, overrides: Partial<SymptomOption> = {}): SymptomOption {
  return {
    id,
    label: createText(id),
    hint: createText(''),
    grade: 1,
    action: 'selfcare',
    redFlag: null,
    isEmergency: false,
    drugRules: [],
    nextQuestionId: null,
    ...overrides,
  };
}

/** Creates a question with the options `no` and `yes`. */
export function createQuestion(
  id: string,
  yesOverrides: Partial<SymptomOption> = {},
  noOverrides: Partial<SymptomOption> = {},
): SymptomQuestion {
  return {
    id,
    text: createText(id),
    hint: createText(''),
    options: [createOption('no', noOverrides), createOption('yes', yesOverrides)],
  };
}

export function createProtocol(...questions: SymptomQuestion[]): SymptomProtocol {
  return {
    title: createText('Rash'),
    icon: 'spots',
    sortOrder: 0,
    gradingSource: '',
    isNoteRequired: false,
    questions,
    advice: {
      selfcare: createText('Self-care advice'),
      contact24h: createText('Contact advice'),
      urgent: createText('Urgent advice'),
    },
    selfCareSteps: createText('Rest'),
    stopRuleText: createText('Call before your next dose'),
    concurrentSymptomAdvice: createText('Call now'),
  };
}

export function createAnswers(optionIdByQuestionId: Record<string, string>): SymptomAnswer[] {
  return Object.entries(optionIdByQuestionId).map(([questionId, optionId]) => ({
    questionId,
    optionId,
  }));
}

/** Creates a report whose only answer is `option`. */
export function createReport(
  option: Partial<SymptomOption> = {},
  overrides: Partial<SymptomReportInput> = {},
): SymptomReport {
  const report = createSymptomReport({
    protocol: createProtocol(createQuestion('first', option)),
    drugs: [CAPECITABINE],
    otherReports: [],
    createdAt: '2027-01-12T09:00:00.000Z',
    payload: {
      reportId: '00000000-0000-4000-8000-000000000001',
      category: 'rash',
      protocolVersion: 1,
      answers: createAnswers({ first: 'yes' }),
      note: '',
      attachmentIds: [],
      activeDrugIds: [],
      displayedAction: 'urgent',
    },
    ...overrides,
  });
  if (!report) {
    throw new Error('payload.answers is not a complete path through protocol');
  }
  return report;
}
