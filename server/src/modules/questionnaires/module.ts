import type { ServerModule } from '../serverModule';

export const questionnairesModule: ServerModule = {};
