import {
  fetchOlderMessages,
  fetchThread,
  isApiError,
  isTransientError,
  type LoadedThread,
  type Schemas,
} from '@senda/api-client';
import { createPendingMessage, listThreadEntries } from '@senda/domain';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useServices } from '../../shared/services';
import { useRuntime } from '../runtime/RuntimeContext';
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

/** A professional's view of one patient's thread, read from the server. */
export function useTeamThread(patientId: string): Thread {
  const { api, teamOutbox } = useRuntime();
  const { clock } = useServices();
  const { account } = useSession();
  const socket = useConnectedSocket();
  const queryClient = useQueryClient();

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

  const outboxEntries = useSyncExternalStore(teamOutbox.subscribe, teamOutbox.getEntries);
  const entries = useMemo(
    () =>
      thread &&
      listThreadEntries(
        thread.messages,
        outboxEntries.filter(entry => entry.message.patientId === patientId),
      ),
    [thread, outboxEntries, patientId],
  );
  const markRead = useCallback(
    async (messageIds: string[]) =>
      socket?.markMessagesRead({ patientId, messageIds, readAt: clock.now().toISOString() }),
    [socket, patientId, clock],
  );

  return {
    side: 'team',
    query: { data: entries, error, refetch },
    hasOlder: thread?.hasOlder ?? false,
    loadOlder: () => {
      if (thread && !olderPage.isPending) {
        olderPage.mutate(thread);
      }
    },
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
      teamOutbox.addMessage(createPendingMessage(event, sender));
    },
    retryMessage: message => teamOutbox.addMessage(message),
    discardMessage: message => teamOutbox.discardMessage(message.id),
    markRead: socket && markRead,
  };
}
