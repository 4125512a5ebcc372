import type { ServerModule } from '../serverModule';
import { exportRoutes } from './routes';

export const exportModule: ServerModule = { routes: exportRoutes };
