import type { AreaRoutes } from '../../shared/routing';

export const measurementRoutes: AreaRoutes = {};
