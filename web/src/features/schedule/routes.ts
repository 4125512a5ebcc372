import type { AreaRoutes } from '../../shared/routing';

export const scheduleRoutes: AreaRoutes = {};
