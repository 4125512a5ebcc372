import type { ServerModule } from '../serverModule';
import { staffRoutes } from './routes';

export const staffModule: ServerModule = { routes: staffRoutes };
