import type { AreaRoutes } from '../../shared/routing';

export const questionnaireRoutes: AreaRoutes = {};
