import type { AreaRoutes } from '../../shared/routing';

export const drugRoutes: AreaRoutes = {};
