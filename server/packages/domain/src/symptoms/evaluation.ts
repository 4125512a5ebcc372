import type { LocalizedText } from '../common';
import { getMinimumAction, getMostUrgentAction } from './actions';
import type { SymptomDrugRule, SymptomProtocol } from './protocolSchemas';
import { traceQuestionPath, type QuestionPathStep } from './questionPath';
import type {
  EvaluatedSymptomAnswer,
  StopRule,
  SymptomAnswer,
  SymptomReport,
} from './reportSchemas';

/** A drug that the patient takes, as drug rules match it and stop rules name it. */
export interface TriageDrug {
  drugId: string;
  name: LocalizedText;
  isAnticancer: boolean;
}

export type SymptomEvaluation = Pick<
  SymptomReport,
  'answers' | 'grade' | 'action' | 'advice' | 'selfCareSteps' | 'stopRules'
>;

function listMatchingDrugs(rule: SymptomDrugRule, drugs: readonly TriageDrug[]): TriageDrug[] {
  return drugs.filter(
    drug =>
      rule.drugIds.includes(drug.drugId) || (rule.matchesEveryAnticancerDrug && drug.isAnticancer),
  );
}

function evaluateStep(
  { question, option }: QuestionPathStep,
  drugs: readonly TriageDrug[],
): EvaluatedSymptomAnswer {
  const drugActions = option.drugRules
    .filter(rule => listMatchingDrugs(rule, drugs).length > 0)
    .map(rule => rule.action);
  const isRedFlag = option.redFlag !== null;
  const redFlagOptions = question.options.filter(({ redFlag }) => redFlag !== null);
  return {
    questionId: question.id,
    optionId: option.id,
    question: question.text,
    label: option.label,
    hint: option.hint,
    grade: option.grade,
    action: getMostUrgentAction([getMinimumAction(option), option.action, ...drugActions]),
    isRedFlag,
    isEmergency: isRedFlag && option.isEmergency,
    deniedRedFlags: isRedFlag ? [] : redFlagOptions.map(({ label }) => label),
  };
}

function collectStopRules(
  protocol: SymptomProtocol,
  steps: readonly QuestionPathStep[],
  drugs: readonly TriageDrug[],
): StopRule[] {
  const stoppedDrugs = steps
    .flatMap(step => step.option.drugRules)
    .filter(rule => rule.isStopRule)
    .flatMap(rule => listMatchingDrugs(rule, drugs));
  const nameByDrugId = new Map(stoppedDrugs.map(drug => [drug.drugId, drug.name]));
  return [...nameByDrugId].map(([drugId, drugName]) => ({
    drugId,
    drugName,
    text: protocol.stopRuleText,
  }));
}

/**
 * Returns the highest grade and the most urgent action among `answers`.
 * Returns null unless `answers` is exactly one complete path through `protocol`.
 */
export function evaluateSymptomAnswers(
  protocol: SymptomProtocol,
  answers: readonly SymptomAnswer[],
  drugs: readonly TriageDrug[],
): SymptomEvaluation | null {
  const { steps, nextQuestion } = traceQuestionPath(protocol, answers);
  if (nextQuestion !== null || steps.length === 0 || steps.length !== answers.length) {
    return null;
  }
  const evaluatedAnswers = steps.map(step => evaluateStep(step, drugs));
  const action = getMostUrgentAction(evaluatedAnswers.map(answer => answer.action));
  return {
    answers: evaluatedAnswers,
    grade: Math.max(...evaluatedAnswers.map(answer => answer.grade)),
    action,
    advice: protocol.advice[action],
    selfCareSteps: action === 'urgent' ? null : protocol.selfCareSteps,
    stopRules: collectStopRules(protocol, steps, drugs),
  };
}

export function findRedFlagAnswer(
  evaluation: Pick<SymptomEvaluation, 'answers'>,
): EvaluatedSymptomAnswer | null {
  return evaluation.answers.find(answer => answer.isRedFlag) ?? null;
}

export function requiresEmergencyServices(evaluation: Pick<SymptomEvaluation, 'answers'>): boolean {
  return evaluation.answers.some(answer => answer.isEmergency);
}
