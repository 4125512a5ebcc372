import type { ServerModule } from '../serverModule';

export const patientsModule: ServerModule = {};
