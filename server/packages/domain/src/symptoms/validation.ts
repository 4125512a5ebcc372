import { createIssueIf, checkRequiredText, checkOptionalText } from '../sync/contentIssues';
import type { ContentIssue } from '../sync/definitions';
import { getMinimumAction, isMilderAction, SYMPTOM_ACTIONS } from './actions';
import type { SymptomOption, SymptomProtocol, SymptomQuestion } from './protocolSchemas';
import { listNextQuestions } from './questionPath';
import {
  checkRequiredQuestion,
  listRequiredQuestions,
  type RequiredQuestionIssue,
} from './requiredQuestions';

export type SymptomProtocolIssueCode =
  | 'missing_translation'
  | 'no_questions'
  | 'too_few_options'
  | 'duplicate_id'
  | 'dead_end'
  | 'question_loop'
  | 'unreachable_question'
  | 'action_below_minimum'
  | 'red_flag_not_first'
  | 'drug_rule_without_drugs'
  | 'drug_rule_lowers_action'
  | 'stop_rule_without_alert'
  | 'fever_not_urgent'
  | RequiredQuestionIssue['code'];

export interface SymptomProtocolIssue extends ContentIssue {
  code: SymptomProtocolIssueCode;
}

const FEVER_TEMPERATURE = /\b(3[89]|4[0-3])([.,]\d+)?\s*(°|º|degrees|grados)/i;
const BELOW_FEVER =
  /(under|below|less than|menos de|debajo de|inferior a|<)\s*38([.,]0+)?(?![.,]?\d)/gi;

/** Covers the centre's own questions and protocols, which have no starter version to compare with. */
function mentionsFeverTemperature({ label, hint }: SymptomOption): boolean {
  return [...Object.values(label), ...Object.values(hint)].some(text =>
    FEVER_TEMPERATURE.test(text.replace(BELOW_FEVER, '')),
  );
}

function hasDuplicateId(items: readonly { id: string }[], index: number): boolean {
  return items.findIndex(item => item.id === items[index]?.id) !== index;
}

function hasRedFlag(question: SymptomQuestion): boolean {
  return question.options.some(option => option.redFlag !== null);
}

function collectDescendants(
  protocol: SymptomProtocol,
  question: SymptomQuestion,
): Set<SymptomQuestion> {
  const descendants = new Set(listNextQuestions(protocol, question));
  // Iterating a Set also visits the elements that are added meanwhile.
  for (const descendant of descendants) {
    listNextQuestions(protocol, descendant).forEach(next => descendants.add(next));
  }
  return descendants;
}

function checkOption(
  protocol: SymptomProtocol,
  option: SymptomOption,
  path: string,
): SymptomProtocolIssue[] {
  const isDeadEnd =
    option.nextQuestionId !== null &&
    !protocol.questions.some(question => question.id === option.nextQuestionId);
  const isBelowMinimum = isMilderAction(option.action, getMinimumAction(option));
  const isMildFever = option.action !== 'urgent' && mentionsFeverTemperature(option);
  return [
    ...checkRequiredText(option.label, `${path}.label`),
    ...checkOptionalText(option.hint, `${path}.hint`),
    ...createIssueIf(isBelowMinimum, 'action_below_minimum', `${path}.action`),
    ...createIssueIf(isMildFever, 'fever_not_urgent', `${path}.action`),
    ...createIssueIf(isDeadEnd, 'dead_end', `${path}.nextQuestionId`),
    ...option.drugRules.flatMap((rule, index) => {
      const rulePath = `${path}.drugRules.${index}`;
      const matchesNoDrug = rule.drugIds.length === 0 && !rule.matchesEveryAnticancerDrug;
      const isLowering = isMilderAction(rule.action, option.action);
      // Without an alert, nobody would be asked to lift the stop rule.
      const isSilentStop = rule.isStopRule && rule.action === 'selfcare';
      return [
        ...createIssueIf(matchesNoDrug, 'drug_rule_without_drugs', `${rulePath}.drugIds`),
        ...createIssueIf(isLowering, 'drug_rule_lowers_action', `${rulePath}.action`),
        ...createIssueIf(isSilentStop, 'stop_rule_without_alert', `${rulePath}.action`),
      ];
    }),
  ];
}

function checkQuestions(protocol: SymptomProtocol): SymptomProtocolIssue[] {
  const { questions } = protocol;
  const [firstQuestion] = questions;
  if (!firstQuestion) {
    return [{ code: 'no_questions', path: 'questions' }];
  }
  const reachableQuestions = collectDescendants(protocol, firstQuestion).add(firstQuestion);
  const questionsAfterGrading = questions
    .filter(question => !hasRedFlag(question))
    .flatMap(question => listNextQuestions(protocol, question));

  return questions.flatMap((question, index) => {
    const path = `questions.${index}`;
    const isLateRedFlag = hasRedFlag(question) && questionsAfterGrading.includes(question);
    return [
      ...createIssueIf(hasDuplicateId(questions, index), 'duplicate_id', path),
      ...createIssueIf(!reachableQuestions.has(question), 'unreachable_question', path),
      ...createIssueIf(collectDescendants(protocol, question).has(question), 'question_loop', path),
      ...createIssueIf(isLateRedFlag, 'red_flag_not_first', path),
      ...createIssueIf(question.options.length < 2, 'too_few_options', path),
      ...checkRequiredText(question.text, `${path}.text`),
      ...checkOptionalText(question.hint, `${path}.hint`),
      ...question.options.flatMap((option, optionIndex) => {
        const optionPath = `${path}.options.${optionIndex}`;
        return [
          ...createIssueIf(
            hasDuplicateId(question.options, optionIndex),
            'duplicate_id',
            optionPath,
          ),
          ...checkOption(protocol, option, optionPath),
        ];
      }),
    ];
  });
}

/** Lists the reasons that `protocol` cannot be published under the content key `category`. */
export function findSymptomProtocolIssues(
  protocol: SymptomProtocol,
  category: string,
  starterProtocol: SymptomProtocol | null = null,
): SymptomProtocolIssue[] {
  const options = protocol.questions.flatMap(question => question.options);
  const hasStopRule = options.some(option => option.drugRules.some(rule => rule.isStopRule));
  const checkStopRuleText = hasStopRule ? checkRequiredText : checkOptionalText;
  return [
    ...checkRequiredText(protocol.title, 'title'),
    ...listRequiredQuestions(category, starterProtocol).flatMap(requiredQuestion =>
      checkRequiredQuestion(protocol, requiredQuestion),
    ),
    ...checkQuestions(protocol),
    ...SYMPTOM_ACTIONS.flatMap(action =>
      checkRequiredText(protocol.advice[action], `advice.${action}`),
    ),
    ...checkRequiredText(protocol.selfCareSteps, 'selfCareSteps'),
    ...checkStopRuleText(protocol.stopRuleText, 'stopRuleText'),
    ...checkRequiredText(protocol.concurrentSymptomAdvice, 'concurrentSymptomAdvice'),
  ];
}
