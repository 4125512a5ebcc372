import type { ServerModule } from '../serverModule';
import { coverRoutes } from './coverRoutes';
import { endExpiredCovers } from './covers';
import { staffRoutes } from './routes';

export const staffModule: ServerModule = {
  routes: [...staffRoutes, ...coverRoutes],
  // Every zone's midnight falls on a quarter of an hour.
  jobs: [{ name: 'endExpiredCovers', cron: '*/15 * * * *', run: endExpiredCovers }],
};
