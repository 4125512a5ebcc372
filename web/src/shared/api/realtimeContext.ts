import type { RealtimeClient } from '@senda/api-client';
import type { ServerEvents } from '@senda/domain';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useSyncExternalStore,
} from 'react';

export const RealtimeContext = createContext<RealtimeClient | null>(null);

/** The session's socket; null until it first connects. */
export function useRealtime(): RealtimeClient | null {
  return use(RealtimeContext);
}

export function useIsConnected(): boolean {
  const realtime = useRealtime();
  const subscribe = useCallback(
    (listener: () => void) => realtime?.subscribeToConnection(listener) ?? (() => undefined),
    [realtime],
  );
  return useSyncExternalStore(subscribe, () => realtime?.isConnected() ?? false);
}

export function useSocketEvent<Event extends keyof ServerEvents>(
  event: Event,
  listener: ServerEvents[Event],
): void {
  const realtime = useRealtime();
  const handleEvent = useEffectEvent(listener);

  useEffect(() => realtime?.subscribe(event, handleEvent), [realtime, event]);
}
