import type { ServerModule } from '../serverModule';

export const centresModule: ServerModule = {};
