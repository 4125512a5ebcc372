import type { ServerModule } from '../serverModule';

export const scheduleModule: ServerModule = {};
