import type { TimelineCategory, TimelineEntry } from '@senda/domain';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { api, queryKeys } from '../../../shared/api';

export function useTimeline(
  patientId: string,
  filter: { category?: TimelineCategory; limit?: number },
): UseInfiniteQueryResult<TimelineEntry[]> {
  return useInfiniteQuery({
    queryKey: queryKeys.patient(patientId, 'timeline', filter),
    queryFn: ({ pageParam }) =>
      api.get('/patients/{patientId}/timeline', {
        params: { patientId },
        query: { ...filter, before: pageParam || undefined },
      }),
    initialPageParam: '',
    getNextPageParam: page => page.nextBefore,
    select: data => data.pages.flatMap(page => page.items),
  });
}
