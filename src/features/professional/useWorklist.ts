import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { getWorklistKey } from './queryKeys';

const PAGE_SIZE = 30;

type FetchPage<Item> = (
  page: { limit: number; offset: number },
  signal: AbortSignal,
) => Promise<{ items: Item[] }>;

/** A list that the server pages by offset. A row that moves between pages is shown once. */
export function useWorklist<Item extends { id: string }>(
  keyParts: unknown[],
  fetchPage: FetchPage<Item>,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    queryKey: getWorklistKey(...keyParts),
    queryFn: ({ pageParam: offset, signal }) => fetchPage({ limit: PAGE_SIZE, offset }, signal),
    initialPageParam: 0,
    getNextPageParam: ({ items }, _pages, offset) =>
      items.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
    select: ({ pages }) => [
      ...new Map(pages.flatMap(page => page.items).map(item => [item.id, item])).values(),
    ],
  });
}
