import { isTransientError } from '@senda/api-client';
import type { QueryResult } from '../../shared/ui';

/** Once the server refuses access, the result holds that error in place of the earlier data. */
export function hideRefusedData<Data>({
  data,
  error,
  refetch,
}: QueryResult<Data>): QueryResult<Data> {
  return { data: error && !isTransientError(error) ? undefined : data, error, refetch };
}
