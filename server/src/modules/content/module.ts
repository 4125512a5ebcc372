import { CONTENT_KINDS } from '@senda/domain';
import type { ServerModule } from '../serverModule';
import { createContentRoutes } from './routes';

export const contentModule: ServerModule = { routes: CONTENT_KINDS.flatMap(createContentRoutes) };
