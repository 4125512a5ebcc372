import type { ServerModule } from '../serverModule';
import { patientRecordRoutes } from './routes';

export const patientRecordModule: ServerModule = { routes: patientRecordRoutes };
