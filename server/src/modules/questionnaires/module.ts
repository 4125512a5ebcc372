import { starterQuestionnaires } from '../../../data/questionnaires';
import type { ServerModule } from '../serverModule';
import { handleEach } from '../sync/operationHandler';
import { retractQuestionnaireResponse, submitQuestionnaire } from './operations';
import { loadQuestionnaireResponses } from './records';
import { questionnaireRoutes } from './routes';

export const questionnairesModule: ServerModule = {
  routes: questionnaireRoutes,
  operationHandlers: {
    'questionnaire.submit': handleEach(submitQuestionnaire),
    'questionnaire.retract': handleEach(retractQuestionnaireResponse),
  },
  recordSources: {
    questionnaireResponse: { table: 'questionnaire_responses', load: loadQuestionnaireResponses },
  },
  starterContent: Object.entries(starterQuestionnaires).map(([key, body]) => ({
    kind: 'questionnaire',
    key,
    body,
  })),
};
