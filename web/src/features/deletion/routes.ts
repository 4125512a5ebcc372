import type { AreaRoutes } from '../../shared/routing';

export const deletionRoutes: AreaRoutes = {};
