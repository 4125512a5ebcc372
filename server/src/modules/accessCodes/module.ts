import type { ServerModule } from '../serverModule';

export const accessCodesModule: ServerModule = {};
