import type { ContentOf, QuestionnaireResponse } from '@senda/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useNow, useServices } from '../../shared/services';
import { LOCAL_QUERY_OPTIONS, RECORD_QUERY_KEY } from '../runtime/queryClient';
import { useRuntime } from '../runtime/RuntimeContext';
import { useRecordQuery } from '../sync/hooks';
import {
  isDraftCurrent,
  listAlertingDrafts,
  loadQuestionnaireSession,
  saveDraft,
  type AlertingDraft,
  type QuestionnaireDraft,
  type QuestionnaireSession,
} from './draft';

const ALERTING_DRAFTS_QUERY_KEY = ['questionnaires', 'alertingDrafts'];

/** Includes the withdrawn ones, because an assignment outlasts a withdrawal. */
export function useQuestionnaires(): UseQueryResult<ContentOf<'questionnaire'>[]> {
  return useRecordQuery(['questionnaires'], store => store.listContent('questionnaire'));
}

/** The questionnaires that the patient may answer without an assignment. */
export function useAvailableQuestionnaires(): UseQueryResult<ContentOf<'questionnaire'>[]> {
  return useRecordQuery(['questionnaires', 'available'], async store =>
    (await store.listContent('questionnaire')).filter(content => !content.isWithdrawn),
  );
}

/** Loads once for each visit: a version that syncs meanwhile must not replace the questions on screen. */
export function useQuestionnaireSession(
  questionnaireKey: string,
): UseQueryResult<QuestionnaireSession | null> {
  const runtime = useRuntime();
  const { clock } = useServices();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['questionnaireSession', questionnaireKey],
    queryFn: () => loadQuestionnaireSession(runtime, questionnaireKey, clock.now()),
    gcTime: 0,
  });
}

export function useAlertingDrafts(): AlertingDraft[] {
  const runtime = useRuntime();
  const now = useNow();
  const { data = [] } = useRecordQuery(ALERTING_DRAFTS_QUERY_KEY, () =>
    listAlertingDrafts(runtime, now),
  );
  return data.filter(({ draft }) => isDraftCurrent(draft, now));
}

/** Returns a function that stores a draft, then updates its banner and its reminders. */
export function useSaveDraft(
  questionnaireKey: string,
): (draft: QuestionnaireDraft) => Promise<void> {
  const runtime = useRuntime();
  return async draft => {
    await saveDraft(runtime, questionnaireKey, draft);
    void runtime.reminders.reconcile();
    await runtime.queryClient.invalidateQueries({
      queryKey: [...RECORD_QUERY_KEY, ...ALERTING_DRAFTS_QUERY_KEY],
    });
  };
}

/** Newest first. */
export function useQuestionnaireResponses(limit: number): UseQueryResult<QuestionnaireResponse[]> {
  return useRecordQuery(
    ['questionnaireResponses', limit],
    store => store.listRecords('questionnaireResponse', { order: 'desc', limit }),
    { keepPreviousData: true },
  );
}

export interface QuestionnaireResult {
  response: QuestionnaireResponse;
  /** The scored response before this one, to the same version. */
  previousResponse: QuestionnaireResponse | null;
  /** Null on a phone that never synced the answered version. */
  content: ContentOf<'questionnaire'> | null;
  suggestedSymptoms: ContentOf<'symptomProtocol'>[];
}

const PREVIOUS_RESPONSE_SEARCH_LIMIT = 5;

export function useQuestionnaireResult(
  responseId: string,
): UseQueryResult<QuestionnaireResult | null> {
  return useRecordQuery(['questionnaireResult', responseId], async store => {
    const response = await store.getRecord('questionnaireResponse', responseId);
    if (!response) {
      return null;
    }
    const { questionnaireKey, questionnaireVersion, completedAt, symptomKeys } = response;
    const earlierResponses = await store.listRecords('questionnaireResponse', {
      groupKey: questionnaireKey,
      to: completedAt,
      order: 'desc',
      limit: PREVIOUS_RESPONSE_SEARCH_LIMIT,
    });
    const previousResponse = earlierResponses.find(
      other =>
        other.questionnaireVersion === questionnaireVersion &&
        other.score !== null &&
        !other.retractedAt,
    );
    const symptomProtocols = await store.listContent('symptomProtocol');
    return {
      response,
      previousResponse: previousResponse ?? null,
      content: await store.getContent('questionnaire', questionnaireKey, questionnaireVersion),
      suggestedSymptoms: symptomProtocols.filter(
        ({ key, isWithdrawn }) => !isWithdrawn && symptomKeys.includes(key),
      ),
    };
  });
}
