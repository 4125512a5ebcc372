import type { AreaRoutes } from '../../shared/routing';

export const messageRoutes: AreaRoutes = {};
