import type { AreaRoutes } from '../../shared/routing';

export const symptomRoutes: AreaRoutes = {};
