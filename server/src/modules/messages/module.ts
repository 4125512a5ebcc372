import type { ServerModule } from '../serverModule';

export const messagesModule: ServerModule = {};
