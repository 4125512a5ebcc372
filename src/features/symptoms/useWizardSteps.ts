import {
  countRemainingQuestions,
  replaceSymptomAnswer,
  traceQuestionPath,
  type ContentOf,
  type SymptomAnswer,
  type SymptomQuestion,
} from '@senda/domain';
import { useState } from 'react';

type Protocol = ContentOf<'symptomProtocol'>;

export interface WizardState {
  /** Stays the version that the patient began with, even if a newer one syncs meanwhile. */
  protocol: Protocol | null;
  answers: SymptomAnswer[];
  /** The position on the path of `answers`; `CATEGORY_STEP_INDEX` precedes it. */
  stepIndex: number;
}

export interface QuestionStep {
  name: 'question';
  protocol: Protocol;
  question: SymptomQuestion;
  questionNumber: number;
  selectedOptionId: string | null;
  /** True when the selected option reaches a result. */
  isFinalAnswer: boolean;
  /** From 0 to 1. */
  progress: number;
}

export type WizardStep =
  { name: 'category' } | QuestionStep | { name: 'details'; protocol: Protocol };

interface WizardSteps {
  step: WizardStep;
  state: WizardState;
  selectProtocol: (protocol: Protocol) => void;
  selectOption: (optionId: string) => void;
  showNextStep: () => void;
  showPreviousStep: () => void;
}

const CATEGORY_STEP_INDEX = -1;

function getWizardStep({ protocol, answers, stepIndex }: WizardState): WizardStep {
  if (!protocol || stepIndex === CATEGORY_STEP_INDEX) {
    return { name: 'category' };
  }
  const question = traceQuestionPath(protocol.body, answers.slice(0, stepIndex)).nextQuestion;
  if (!question) {
    return { name: 'details', protocol };
  }
  const questionNumber = stepIndex + 1;
  return {
    name: 'question',
    protocol,
    question,
    questionNumber,
    selectedOptionId: answers[stepIndex]?.optionId ?? null,
    isFinalAnswer: !traceQuestionPath(protocol.body, answers.slice(0, questionNumber)).nextQuestion,
    progress: questionNumber / (questionNumber + countRemainingQuestions(protocol.body, question)),
  };
}

export function useWizardSteps(initialState: WizardState): WizardSteps {
  const [state, setState] = useState(initialState);
  const { answers, stepIndex } = state;
  const step = getWizardStep(state);

  function selectProtocol(protocol: Protocol): void {
    const isSameCategory = protocol.key === state.protocol?.key;
    setState(isSameCategory ? { ...state, stepIndex: 0 } : { protocol, answers: [], stepIndex: 0 });
  }

  function selectOption(optionId: string): void {
    if (step.name === 'question') {
      const answer = { questionId: step.question.id, optionId };
      setState({
        ...state,
        answers: replaceSymptomAnswer(step.protocol.body, answers, stepIndex, answer),
      });
    }
  }

  return {
    step,
    state,
    selectProtocol,
    selectOption,
    showNextStep: () => setState({ ...state, stepIndex: stepIndex + 1 }),
    showPreviousStep: () => setState({ ...state, stepIndex: stepIndex - 1 }),
  };
}
