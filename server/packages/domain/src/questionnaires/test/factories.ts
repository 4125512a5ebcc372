import { v4 as createUuid } from 'uuid';
import type { QuestionnaireAnswer, SubmitQuestionnairePayload } from '../schemas';

export type AnswersByItemId = Record<string, QuestionnaireAnswer['value']>;

/** Answers to the starter weekly check-in that score 0. */
export const SYMPTOM_FREE_ANSWERS: AnswersByItemId = {
  warning_signs: 'no',
  nausea: 'none',
  extra_stools: 0,
  mouth: 'none',
  hands_and_feet: 'none',
  tiredness: 0,
  pain: 0,
};

export function buildCheckInPayload(answers: AnswersByItemId): SubmitQuestionnairePayload {
  return {
    id: createUuid(),
    questionnaireKey: 'weekly-check-in',
    questionnaireVersion: 1,
    answers: Object.entries(answers).map(([itemId, value]) => ({ itemId, value })),
  };
}
