import type { Database } from '../../database/client';
import { Prisma } from '../../generated/prisma/client';
import { listSearchConditions } from '../patients/search';
import { loadMessages, toMessage } from './records';
import type { MessagePage, MessageQuery, ThreadPage, ThreadQuery } from './schemas';

export const CHANGE_PAGE_SIZE = 200;

/** A page ends with a whole version, because one write can change many messages. */
async function listChangedMessages(
  database: Database,
  patientId: string,
  since: number,
): Promise<MessagePage> {
  const lastRow = await database.message.findFirst({
    where: { patientId, version: { gt: since } },
    orderBy: { version: 'asc' },
    skip: CHANGE_PAGE_SIZE - 1,
    select: { version: true },
  });
  const rows = await database.message.findMany({
    where: { patientId, version: { gt: since, lte: lastRow?.version } },
    orderBy: { sequence: 'asc' },
  });
  const cursor = Math.max(since, ...rows.map(row => row.version));
  return { items: rows.map(toMessage), hasMore: lastRow !== null, cursor };
}

export async function listMessages(
  database: Database,
  patientId: string,
  { since, before, limit }: MessageQuery,
): Promise<MessagePage> {
  if (since !== undefined) {
    return listChangedMessages(database, patientId, since);
  }
  // The cursor is read first, so a concurrent write is delivered twice rather than never.
  const { version } = await database.patient.findUniqueOrThrow({
    where: { id: patientId },
    select: { version: true },
  });
  const rows = await database.message.findMany({
    where: { patientId, sequence: { lt: before } },
    orderBy: { sequence: 'desc' },
    take: limit + 1,
  });
  return {
    items: rows.slice(0, limit).reverse().map(toMessage),
    hasMore: rows.length > limit,
    cursor: version,
  };
}

type ThreadRow = Omit<ThreadPage['items'][number], 'lastMessage'> & {
  lastMessageId: string | null;
};

/** Threads with unread messages come first, then the most recent. */
export async function listThreads(
  database: Database,
  professionalId: string,
  { search, limit, offset }: ThreadQuery,
): Promise<ThreadPage> {
  const searchConditions = listSearchConditions(search);
  // A search also finds a patient without messages, so that the team can write first.
  const condition =
    searchConditions.length > 0
      ? Prisma.join(searchConditions, ' AND ')
      : Prisma.sql`latest.id IS NOT NULL`;
  const rows = await database.$queryRaw<ThreadRow[]>`
    SELECT p.id AS "patientId", p.name AS "patientName", p.record_number AS "recordNumber",
      coalesce(unread.count, 0) AS "unreadCount", latest.id AS "lastMessageId"
    FROM care_links l
    JOIN patients p ON p.id = l.patient_id
    LEFT JOIN LATERAL (
      SELECT id, received_at FROM messages WHERE patient_id = p.id ORDER BY sequence DESC LIMIT 1
    ) latest ON true
    LEFT JOIN (
      SELECT patient_id, count(*)::int FROM messages
      WHERE sender_role = 'patient' AND read_at IS NULL GROUP BY patient_id
    ) unread ON unread.patient_id = p.id
    WHERE l.professional_id = ${professionalId}::uuid AND p.deletion_requested_at IS NULL
      AND ${condition}
    ORDER BY unread.count IS NULL, latest.received_at DESC NULLS LAST, p.name, p.id
    LIMIT ${limit + 1} OFFSET ${offset}`;

  const lastMessages = await loadMessages(
    database,
    rows.flatMap(row => row.lastMessageId ?? []),
  );
  const items = rows.slice(0, limit).map(({ lastMessageId, ...thread }) => ({
    ...thread,
    lastMessage: lastMessages.find(message => message.id === lastMessageId) ?? null,
  }));
  return { items, hasMore: rows.length > limit };
}

export async function countUnreadMessages(
  database: Database,
  professionalId: string,
): Promise<number> {
  const [row] = await database.$queryRaw<{ count: number }[]>`
    SELECT count(*)::int
    FROM care_links l
    JOIN patients p ON p.id = l.patient_id
    JOIN messages m ON m.patient_id = p.id AND m.sender_role = 'patient' AND m.read_at IS NULL
    WHERE l.professional_id = ${professionalId}::uuid AND p.deletion_requested_at IS NULL`;
  return row?.count ?? 0;
}
