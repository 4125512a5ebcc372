import type { ReactElement, ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './skeletonLayouts';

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
  /** For one of several sections of a screen: an error takes a banner's room. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows the data when there is any, even after a failed refetch; else the error or the skeleton. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonList />,
  isCompact,
  children,
}: QueryStateProps<Data>): ReactElement {
  if (query.data !== undefined) {
    return <>{children(query.data)}</>;
  }
  const error = query.isPaused ? 'network_error' : query.error;
  return error ? (
    <ErrorState error={error} isCompact={isCompact} onRetry={() => query.refetch()} />
  ) : (
    <>{skeleton}</>
  );
}
