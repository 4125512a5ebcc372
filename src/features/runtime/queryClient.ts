import { getRetryDelayMs, isApiError, isTransientError } from '@senda/api-client';
import { QueryClient } from '@tanstack/react-query';
import type { Core } from './core';

const MAX_RETRY_COUNT = 2;

export const RECORD_QUERY_KEY = ['records'];

/** Queries of the local database run again only when it changes. */
export const LOCAL_QUERY_OPTIONS = { staleTime: Infinity, retry: false };

export function createQueryClient(core: Core): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Offline, a request fails at once with an error that the screen shows, instead of pausing.
      queries: {
        networkMode: 'always',
        retry: (retryCount, error) =>
          retryCount < MAX_RETRY_COUNT &&
          isTransientError(error) &&
          !isApiError(error, 'network_error'),
        retryDelay: retryCount => getRetryDelayMs(retryCount + 1),
      },
      mutations: { networkMode: 'always' },
    },
  });

  core.records.subscribe(async () => {
    // Invalidation alone does not restart a first fetch, which may have read the earlier data.
    await queryClient.cancelQueries({ queryKey: RECORD_QUERY_KEY });
    await queryClient.invalidateQueries({ queryKey: RECORD_QUERY_KEY });
  });

  // Events were missed while disconnected. Only queries of the server are ever stale.
  core.connection.subscribeToConnect(() => {
    void queryClient.refetchQueries({ type: 'active', stale: true });
  });

  core.lifecycle.register({
    clearData: () => {
      queryClient.removeQueries({ predicate: query => query.queryKey[1] !== 'device' });
      return Promise.resolve();
    },
  });

  return queryClient;
}
