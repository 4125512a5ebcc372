import type { AreaRoutes } from '../../shared/routing';

export const auditRoutes: AreaRoutes = {};
