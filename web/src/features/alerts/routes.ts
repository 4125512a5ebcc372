import type { AreaRoutes } from '../../shared/routing';

export const alertRoutes: AreaRoutes = {};
