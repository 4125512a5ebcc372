import type { ServerModule } from '../serverModule';
import { handleEach } from '../sync/operationHandler';
import { accountRoutes } from './accountRoutes';
import { deleteExpiredCounters } from './failureLimits';
import { deleteExpiredSessions } from './sessions';
import { signInRoutes } from './signInRoutes';

export const authModule: ServerModule = {
  routes: [...signInRoutes, ...accountRoutes],
  operationHandlers: {
    'patient.setLanguage': handleEach(({ transaction, patient }, { payload }) =>
      transaction.patient.update({
        where: { id: patient.id },
        data: { language: payload.language },
      }),
    ),
  },
  jobs: [
    { name: 'deleteExpiredSessions', cron: '15 3 * * *', run: deleteExpiredSessions },
    { name: 'deleteExpiredCounters', cron: '20 * * * *', run: deleteExpiredCounters },
  ],
};
