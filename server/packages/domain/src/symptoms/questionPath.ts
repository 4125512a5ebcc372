import type { SymptomOption, SymptomProtocol, SymptomQuestion } from './protocolSchemas';
import type { SymptomAnswer } from './reportSchemas';

type QuestionGraph = Pick<SymptomProtocol, 'questions'>;

export interface QuestionPathStep {
  question: SymptomQuestion;
  option: SymptomOption;
}

export interface QuestionPath {
  steps: QuestionPathStep[];
  /** Null when the answers reach a result. */
  nextQuestion: SymptomQuestion | null;
}

export function getNextQuestion(
  protocol: QuestionGraph,
  option: SymptomOption,
): SymptomQuestion | null {
  if (option.redFlag !== null) {
    return null;
  }
  return protocol.questions.find(question => question.id === option.nextQuestionId) ?? null;
}

/** Follows `answers` from the first question, and stops at the first one that is off the path. */
export function traceQuestionPath(
  protocol: QuestionGraph,
  answers: readonly SymptomAnswer[],
): QuestionPath {
  const steps: QuestionPathStep[] = [];
  let question = protocol.questions[0] ?? null;
  for (const answer of answers) {
    const option = question?.options.find(({ id }) => id === answer.optionId);
    if (question?.id !== answer.questionId || !option) {
      break;
    }
    steps.push({ question, option });
    question = getNextQuestion(protocol, option);
  }
  return { steps, nextQuestion: question };
}

/** Sets the answer at `index`, and discards the later answers of the branch that it abandons. */
export function replaceSymptomAnswer(
  protocol: QuestionGraph,
  answers: readonly SymptomAnswer[],
  index: number,
  answer: SymptomAnswer,
): SymptomAnswer[] {
  const updatedAnswers = [...answers.slice(0, index), answer, ...answers.slice(index + 1)];
  return updatedAnswers.slice(0, traceQuestionPath(protocol, updatedAnswers).steps.length);
}

export function listNextQuestions(
  protocol: QuestionGraph,
  question: SymptomQuestion,
): SymptomQuestion[] {
  return [...new Set(question.options.flatMap(option => getNextQuestion(protocol, option) ?? []))];
}

/** Counts the questions on the longest path from `question`, itself included. */
export function countRemainingQuestions(
  protocol: QuestionGraph,
  question: SymptomQuestion,
): number {
  let depth = 0;
  let frontier = [question];
  // The bound on `depth` ends the search in a draft that has a loop.
  while (frontier.length > 0 && depth < protocol.questions.length) {
    frontier = [...new Set(frontier.flatMap(current => listNextQuestions(protocol, current)))];
    depth += 1;
  }
  return depth;
}
