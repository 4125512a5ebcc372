import type { ServerModule } from '../serverModule';

export const symptomsModule: ServerModule = {};
