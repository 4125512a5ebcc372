import {
  createEmptyText,
  createLocalizedText,
  type SymptomDrugRule,
  type SymptomOption,
  type SymptomProtocol,
  type SymptomQuestion,
} from '@senda/domain';

/** After the starter symptoms, and before "Something else". */
const NEW_PROTOCOL_SORT_ORDER = 155;

/** Random, so that a new question never inherits the links to a removed one. */
function createItemId(): string {
  return crypto.randomUUID().slice(0, 8);
}

export function createEmptyOption(): SymptomOption {
  return {
    id: createItemId(),
    label: createEmptyText(),
    hint: createEmptyText(),
    grade: 1,
    action: 'selfcare',
    redFlag: null,
    isEmergency: false,
    drugRules: [],
    nextQuestionId: null,
  };
}

export function createEmptyQuestion(): SymptomQuestion {
  return {
    id: createItemId(),
    text: createEmptyText(),
    hint: createEmptyText(),
    options: [createEmptyOption(), createEmptyOption()],
  };
}

export function createEmptyDrugRule(option: SymptomOption): SymptomDrugRule {
  return {
    drugIds: [],
    matchesEveryAnticancerDrug: false,
    action: option.action === 'urgent' ? 'urgent' : 'contact24h',
    isStopRule: false,
  };
}

export function createEmptyProtocol(name: string): SymptomProtocol {
  return {
    title: createLocalizedText(() => name),
    icon: 'clipboard',
    sortOrder: NEW_PROTOCOL_SORT_ORDER,
    gradingSource: '',
    isNoteRequired: false,
    questions: [createEmptyQuestion()],
    advice: {
      selfcare: createEmptyText(),
      contact24h: createEmptyText(),
      urgent: createEmptyText(),
    },
    selfCareSteps: createEmptyText(),
    stopRuleText: createEmptyText(),
    concurrentSymptomAdvice: createEmptyText(),
  };
}
