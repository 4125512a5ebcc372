import {
  resolveClientTime,
  type Message,
  type MessageDraft,
  type MessageSender,
  type ThreadSide,
} from '@senda/domain';
import type { Actor } from '../../access/actor';
import { Prisma } from '../../generated/prisma/client';
import { ApiError } from '../../http/ApiError';
import { executePlan, type WritePlan } from '../sync/patientStatements';
import { getRecipientUserIds, type PatientWrite } from '../sync/patientWrite';
import { toMessage } from './records';

export function getMessageSender(actor: Actor): MessageSender {
  const senderRole = actor.kind === 'patient' ? 'patient' : actor.role;
  return { senderUserId: actor.userId, senderName: actor.name, senderRole };
}

/** The plan fails with a unique violation when `messageId` is already stored. */
export function planMessage(
  sender: MessageSender,
  { messageId, body, attachmentIds, sentAt }: MessageDraft & { sentAt: string },
  now: Date,
): WritePlan {
  // The patient's version makes the next sequence number exclusive to this write.
  const insert = Prisma.sql`
    INSERT INTO messages (
      patient_id, version, sequence, id, sender_user_id, sender_name, sender_role, body,
      attachment_ids, sent_at, received_at)
    SELECT patient.id, patient.version,
      (SELECT coalesce(max(sequence), 0) + 1 FROM messages WHERE patient_id = patient.id),
      ${messageId}::uuid, ${sender.senderUserId}::uuid, ${sender.senderName}, ${sender.senderRole},
      ${body}, ${attachmentIds}::uuid[], ${resolveClientTime(sentAt, now).time}::timestamptz,
      ${now.toISOString()}::timestamptz
    FROM patient`;
  return {
    statements: [insert],
    emitEvent: (realtime, patient) =>
      realtime
        .toUsers(getRecipientUserIds(patient))
        .emit('message:new', { patientId: patient.id, messageId }),
  };
}

/** Stores a message once, whether it arrives by socket, by `POST /sync` or by both. */
export async function sendMessage(
  write: PatientWrite,
  sender: MessageSender,
  draft: MessageDraft & { sentAt: string },
): Promise<Message> {
  const { transaction, patient, now } = write;
  const where = { id: draft.messageId };
  const storedRow = await transaction.message.findUnique({ where });
  if (storedRow) {
    if (storedRow.patientId !== patient.id || storedRow.senderUserId !== sender.senderUserId) {
      throw new ApiError(409, 'duplicate_id', 'messageId belongs to another message', 'messageId');
    }
    return toMessage(storedRow);
  }
  await executePlan(write, planMessage(sender, draft, now));
  return toMessage(await transaction.message.findUniqueOrThrow({ where }));
}

/** Ignores ids that are unknown, already read or of the reader's own side. */
export async function markMessagesRead(
  write: PatientWrite,
  readerSide: ThreadSide,
  read: { messageIds: string[]; readAt: string },
): Promise<void> {
  const { transaction, patient, version, now } = write;
  const readAt = resolveClientTime(read.readAt, now).time;
  const rows = await transaction.message.updateManyAndReturn({
    where: {
      id: { in: read.messageIds },
      patientId: patient.id,
      senderRole: readerSide === 'team' ? 'patient' : { not: 'patient' },
      readAt: null,
    },
    data: { readAt, version },
    select: { id: true },
  });
  if (rows.length > 0) {
    write.afterCommit(() => {
      const recipients = write.services.realtime.toUsers(getRecipientUserIds(patient));
      recipients.emit('message:read', {
        patientId: patient.id,
        messageIds: rows.map(row => row.id),
        readAt,
      });
    });
  }
}
