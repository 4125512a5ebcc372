import { getLocalDate } from '../common';
import type { Message, SenderRole, SendMessageEvent } from './schemas';

/** A thread has two sides. The care team shares one, so any member's read counts for all. */
export type ThreadSide = 'patient' | 'team';

export type MessageStatus = 'pending' | 'sent' | 'read' | 'failed';

export type MessageSender = Pick<Message, 'senderUserId' | 'senderName' | 'senderRole'>;

export function getThreadSide(role: SenderRole): ThreadSide {
  return role === 'patient' ? 'patient' : 'team';
}

export function isMessageUnread(message: Message, readerSide: ThreadSide): boolean {
  return message.readAt === null && getThreadSide(message.senderRole) !== readerSide;
}

export function getMessageStatus(message: Message): MessageStatus {
  if (message.readAt !== null) {
    return 'read';
  }
  return message.receivedAt === null ? 'pending' : 'sent';
}

/** Builds the message that its sender sees before the server has stored it. */
export function createPendingMessage(
  event: SendMessageEvent,
  sender: MessageSender,
  sequence = 0,
): Message {
  const { messageId, ...content } = event;
  return { id: messageId, sequence, ...content, ...sender, receivedAt: null, readAt: null };
}

export interface ThreadEntry {
  message: Message;
  status: MessageStatus;
}

/** Lists `messages`, followed by the entries of this device that they do not include yet. */
export function listThreadEntries(messages: Message[], localEntries: ThreadEntry[]): ThreadEntry[] {
  const messageIds = new Set(messages.map(message => message.id));
  const lastSequence = messages.at(-1)?.sequence ?? 0;
  return [
    ...messages.map(message => ({ message, status: getMessageStatus(message) })),
    ...localEntries.filter(
      ({ message, status }) =>
        !messageIds.has(message.id) && (status !== 'sent' || message.sequence > lastSequence),
    ),
  ];
}

export interface ThreadRow extends ThreadEntry {
  /** The local date to show above the message, when it differs from the previous message's. */
  separatorDate: string | null;
  /** False when the previous message has the same sender and date. */
  isFirstOfSender: boolean;
}

/** Adds day separators and sender grouping to `entries`, which are in thread order. */
export function createThreadRows(entries: ThreadEntry[], timeZone: string): ThreadRow[] {
  const localDates = entries.map(entry => getLocalDate(entry.message.sentAt, timeZone));
  return entries.map((entry, index) => {
    const isFirstOfDay = localDates[index] !== localDates[index - 1];
    const previousSenderId = entries[index - 1]?.message.senderUserId;
    return {
      ...entry,
      separatorDate: isFirstOfDay ? (localDates[index] ?? null) : null,
      isFirstOfSender: isFirstOfDay || previousSenderId !== entry.message.senderUserId,
    };
  });
}
