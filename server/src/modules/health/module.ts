import { createDatabaseUnavailableError } from '../../http/ApiError';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../serverModule';

const checkLiveness = defineRoute({
  method: 'get',
  path: '/health/live',
  operationId: 'checkLiveness',
  summary: 'Answer while the process runs. Phones use it to test reachability',
  access: 'public',
  handle: () => Promise.resolve(),
});

const checkReadiness = defineRoute({
  method: 'get',
  path: '/health/ready',
  operationId: 'checkReadiness',
  summary: 'Answer 204 when the database is reachable, otherwise 503',
  access: 'public',
  handle: async ({ services }) => {
    await services.pool.query('SELECT 1').catch(() => {
      throw createDatabaseUnavailableError();
    });
  },
});

export const healthModule: ServerModule = { routes: [checkLiveness, checkReadiness] };
