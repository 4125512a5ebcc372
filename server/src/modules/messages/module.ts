import type { ServerModule } from '../serverModule';
import { messageOperationHandlers, messageOperationPlanners } from './operationHandlers';
import { loadMessages } from './records';
import { messageRoutes } from './routes';
import { messageSocketEvents } from './socketEvents';

export const messagesModule: ServerModule = {
  routes: messageRoutes,
  operationHandlers: messageOperationHandlers,
  operationPlanners: messageOperationPlanners,
  recordSources: { message: { table: 'messages', load: loadMessages } },
  socketEvents: messageSocketEvents,
};
