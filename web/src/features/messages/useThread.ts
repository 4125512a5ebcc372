import { fetchOlderMessages, fetchThread, type LoadedThread } from '@senda/api-client';
import { listThreadEntries, type ThreadEntry } from '@senda/domain';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { api, queryKeys, useErrorToast } from '../../shared/api';
import { useMessageOutbox } from './useMessageOutbox';

export interface Thread {
  query: UseQueryResult<LoadedThread>;
  /** The loaded messages, followed by those that this browser has not finished sending. */
  entries: ThreadEntry[];
  isLoadingOlder: boolean;
  loadOlder: () => void;
}

export function useThread(patientId: string): Thread {
  const queryClient = useQueryClient();
  const { showError, hideError } = useErrorToast();
  const outbox = useMessageOutbox();
  const outboxEntries = useSyncExternalStore(outbox.subscribe, outbox.getEntries);
  const queryKey = queryKeys.patient(patientId, 'messages');
  const query = useQuery({
    queryKey,
    queryFn: () => fetchThread(api, patientId, queryClient.getQueryData(queryKey)),
  });
  const olderPage = useMutation({
    mutationFn: async (thread: LoadedThread) =>
      queryClient.setQueryData(queryKey, await fetchOlderMessages(api, patientId, thread)),
    onMutate: hideError,
    onError: showError,
  });

  return {
    query,
    entries: listThreadEntries(
      query.data?.messages ?? [],
      outboxEntries.filter(entry => entry.message.patientId === patientId),
    ),
    isLoadingOlder: olderPage.isPending,
    loadOlder: () => query.data && olderPage.mutate(query.data),
  };
}
