import type { ServerModule } from '../serverModule';
import { loadAttachments } from './records';
import { attachmentRoutes } from './routes';

export const attachmentsModule: ServerModule = {
  routes: attachmentRoutes,
  recordSources: { attachment: { table: 'attachments', load: loadAttachments } },
};
