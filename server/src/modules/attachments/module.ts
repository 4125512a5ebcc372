import type { Attachment } from '@senda/domain';
import type { Database } from '../../database/client';
import type { ServerModule } from '../serverModule';
import { toAttachment } from './records';
import { attachmentRoutes } from './routes';

async function loadAttachments(database: Database, ids: string[]): Promise<Attachment[]> {
  const rows = await database.attachment.findMany({ where: { id: { in: ids } } });
  return rows.map(toAttachment);
}

export const attachmentsModule: ServerModule = {
  routes: attachmentRoutes,
  recordSources: { attachment: { table: 'attachments', load: loadAttachments } },
};
