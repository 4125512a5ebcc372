import { STARTER_SYMPTOM_PROTOCOLS } from '../../../data/symptomProtocols';
import type { ServerModule } from '../serverModule';
import { createSingleOperationPlanner } from '../sync/operationHandler';
import { symptomOperationHandlers } from './operations';
import { listSymptomReports } from './queries';
import { planReport } from './reporting';
import { symptomRoutes } from './routes';

export const symptomsModule: ServerModule = {
  routes: symptomRoutes,
  operationHandlers: symptomOperationHandlers,
  operationPlanners: { 'symptom.report': createSingleOperationPlanner(planReport) },
  recordSources: {
    symptomReport: {
      table: 'symptom_reports',
      load: (database, ids) => listSymptomReports(database, { id: { in: ids } }),
    },
  },
  starterContent: STARTER_SYMPTOM_PROTOCOLS.map(item => ({ kind: 'symptomProtocol', ...item })),
};
