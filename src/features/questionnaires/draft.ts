import {
  DAY_MS,
  evaluateAnswer,
  getHighestAlertLevel,
  parseDecimalInput,
  type AlertLevel,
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

export function isDraftCurrent({ startedAt }: QuestionnaireDraft, now: Date): boolean {
  return now.getTime() - Date.parse(startedAt) < DRAFT_LIFETIME_MS;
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
    isDraftCurrent(draft, now) &&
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

export interface AlertingDraft extends QuestionnaireSession {
  draft: QuestionnaireDraft;
  alertLevel: AlertLevel;
}

/** Lists the resumable drafts with an answer that will raise an alert once it is submitted. */
export async function listAlertingDrafts(core: DraftCore, now: Date): Promise<AlertingDraft[]> {
  const questionnaires = await core.records.getStore().listContent('questionnaire');
  const sessions = await Promise.all(
    questionnaires.map(({ key }) => loadQuestionnaireSession(core, key, now)),
  );
  return sessions.flatMap(session => {
    if (!session?.draft) {
      return [];
    }
    const { content, draft } = session;
    const outcomes = content.body.items.flatMap(item => {
      const answer = parseAnswer(item, draft.inputs[item.id]);
      return (answer && evaluateAnswer(item, answer.value))?.outcomes ?? [];
    });
    const alertLevel = getHighestAlertLevel(outcomes);
    return alertLevel ? [{ content, draft, alertLevel }] : [];
  });
}
