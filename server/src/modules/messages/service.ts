import {
  resolveClientTime,
  type Message,
  type MessageDraft,
  type MessageSender,
  type ThreadSide,
} from '@senda/domain';
import type { Actor } from '../../access/actor';
import { ApiError } from '../../http/ApiError';
import { getRecipientUserIds, type PatientWrite } from '../sync/patientWrite';
import { toMessage } from './records';

export function getMessageSender(actor: Actor): MessageSender {
  const senderRole = actor.kind === 'patient' ? 'patient' : actor.role;
  return { senderUserId: actor.userId, senderName: actor.name, senderRole };
}

/** Stores a message once, whether it arrives by socket, by `POST /sync` or by both. */
export async function sendMessage(
  write: PatientWrite,
  sender: MessageSender,
  draft: MessageDraft & { sentAt: string },
): Promise<Message> {
  const { transaction, patient, version, now } = write;
  const storedRow = await transaction.message.findUnique({ where: { id: draft.messageId } });
  if (storedRow) {
    if (storedRow.patientId !== patient.id || storedRow.senderUserId !== sender.senderUserId) {
      throw new ApiError(409, 'duplicate_id', 'messageId belongs to another message', 'messageId');
    }
    return toMessage(storedRow);
  }

  // The patient's row lock makes the next sequence number exclusive to this write.
  const lastRow = await transaction.message.findFirst({
    where: { patientId: patient.id },
    orderBy: { sequence: 'desc' },
    select: { sequence: true },
  });
  const row = await transaction.message.create({
    data: {
      ...sender,
      id: draft.messageId,
      patientId: patient.id,
      version,
      sequence: (lastRow?.sequence ?? 0) + 1,
      body: draft.body,
      attachmentIds: draft.attachmentIds,
      sentAt: resolveClientTime(draft.sentAt, now).time,
      receivedAt: now,
    },
  });
  write.afterCommit(() => {
    const recipients = write.services.realtime.toUsers(getRecipientUserIds(patient));
    recipients.emit('message:new', { patientId: patient.id, messageId: row.id });
  });
  return toMessage(row);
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
