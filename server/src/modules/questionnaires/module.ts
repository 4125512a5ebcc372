import { starterQuestionnaires } from '../../../data/questionnaires';
import type { ServerModule } from '../serverModule';
import { handleEach, createSingleOperationPlanner } from '../sync/operationHandler';
import { retractQuestionnaireResponse } from './retraction';
import { loadQuestionnaireResponses } from './records';
import { questionnaireRoutes } from './routes';
import { planSubmission, storeSubmission } from './submission';

export const questionnairesModule: ServerModule = {
  routes: questionnaireRoutes,
  operationHandlers: {
    'questionnaire.submit': handleEach(storeSubmission),
    'questionnaire.retract': handleEach(retractQuestionnaireResponse),
  },
  operationPlanners: { 'questionnaire.submit': createSingleOperationPlanner(planSubmission) },
  recordSources: {
    questionnaireResponse: { table: 'questionnaire_responses', load: loadQuestionnaireResponses },
  },
  starterContent: Object.entries(starterQuestionnaires).map(([key, body]) => ({
    kind: 'questionnaire',
    key,
    body,
  })),
};
