import {
  createPendingMessage,
  listThreadEntries,
  type Message,
  type ThreadEntry,
} from '@senda/domain';
import { useCallback, useMemo, useState } from 'react';
import { useAppSelector, useRuntime } from '../runtime/RuntimeContext';
import { useSession } from '../session/hooks';
import { usePatient, useRecordQuery } from '../sync/hooks';
import { selectRejectedEntries } from '../sync/syncSlice';
import { queryLatestMessages, queryUnreadMessages } from './queries';
import type { Thread } from './thread';

export const MESSAGE_PAGE_SIZE = 40;

export function useUnreadMessageCount(): number {
  const query = useRecordQuery(
    ['messages', 'unreadCount'],
    async store => (await queryUnreadMessages(store)).length,
  );
  return query.data ?? 0;
}

function useFailedEntries(): (ThreadEntry & { operationId: string })[] {
  const rejectedEntries = useAppSelector(selectRejectedEntries);
  const { id: patientId, name: senderName } = usePatient();
  const senderUserId = useSession().account?.userId ?? '';
  return useMemo(
    () =>
      rejectedEntries.flatMap(({ operation: { id, type, payload, occurredAt } }) => {
        if (type !== 'message.send') {
          return [];
        }
        const message = createPendingMessage(
          { ...payload, patientId, sentAt: occurredAt },
          { senderUserId, senderName, senderRole: 'patient' },
        );
        return [{ message, status: 'failed', operationId: id }];
      }),
    [rejectedEntries, patientId, senderName, senderUserId],
  );
}

/** The patient's thread, read from the local records and written through the sync queue. */
export function usePatientThread(): Thread {
  const { enqueueOperation, records } = useRuntime();
  const failedEntries = useFailedEntries();
  const [limit, setLimit] = useState(MESSAGE_PAGE_SIZE);
  const {
    data: messages,
    error,
    refetch,
  } = useRecordQuery(['messages', 'latest', limit], store => queryLatestMessages(store, limit), {
    keepPreviousData: true,
  });
  const entries = useMemo(
    () => messages && listThreadEntries(messages, failedEntries),
    [messages, failedEntries],
  );
  const markRead = useCallback(
    (messageIds: string[]) => enqueueOperation('message.read', { messageIds }),
    [enqueueOperation],
  );

  async function discardMessage({ id }: Message): Promise<void> {
    for (const { operationId } of failedEntries.filter(({ message }) => message.id === id)) {
      await records.discardRejection(operationId);
    }
  }

  return {
    side: 'patient',
    query: { data: entries, error, refetch },
    hasOlder: (messages?.[0]?.sequence ?? 0) > 1,
    loadOlder: () => setLimit((messages?.length ?? 0) + MESSAGE_PAGE_SIZE),
    sendMessage: async (messageId, body, attachments) => {
      await enqueueOperation('message.send', { messageId, body, attachmentIds: attachments.ids });
      await attachments.enqueue();
    },
    retryMessage: async message => {
      const { id: messageId, body, attachmentIds } = message;
      await enqueueOperation('message.send', { messageId, body, attachmentIds });
      await discardMessage(message);
    },
    discardMessage,
    markRead,
  };
}
