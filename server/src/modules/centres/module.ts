import type { ServerModule } from '../serverModule';
import { centreRoutes } from './routes';

export const centresModule: ServerModule = { routes: centreRoutes };
