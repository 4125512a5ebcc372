import { useSyncExternalStore } from 'react';
import { serverClock } from './serverClock';

/** The server's time, renewed every 15 s. An event handler calls `serverClock.now()` instead. */
export function useNow(): Date {
  return useSyncExternalStore(serverClock.subscribe, serverClock.getSnapshot);
}
