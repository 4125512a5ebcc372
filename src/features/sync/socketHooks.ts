import type { RealtimeClient } from '@senda/api-client';
import type { ServerEvents } from '@senda/domain';
import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';

/** Null while nobody who may connect is signed in. */
function useSocket(): RealtimeClient | null {
  const { connection } = useRuntime();
  return useSyncExternalStore(connection.subscribe, connection.getSocket);
}

/** Null also while the connection is down. */
export function useConnectedSocket(): RealtimeClient | null {
  const socket = useSocket();
  const subscribe = useCallback(
    (listener: () => void) => socket?.subscribeToConnection(listener) ?? (() => undefined),
    [socket],
  );
  return useSyncExternalStore(subscribe, () => (socket?.isConnected() ? socket : null));
}

export function useSocketEvent<Event extends keyof ServerEvents>(
  event: Event,
  listener: ServerEvents[Event],
): void {
  const socket = useSocket();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => socket?.subscribe(event, handleEvent), [socket, event]);
}
