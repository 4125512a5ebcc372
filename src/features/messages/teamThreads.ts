import {
  fetchOlderMessages,
  fetchThread,
  isApiError,
  isTransientError,
  type LoadedThread,
  type Schemas,
} from '@senda/api-client';
import {
  createPendingMessage,
  listThreadEntries,
  type Message,
  type ThreadEntry,
} from '@senda/domain';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { useServices } from '../../shared/services';
import { useSession } from '../session/hooks';
import { useApi } from '../sync/hooks';
import { useConnectedSocket, useSocketEvent } from '../sync/socketHooks';
import type { Thread } from './thread';

const THREAD_PAGE_SIZE = 30;

export type ThreadSummary = Schemas['MessageThread'];

function useRefetchOnMessageEvents(queryKey: QueryKey, patientId?: string): void {
  const queryClient = useQueryClient();

  function refetchQuery(event: { patientId: string }): void {
    if (event.patientId === (patientId ?? event.patientId)) {
      // A first fetch that is still running may have read the thread before this event.
      void queryClient
        .cancelQueries({ queryKey })
        .then(() => queryClient.invalidateQueries({ queryKey }));
    }
  }

  useSocketEvent('message:new', refetchQuery);
  useSocketEvent('message:read', refetchQuery);
}

export function useTeamUnreadCount(): number {
  const api = useApi();
  const queryKey = ['messages', 'unreadCount'];
  useRefetchOnMessageEvents(queryKey);
  return (
    useQuery({ queryKey, queryFn: () => api.get('/messages/unread-count') }).data?.unreadCount ?? 0
  );
}

export function useThreadSummaries(search: string): UseInfiniteQueryResult<ThreadSummary[]> {
  const api = useApi();
  const queryKey = ['messages', 'threads', search];
  useRefetchOnMessageEvents(queryKey);
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: offset, signal }) =>
      api.get('/message-threads', { query: { search, offset, limit: THREAD_PAGE_SIZE }, signal }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => (page.hasMore ? offset + THREAD_PAGE_SIZE : null),
    select: ({ pages }) => pages.flatMap(page => page.items),
    placeholderData: keepPreviousData,
  });
}

/**
 * A professional's view of one patient's thread, read from the server. A reply is sent at once or
 * fails visibly, because one that waited in memory would be lost unnoticed if the app were killed.
 */
export function useTeamThread(patientId: string): Thread {
  const api = useApi();
  const { clock } = useServices();
  const { account } = useSession();
  const socket = useConnectedSocket();
  const queryClient = useQueryClient();
  const [ownEntries, setOwnEntries] = useState<ThreadEntry[]>([]);

  const queryKey = ['messages', 'thread', patientId];
  useRefetchOnMessageEvents(queryKey, patientId);
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: () => fetchThread(api, patientId, queryClient.getQueryData(queryKey)),
  });
  // Loaded messages must not stay on screen once the server refuses the thread.
  const thread = isApiError(error) && !isTransientError(error) ? undefined : data;
  const olderPage = useMutation({
    mutationFn: async (loadedThread: LoadedThread) =>
      queryClient.setQueryData(queryKey, await fetchOlderMessages(api, patientId, loadedThread)),
  });

  const entries = useMemo(
    () => thread && listThreadEntries(thread.messages, ownEntries),
    [thread, ownEntries],
  );
  const markRead = useCallback(
    async (messageIds: string[]) =>
      socket?.markMessagesRead({ patientId, messageIds, readAt: clock.now().toISOString() }),
    [socket, patientId, clock],
  );

  function discardMessage({ id }: Message): void {
    setOwnEntries(currentEntries => currentEntries.filter(({ message }) => message.id !== id));
  }

  function replaceEntry(entry: ThreadEntry): void {
    discardMessage(entry.message);
    setOwnEntries(currentEntries => [...currentEntries, entry]);
  }

  async function deliverMessage(message: Message): Promise<void> {
    const { id: messageId, body, attachmentIds, sentAt } = message;
    replaceEntry({ message, status: 'pending' });
    const sentMessage = await socket
      ?.sendMessage({ messageId, patientId, body, attachmentIds, sentAt })
      .catch(() => null);
    replaceEntry(
      sentMessage ? { message: sentMessage, status: 'sent' } : { message, status: 'failed' },
    );
  }

  return {
    side: 'team',
    query: { data: entries, error, refetch },
    hasOlder: thread?.hasOlder ?? false,
    loadOlder: () => {
      if (thread && !olderPage.isPending) {
        olderPage.mutate(thread);
      }
    },
    canSend: socket !== null,
    sendMessage: async (messageId, body, attachments) => {
      if (account?.kind !== 'professional') {
        throw new Error('useTeamThread requires a signed-in professional');
      }
      await attachments.upload(patientId);
      const event = {
        messageId,
        patientId,
        body,
        attachmentIds: attachments.ids,
        sentAt: clock.now().toISOString(),
      };
      const sender = {
        senderUserId: account.userId,
        senderName: account.name,
        senderRole: account.role,
      };
      void deliverMessage(createPendingMessage(event, sender));
    },
    retryMessage: deliverMessage,
    discardMessage,
    markRead: socket && markRead,
  };
}
