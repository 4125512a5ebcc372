import type { Attachment, StoredFile } from '@senda/domain';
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
