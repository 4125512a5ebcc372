import { isTransientError } from '@senda/api-client';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { handleSessionLockError } from './errors';

const MAX_RETRY_COUNT = 2;
const STALE_TIME_MS = 30_000;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleSessionLockError }),
  mutationCache: new MutationCache({ onError: handleSessionLockError }),
  defaultOptions: {
    // 'always' fails a request while offline. The default would hold it, showing nothing, and
    // could apply a clinical decision long after it was made.
    mutations: { networkMode: 'always' },
    queries: {
      networkMode: 'always',
      staleTime: STALE_TIME_MS,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
    },
  },
});
