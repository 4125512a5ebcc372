import type { ServerModule } from '../serverModule';

export const measurementsModule: ServerModule = {};
