import {
  HOUR_MS,
  localizedTextSchema,
  symptomReportPayloadSchema,
  type ContentOf,
} from '@senda/domain';
import { z } from 'zod';
import { createMutex } from '../../shared/async/mutex';
import type { Core } from '../runtime/core';

const STORAGE_KEY = 'symptomDrafts';

/** An older "no fever, no bleeding" may have stopped being true. */
const MAX_ANSWER_AGE_MS = HOUR_MS;

const storedDraftSchema = symptomReportPayloadSchema
  .pick({ reportId: true, category: true, protocolVersion: true, answers: true })
  .extend({
    title: localizedTextSchema,
    note: z.string(),
    stepIndex: z.number(),
    hasUrgentAnswer: z.boolean(),
    startedAt: z.string(),
  });
export type StoredSymptomDraft = z.infer<typeof storedDraftSchema>;

type DraftCore = Pick<Core, 'records' | 'storedValues'>;

const runExclusive = createMutex();

/** Omits a draft whose report was saved just before the app was killed. */
export async function listSymptomDrafts({
  records,
  storedValues,
}: DraftCore): Promise<StoredSymptomDraft[]> {
  const drafts =
    (await storedValues.getValue('user', STORAGE_KEY, z.array(storedDraftSchema))) ?? [];
  const reports = await Promise.all(
    drafts.map(({ reportId }) => records.getStore().getRecord('symptomReport', reportId)),
  );
  return drafts.filter((_draft, index) => !reports[index]);
}

/** Replaces the draft of `reportId`. A null `draft` deletes it. */
export function setSymptomDraft(
  core: DraftCore,
  reportId: string,
  draft: StoredSymptomDraft | null,
): Promise<void> {
  return runExclusive(async () => {
    const otherDrafts = (await listSymptomDrafts(core)).filter(
      other => other.reportId !== reportId,
    );
    await core.storedValues.setValue(
      'user',
      STORAGE_KEY,
      draft ? [draft, ...otherDrafts] : otherDrafts,
    );
  });
}

/** False when the questions must be asked again: the answers are old, or `protocol` is newer. */
export function canResumeAnswers(
  draft: StoredSymptomDraft,
  protocol: ContentOf<'symptomProtocol'> | null,
  now: Date,
): boolean {
  const ageMs = Math.abs(now.getTime() - Date.parse(draft.startedAt));
  return (
    protocol?.version === draft.protocolVersion &&
    !protocol.isWithdrawn &&
    ageMs < MAX_ANSWER_AGE_MS
  );
}
