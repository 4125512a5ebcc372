import type { ServerModule } from '../serverModule';

export const exportModule: ServerModule = {};
