import type { AreaRoutes } from '../../shared/routing';

export const patientRoutes: AreaRoutes = {};
