import type { ServerModule } from '../serverModule';

export const patientRecordModule: ServerModule = {};
