import type { ServerModule } from '../serverModule';
import { careTeamRoutes } from './careTeamRoutes';
import { patientRoutes } from './routes';

export const patientsModule: ServerModule = { routes: [...patientRoutes, ...careTeamRoutes] };
