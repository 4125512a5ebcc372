import type { ServerModule } from '../serverModule';

export const staffModule: ServerModule = {};
