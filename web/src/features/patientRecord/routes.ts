import type { AreaRoutes } from '../../shared/routing';

export const patientRecordRoutes: AreaRoutes = {};
