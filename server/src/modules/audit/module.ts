import type { ServerModule } from '../serverModule';
import { auditRoutes } from './routes';

export const auditModule: ServerModule = { routes: auditRoutes };
