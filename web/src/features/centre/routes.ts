import type { AreaRoutes } from '../../shared/routing';

export const centreRoutes: AreaRoutes = {};
