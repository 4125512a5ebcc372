import {
  DAY_MS,
  evaluateAnswer,
  parseDecimalInput,
  type ContentOf,
  type QuestionnaireAnswer,
  type QuestionnaireItem,
} from '@senda/domain';
import { z } from 'zod';
import type { Core } from '../runtime/core';

/** Questions ask about "now" and "this week", so older answers would no longer be true. */
const DRAFT_LIFETIME_MS = DAY_MS;

const draftSchema = z.object({
  /** Becomes the response's id, so that one draft can never be submitted twice. */
  responseId: z.string(),
  version: z.number(),
  startedAt: z.string(),
  itemIndex: z.number(),
  /** By item id: an option's id, or a number as it was typed. */
  inputs: z.record(z.string(), z.string()),
});
export type QuestionnaireDraft = z.infer<typeof draftSchema>;

export interface QuestionnaireSession {
  content: ContentOf<'questionnaire'>;
  /** Null when there is nothing to resume. */
  draft: QuestionnaireDraft | null;
}

type DraftCore = Pick<Core, 'records' | 'storedValues'>;

function getStorageKey(questionnaireKey: string): string {
  return `questionnaireDraft/${questionnaireKey}`;
}

export function saveDraft(
  { storedValues }: DraftCore,
  questionnaireKey: string,
  draft: QuestionnaireDraft,
): Promise<void> {
  return storedValues.setValue('user', getStorageKey(questionnaireKey), draft);
}

/** Resumes a recent, unsubmitted draft in the version that it began with; otherwise offers the latest. */
export async function loadQuestionnaireSession(
  { records, storedValues }: DraftCore,
  questionnaireKey: string,
  now: Date,
): Promise<QuestionnaireSession | null> {
  const store = records.getStore();
  const draft = await storedValues.getValue('user', getStorageKey(questionnaireKey), draftSchema);
  const isResumable =
    draft !== null &&
    now.getTime() - Date.parse(draft.startedAt) < DRAFT_LIFETIME_MS &&
    !(await store.getRecord('questionnaireResponse', draft.responseId));
  const draftContent =
    isResumable && (await store.getContent('questionnaire', questionnaireKey, draft.version));
  if (draftContent) {
    return { content: draftContent, draft };
  }
  const content = await store.getContent('questionnaire', questionnaireKey);
  return content && { content, draft: null };
}

/** Returns null while `input` is not a possible answer to `item`. */
export function parseAnswer(item: QuestionnaireItem, input = ''): QuestionnaireAnswer | null {
  const value = item.kind === 'single_choice' ? input : parseDecimalInput(input);
  return value !== null && evaluateAnswer(item, value) ? { itemId: item.id, value } : null;
}
