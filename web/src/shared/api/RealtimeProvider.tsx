import { createRealtimeClient, type RealtimeClient } from '@senda/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { api } from './client';
import { invalidateOnEvents } from './invalidateOnEvents';
import { RealtimeContext } from './realtimeContext';

/** Holds one socket for as long as it is mounted. */
export function RealtimeProvider({ children }: { children: ReactNode }): ReactNode {
  const queryClient = useQueryClient();
  const [realtime, setRealtime] = useState<RealtimeClient | null>(null);

  useEffect(() => {
    const client = createRealtimeClient({ url: '', api });
    const stopInvalidating = invalidateOnEvents(client, queryClient);
    const stopWatching = client.subscribeToConnection(() => setRealtime(client));
    return () => {
      stopInvalidating();
      stopWatching();
      client.close();
    };
  }, [queryClient]);

  return <RealtimeContext value={realtime}>{children}</RealtimeContext>;
}
