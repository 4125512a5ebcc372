import type { RealtimeClient, Unsubscribe } from '@senda/api-client';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { queryKeys } from './queryKeys';

/** Refetches the queries that socket events make stale, and all of them after a connection. */
export function invalidateOnEvents(
  realtime: Pick<RealtimeClient, 'subscribe' | 'subscribeToConnection'>,
  queryClient: QueryClient,
): Unsubscribe {
  const isRepeatNeededByKey = new Map<string, boolean>();

  /**
   * Lets a running refetch finish and then repeats it once. Restarting it for every event would
   * show nothing new for as long as events arrive faster than responses.
   */
  async function invalidateInTurn(queryKey: QueryKey): Promise<void> {
    const keyHash = JSON.stringify(queryKey);
    if (isRepeatNeededByKey.has(keyHash)) {
      isRepeatNeededByKey.set(keyHash, true);
      return;
    }
    // A request that is already running may have read the database before the change.
    isRepeatNeededByKey.set(keyHash, queryClient.isFetching({ queryKey }) > 0);
    await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    while (isRepeatNeededByKey.get(keyHash)) {
      isRepeatNeededByKey.set(keyHash, false);
      await queryClient.invalidateQueries({ queryKey });
    }
    isRepeatNeededByKey.delete(keyHash);
  }

  function invalidatePatient({ patientId }: { patientId: string }): void {
    void invalidateInTurn(queryKeys.patient(patientId));
    void invalidateInTurn(queryKeys.worklist());
  }

  const subscriptions = [
    realtime.subscribe('patient:changed', invalidatePatient),
    realtime.subscribe('content:changed', () => void invalidateInTurn(queryKeys.content())),
    realtime.subscribe('access:changed', () => void invalidateInTurn([])),
    realtime.subscribeToConnection(isConnected => {
      if (isConnected) {
        void invalidateInTurn([]);
      }
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
