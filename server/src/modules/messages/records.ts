import { senderRoleSchema, type Message } from '@senda/domain';
import type { Database } from '../../database/client';
import { toNullableInstant } from '../../database/conversions';
import type { Message as MessageRow } from '../../generated/prisma/client';

export function toMessage(row: MessageRow): Message {
  return {
    id: row.id,
    patientId: row.patientId,
    sequence: row.sequence,
    senderUserId: row.senderUserId,
    senderName: row.senderName,
    senderRole: senderRoleSchema.parse(row.senderRole),
    body: row.body,
    attachmentIds: row.attachmentIds,
    sentAt: row.sentAt.toISOString(),
    receivedAt: row.receivedAt.toISOString(),
    readAt: toNullableInstant(row.readAt),
  };
}

export async function loadMessages(database: Database, ids: string[]): Promise<Message[]> {
  const rows = await database.message.findMany({ where: { id: { in: ids } } });
  return rows.map(toMessage);
}
