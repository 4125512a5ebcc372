import type { ServerModule } from '../serverModule';
import { accessCodeRoutes } from './routes';

export const accessCodesModule: ServerModule = { routes: accessCodeRoutes };
