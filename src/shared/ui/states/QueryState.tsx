import type { ReactElement, ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

/** The part of a React Query result that decides what to show. */
export interface QueryResult<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused?: boolean;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the data when there is any, even after a failed refetch; else the error or the skeleton. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryStateProps<Data>): ReactElement {
  if (query.data !== undefined) {
    return <>{children(query.data)}</>;
  }
  const error = query.isPaused ? 'network_error' : query.error;
  return error ? <ErrorState error={error} onRetry={() => query.refetch()} /> : <>{skeleton}</>;
}
