import type { AreaRoutes } from '../../shared/routing';

export const staffRoutes: AreaRoutes = {};
