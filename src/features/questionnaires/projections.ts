import {
  createQuestionnaireResponse,
  getCompletionRange,
  toResponseCompletion,
} from '@senda/domain';
import { projectTaskCompletion, projectTaskReopening } from '../schedule/taskCompletion';
import type { Projections } from '../sync/projection';

export const questionnaireProjections: Projections = {
  'questionnaire.submit': async (operation, context) => {
    const { store } = context;
    const { id, questionnaireKey, questionnaireVersion } = operation.payload;
    const content = await store.getContent('questionnaire', questionnaireKey, questionnaireVersion);
    const response =
      content &&
      createQuestionnaireResponse(operation, content.body, new Date(operation.occurredAt));
    if (!response || (await store.getRecord('questionnaireResponse', id))) {
      return {};
    }
    return {
      questionnaireResponse: [response],
      task: await projectTaskCompletion(context, toResponseCompletion(response)),
    };
  },

  'questionnaire.retract': async ({ payload, occurredAt }, context) => {
    const response = await context.store.getRecord('questionnaireResponse', payload.responseId);
    if (!response || response.retractedAt) {
      return {};
    }
    const nearbyResponses = await context.store.listRecords('questionnaireResponse', {
      groupKey: response.questionnaireKey,
      ...getCompletionRange(response.completedAt),
    });
    const remainingCompletions = nearbyResponses
      .filter(({ id, retractedAt }) => id !== response.id && !retractedAt)
      .map(toResponseCompletion);
    return {
      questionnaireResponse: [{ ...response, retractedAt: occurredAt }],
      task: await projectTaskReopening(
        context,
        toResponseCompletion(response),
        remainingCompletions,
      ),
    };
  },
};
