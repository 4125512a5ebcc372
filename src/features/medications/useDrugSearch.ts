import { searchDrugs, type Drug, type DrugCatalog } from '@senda/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useApi, useIsOffline } from '../sync/hooks';

const DEBOUNCE_DELAY_MS = 300;
const RESULT_LIMIT = 8;

/** Answers at once from the synced table, then from the server, which may have newer drugs. */
export function useDrugSearch(catalog: DrugCatalog, query: string): Drug[] {
  const api = useApi();
  const isOffline = useIsOffline();
  const [debouncedQuery, setDebouncedQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const { data } = useQuery({
    queryKey: ['drugSearch', query],
    queryFn: ({ signal }) =>
      api.get('/drugs', { query: { q: query, limit: RESULT_LIMIT }, signal }),
    enabled: query !== '' && query === debouncedQuery && !isOffline,
    retry: false,
  });
  return data?.items ?? searchDrugs(catalog, query, RESULT_LIMIT);
}
