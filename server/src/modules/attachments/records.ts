import type { Attachment, StoredFile } from '@senda/domain';
import type { Database } from '../../database/client';
import type {
  Attachment as AttachmentRow,
  CentreFile as CentreFileRow,
} from '../../generated/prisma/client';

export function toStoredFile(row: AttachmentRow | CentreFileRow): StoredFile {
  return {
    id: row.id,
    kind: row.kind,
    mimeType: row.mimeType,
    fileName: row.fileName,
    sizeBytes: row.sizeBytes,
    createdAt: row.createdAt.toISOString(),
  };
}

export function toAttachment(row: AttachmentRow): Attachment {
  return { ...toStoredFile(row), parentType: row.parentType, parentId: row.parentId };
}

export async function loadAttachments(database: Database, ids: string[]): Promise<Attachment[]> {
  const rows = await database.attachment.findMany({ where: { id: { in: ids } } });
  return rows.map(toAttachment);
}
