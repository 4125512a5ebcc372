import { traceQuestionPath, type ContentOf } from '@senda/domain';
import { useEffect } from 'react';
import type { Runtime } from '../runtime/runtime';
import { RECORD_QUERY_KEY } from '../runtime/queryClient';
import { useRuntime } from '../runtime/RuntimeContext';
import { useRecordQuery } from '../sync/hooks';
import { listSymptomDrafts, setSymptomDraft, type StoredSymptomDraft } from './drafts';
import type { WizardState } from './useWizardSteps';

const DRAFTS_QUERY_KEY = ['symptoms', 'drafts'];

export interface SymptomDraftEntry {
  draft: StoredSymptomDraft;
  /** The newest version of the draft's protocol. */
  protocol: ContentOf<'symptomProtocol'> | null;
}

async function updateDraft(
  runtime: Runtime,
  reportId: string,
  draft: StoredSymptomDraft | null,
): Promise<void> {
  await setSymptomDraft(runtime, reportId, draft);
  await runtime.queryClient.invalidateQueries({
    queryKey: [...RECORD_QUERY_KEY, ...DRAFTS_QUERY_KEY],
  });
}

export function useSymptomDrafts(): SymptomDraftEntry[] {
  const runtime = useRuntime();
  const query = useRecordQuery(DRAFTS_QUERY_KEY, async store =>
    Promise.all(
      (await listSymptomDrafts(runtime)).map(async draft => ({
        draft,
        protocol: await store.getContent('symptomProtocol', draft.category),
      })),
    ),
  );
  return query.data ?? [];
}

/** Returns a function that deletes a draft with its reminders and its files that are not queued. */
export function useDeleteSymptomDraft(): (reportId: string) => Promise<void> {
  const runtime = useRuntime();
  return async reportId => {
    await runtime.uploads.deleteDraftFiles(await runtime.uploads.listDraftFiles(reportId));
    await updateDraft(runtime, reportId, null);
    void runtime.reminders.reconcile();
  };
}

/** Stores the wizard after each change, from its first answer on. */
export function useSymptomDraftAutosave(
  { protocol, answers, stepIndex }: WizardState,
  { reportId, note, startedAt }: Pick<StoredSymptomDraft, 'reportId' | 'note' | 'startedAt'>,
): void {
  const runtime = useRuntime();
  useEffect(() => {
    if (!protocol || answers.length === 0) {
      return;
    }
    const { steps } = traceQuestionPath(protocol.body, answers);
    const draft = {
      reportId,
      category: protocol.key,
      protocolVersion: protocol.version,
      title: protocol.body.title,
      answers,
      note,
      stepIndex,
      hasUrgentAnswer: steps.some(({ option }) => option.action === 'urgent'),
      startedAt,
    };
    updateDraft(runtime, reportId, draft)
      .then(() => (stepIndex === 0 ? runtime.reminders.reconcile() : undefined))
      // A full disk must not interrupt the questions. Saving the report shows that error.
      .catch(() => undefined);
  }, [runtime, protocol, answers, stepIndex, reportId, note, startedAt]);
}
