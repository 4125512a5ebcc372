import type { AreaRoutes } from '../../shared/routing';

export const accessCodeRoutes: AreaRoutes = {};
