import { createIssueIf, checkRequiredText, checkOptionalText } from '../sync/contentIssues';
import type { ContentIssue } from '../sync/definitions';
import { getMinimumAction, isMilderAction, SYMPTOM_ACTIONS } from './actions';
import type { RedFlag, SymptomOption, SymptomProtocol, SymptomQuestion } from './protocolSchemas';
import { listNextQuestions } from './questionPath';

type NamedRedFlag = Exclude<RedFlag, 'other'>;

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
  | `missing_red_flag_${NamedRedFlag}`;

export interface SymptomProtocolIssue extends ContentIssue {
  code: SymptomProtocolIssueCode;
}

/** The red flags that a centre may reword but not remove, by category. */
const REQUIRED_RED_FLAGS = new Map<string, NamedRedFlag[]>([
  ['fever', ['fever', 'fever_with_chills', 'confusion']],
  ['skin_rash', ['blistering_rash']],
  ['shortness_of_breath', ['breathlessness_at_rest']],
  ['bleeding', ['bleeding']],
  ['chest_pain', ['chest_pain']],
  ['other', ['confusion']],
]);

export function hasRequiredRedFlags(category: string): boolean {
  return REQUIRED_RED_FLAGS.has(category);
}

/** The fever protocol's answers of 38.0 °C or more, each of which must stay urgent. */
const FEVER_OPTION_IDS = ['from_38', 'over_39', 'over_40'];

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
  return [
    ...checkRequiredText(option.label, `${path}.label`),
    ...checkOptionalText(option.hint, `${path}.hint`),
    ...createIssueIf(isBelowMinimum, 'action_below_minimum', `${path}.action`),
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

/** Covers an answer whose red flag was removed while another answer still has it. */
function checkFeverOptions({ questions }: SymptomProtocol): SymptomProtocolIssue[] {
  return questions.flatMap(({ options }, questionIndex) =>
    options.flatMap((option, optionIndex) =>
      createIssueIf(
        FEVER_OPTION_IDS.includes(option.id) &&
          option.redFlag === null &&
          option.action !== 'urgent',
        'action_below_minimum',
        `questions.${questionIndex}.options.${optionIndex}.action`,
      ),
    ),
  );
}

/** Lists the reasons that `protocol` cannot be published under the content key `category`. */
export function findSymptomProtocolIssues(
  protocol: SymptomProtocol,
  category: string,
): SymptomProtocolIssue[] {
  const options = protocol.questions.flatMap(question => question.options);
  const hasStopRule = options.some(option => option.drugRules.some(rule => rule.isStopRule));
  const checkStopRuleText = hasStopRule ? checkRequiredText : checkOptionalText;
  return [
    ...checkRequiredText(protocol.title, 'title'),
    ...(REQUIRED_RED_FLAGS.get(category) ?? []).flatMap(redFlag => {
      const isMissing = !options.some(option => option.redFlag === redFlag);
      return createIssueIf(isMissing, `missing_red_flag_${redFlag}`, 'questions');
    }),
    ...checkQuestions(protocol),
    ...(category === 'fever' ? checkFeverOptions(protocol) : []),
    ...SYMPTOM_ACTIONS.flatMap(action =>
      checkRequiredText(protocol.advice[action], `advice.${action}`),
    ),
    ...checkRequiredText(protocol.selfCareSteps, 'selfCareSteps'),
    ...checkStopRuleText(protocol.stopRuleText, 'stopRuleText'),
    ...checkRequiredText(protocol.concurrentSymptomAdvice, 'concurrentSymptomAdvice'),
  ];
}
