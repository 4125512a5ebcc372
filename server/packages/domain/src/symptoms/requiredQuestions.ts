import { createIssueIf, isSameText } from '../sync/contentIssues';
import type { ContentIssue } from '../sync/definitions';
import { getMinimumAction, getMostUrgentAction, isMilderAction } from './actions';
import type { SymptomOption, SymptomProtocol, SymptomQuestion } from './protocolSchemas';
import { getNextQuestion } from './questionPath';

export interface RequiredQuestionIssue extends ContentIssue {
  code:
    | 'required_question_missing'
    | 'required_question_reworded'
    | 'required_question_skipped'
    | 'required_answer_missing'
    | 'required_answer_changed'
    | 'milder_answer_added';
}

const REQUIRED_CATEGORIES = [
  'fever',
  'pain',
  'skin_rash',
  'shortness_of_breath',
  'bleeding',
  'chest_pain',
  'other',
];

/** The follow-up of a low or raised temperature, and pain of 7 or more. */
const REQUIRED_OPTIONS_WITHOUT_NAMED_RED_FLAG = [
  'fever.general_state.unwell',
  'pain.intensity.severe',
];

/** A question of a starter protocol that detects a result which no centre may make milder. */
export interface RequiredQuestion {
  starterQuestion: SymptomQuestion;
  requiredOptions: SymptomOption[];
}

export function isRequiredCategory(category: string): boolean {
  return REQUIRED_CATEGORIES.includes(category);
}

export function listRequiredQuestions(
  category: string,
  starterProtocol: SymptomProtocol | null,
): RequiredQuestion[] {
  return (starterProtocol?.questions ?? []).flatMap(starterQuestion => {
    const requiredOptions = starterQuestion.options.filter(
      ({ id, redFlag }) =>
        (redFlag !== null && redFlag !== 'other') ||
        REQUIRED_OPTIONS_WITHOUT_NAMED_RED_FLAG.includes(`${category}.${starterQuestion.id}.${id}`),
    );
    return requiredOptions.length > 0 ? [{ starterQuestion, requiredOptions }] : [];
  });
}

function hasSameWording(option: SymptomOption, otherOption: SymptomOption): boolean {
  return isSameText(option.label, otherOption.label) && isSameText(option.hint, otherOption.hint);
}

/** True when options that satisfy `isMild` lead to a result without passing through `question`. */
function canSkipQuestion(
  protocol: SymptomProtocol,
  question: SymptomQuestion,
  isMild: (option: SymptomOption) => boolean,
): boolean {
  const reachedQuestions = new Set<SymptomQuestion | null>(protocol.questions.slice(0, 1));
  // Iterating a Set also visits the elements that are added meanwhile. Null is the result.
  for (const current of reachedQuestions) {
    if (current && current !== question) {
      for (const option of current.options.filter(isMild)) {
        reachedQuestions.add(getNextQuestion(protocol, option));
      }
    }
  }
  return reachedQuestions.has(null);
}

/**
 * Code cannot tell whether new wording is laxer, so the starter's wording is fixed wherever it
 * separates the required answers from milder ones.
 */
export function checkRequiredQuestion(
  protocol: SymptomProtocol,
  { starterQuestion, requiredOptions }: RequiredQuestion,
): RequiredQuestionIssue[] {
  const questionIndex = protocol.questions.findIndex(({ id }) => id === starterQuestion.id);
  const question = protocol.questions[questionIndex];
  if (!question) {
    return [{ code: 'required_question_missing', path: 'questions' }];
  }
  const path = `questions.${questionIndex}`;
  const minimumAction = getMostUrgentAction(requiredOptions.map(getMinimumAction));
  const isMild = (option: SymptomOption): boolean => isMilderAction(option.action, minimumAction);

  function checkOption(option: SymptomOption, optionIndex: number): RequiredQuestionIssue[] {
    const optionPath = `${path}.options.${optionIndex}`;
    const requiredOption = requiredOptions.find(({ id }) => id === option.id);
    if (requiredOption) {
      const hasLostRedFlag =
        requiredOption.redFlag !== null && option.redFlag !== requiredOption.redFlag;
      const isChanged = isMild(option) || hasLostRedFlag || !hasSameWording(option, requiredOption);
      return createIssueIf(isChanged, 'required_answer_changed', optionPath);
    }
    const isMildInStarter = starterQuestion.options.some(
      starterOption => isMild(starterOption) && hasSameWording(option, starterOption),
    );
    return createIssueIf(isMild(option) && !isMildInStarter, 'milder_answer_added', optionPath);
  }

  const isReworded = !isSameText(question.text, starterQuestion.text);
  const isSkipped = canSkipQuestion(protocol, question, isMild);
  const lacksOption = requiredOptions.some(
    requiredOption => !question.options.some(({ id }) => id === requiredOption.id),
  );
  return [
    ...createIssueIf(isReworded, 'required_question_reworded', `${path}.text`),
    ...createIssueIf(isSkipped, 'required_question_skipped', path),
    ...createIssueIf(lacksOption, 'required_answer_missing', path),
    ...question.options.flatMap(checkOption),
  ];
}
