import type { QuestionnaireResponse } from '@senda/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, queryKeys } from '../../shared/api';
import { fetchAllPages } from '../measurements/fetchAllPages';

const RESPONSES_PER_PAGE = 200;

/** Every response of the period, newest first, retracted ones included. */
export function useQuestionnaireResponses(
  patientId: string,
  { from, to }: { from: string; to: string },
): UseQueryResult<QuestionnaireResponse[]> {
  return useQuery({
    queryKey: queryKeys.patient(patientId, 'questionnaireResponses', { from, to }),
    queryFn: ({ signal }) =>
      fetchAllPages(RESPONSES_PER_PAGE, page =>
        api.get('/patients/{patientId}/questionnaire-responses', {
          params: { patientId },
          query: { from, to, ...page },
          signal,
        }),
      ),
  });
}

export function useQuestionnaireResponse(
  patientId: string,
  responseId: string,
): UseQueryResult<QuestionnaireResponse> {
  return useQuery({
    queryKey: queryKeys.patient(patientId, 'questionnaireResponse', responseId),
    queryFn: () =>
      api.get('/patients/{patientId}/questionnaire-responses/{responseId}', {
        params: { patientId, responseId },
      }),
  });
}
