import type { Message, ThreadEntry, ThreadSide } from '@senda/domain';
import type { AttachmentDraft } from '../attachments/useAttachmentDraft';

/** One conversation, as the patient or a professional uses it. */
export interface Thread {
  side: ThreadSide;
  query: { data: ThreadEntry[] | undefined; error: unknown; refetch: () => unknown };
  hasOlder: boolean;
  loadOlder: () => void;
  sendMessage: (messageId: string, body: string, attachments: AttachmentDraft) => Promise<void>;
  retryMessage: (message: Message) => Promise<void> | void;
  discardMessage: (message: Message) => Promise<void> | void;
  /** Null while a read cannot be recorded. Its identity is stable otherwise. */
  markRead: ((messageIds: string[]) => Promise<unknown>) | null;
}
