import type { ServerModule } from '../serverModule';
import { deletionRoutes } from './routes';

export const deletionModule: ServerModule = { routes: deletionRoutes };
