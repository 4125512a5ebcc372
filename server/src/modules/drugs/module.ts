import type { ServerModule } from '../serverModule';

export const drugsModule: ServerModule = {};
