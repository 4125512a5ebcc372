import type { ServerModule } from '../serverModule';

export const auditModule: ServerModule = {};
