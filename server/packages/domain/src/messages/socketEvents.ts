import type { ReadMessagesEvent } from './schemas';

export type SocketAcknowledgement<Data> =
  { data: Data } | { error: { status: number; code: string; message: string; field?: string } };

export type MessageServerEvents = {
  /** Carries no text: the recipient fetches it, so that every read of a message is audited. */
  'message:new': (event: { patientId: string; messageId: string }) => void;
  'message:read': (event: ReadMessagesEvent) => void;
};
