import type { ComponentProps } from 'react';
import { useUrlState } from '../../shared/routing';
import type { Pager } from '../../shared/ui';

const PAGE_SIZE = 15;

/** Selects the page of `allRows` that the URL names, or the last page of a shorter list. */
export function usePagedRows<Row>(allRows: Row[]): {
  rows: Row[];
  pagerProps: ComponentProps<typeof Pager>;
} {
  const url = useUrlState();
  const pageCount = Math.max(1, Math.ceil(allRows.length / PAGE_SIZE));
  const page = Math.min(url.page, pageCount);
  return {
    rows: allRows.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
    pagerProps: { page, hasNextPage: page < pageCount, onChange: url.setPage },
  };
}
