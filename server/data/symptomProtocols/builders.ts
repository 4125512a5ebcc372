import {
  createEmptyText,
  createLocalizedText,
  getMinimumAction,
  type LocalizedText,
  type SymptomAction,
  type SymptomDrugRule,
  type SymptomOption,
  type SymptomProtocol,
  type SymptomQuestion,
} from '@senda/domain';

/** Omitted fields default to grade 1, the minimum action, and the next question in the list. */
export type OptionDefinition = Pick<SymptomOption, 'id' | 'label'> & Partial<SymptomOption>;

export interface QuestionDefinition {
  id: string;
  text: LocalizedText;
  hint?: LocalizedText;
  /** From mildest to worst; only a list of red flags puts its mild answer last. */
  options: OptionDefinition[];
}

interface ProtocolDefinition extends Pick<SymptomProtocol, 'title' | 'icon' | 'gradingSource'> {
  isNoteRequired?: boolean;
  questions: QuestionDefinition[];
  advice: SymptomProtocol['advice'];
  selfCareSteps: LocalizedText[];
}

export type StarterProtocol = Omit<SymptomProtocol, 'sortOrder'>;

const STOP_RULE_TEXT = {
  en: 'Call your team before your next dose. Do not take it until they tell you to.',
  es: 'Llama a tu equipo antes de la próxima toma. No la tomes hasta que te lo indiquen.',
};

const CONCURRENT_SYMPTOM_ADVICE = {
  en: 'Two symptoms like these within 24 hours need to be checked without delay. Call the oncology line now.',
  es: 'Dos síntomas como estos en 24 horas deben valorarse cuanto antes. Llama ahora al teléfono de oncología.',
};

export function createStopRule(action: SymptomAction, drugIds: string[]): SymptomDrugRule {
  return { drugIds, matchesEveryAnticancerDrug: false, action, isStopRule: true };
}

export function createAnticancerStopRule(action: SymptomAction): SymptomDrugRule {
  return { ...createStopRule(action, []), matchesEveryAnticancerDrug: true };
}

export function createEscalationRule(action: SymptomAction, drugIds: string[]): SymptomDrugRule {
  return { ...createStopRule(action, drugIds), isStopRule: false };
}

function createOption(definition: OptionDefinition, nextQuestionId: string | null): SymptomOption {
  const { grade = 1, redFlag = null } = definition;
  const action = definition.action ?? getMinimumAction({ grade, redFlag });
  return {
    hint: createEmptyText(),
    grade,
    action,
    redFlag,
    isEmergency: false,
    // A reminder must not invite a dose while the patient is being told to telephone now.
    drugRules: action === 'urgent' ? [createAnticancerStopRule('urgent')] : [],
    nextQuestionId: redFlag ? null : nextQuestionId,
    ...definition,
  };
}

function createQuestion(
  definition: QuestionDefinition,
  nextQuestionId: string | null,
): SymptomQuestion {
  return {
    hint: createEmptyText(),
    ...definition,
    options: definition.options.map(option => createOption(option, nextQuestionId)),
  };
}

export function createProtocol(definition: ProtocolDefinition): StarterProtocol {
  const { questions, selfCareSteps } = definition;
  return {
    isNoteRequired: false,
    ...definition,
    questions: questions.map((question, index) =>
      createQuestion(question, questions[index + 1]?.id ?? null),
    ),
    selfCareSteps: createLocalizedText(language =>
      selfCareSteps.map(step => step[language]).join('\n'),
    ),
    stopRuleText: STOP_RULE_TEXT,
    concurrentSymptomAdvice: CONCURRENT_SYMPTOM_ADVICE,
  };
}
