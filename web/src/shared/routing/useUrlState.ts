import { useSearchParams } from 'react-router';
import { getSearchText, storeSearchText } from './searchTexts';

const PAGE_SIZE = 25;
const SEARCH_PARAM = 'q';

interface UrlState {
  /** The 1-based `page` parameter. */
  page: number;
  pageRange: { limit: number; offset: number };
  getText: (name: string) => string;
  /** Returns the parameter when it is one of `options`, and otherwise the first option. */
  getOption: <Option extends string>(
    name: string,
    options: readonly [Option, ...Option[]],
  ) => Option;
  /** Sets parameters, removes those set to '' and returns to the first page. */
  update: (changes: Record<string, string>) => void;
  setPage: (page: number) => void;
}

/**
 * Keeps a list's filters and page in the URL, so that Back and bookmarks restore them.
 * Only Back restores the search parameter `q`, whose text stays in memory.
 */
export function useUrlState(): UrlState {
  const [searchParams, setSearchParams] = useSearchParams();
  const pageParam = Number(searchParams.get('page'));
  const page = Number.isInteger(pageParam) && pageParam > 0 ? pageParam : 1;

  function getText(name: string): string {
    const value = searchParams.get(name) ?? '';
    return name === SEARCH_PARAM ? getSearchText(value) : value;
  }

  function updateParams(changes: Record<string, string>): void {
    const searchText = changes[SEARCH_PARAM];
    const entries = Object.entries({
      ...Object.fromEntries(searchParams),
      page: '',
      ...changes,
      ...(searchText !== undefined && { [SEARCH_PARAM]: storeSearchText(searchText) }),
    });
    setSearchParams(
      entries.filter(([, value]) => value !== ''),
      { replace: true },
    );
  }

  return {
    page,
    pageRange: { limit: PAGE_SIZE, offset: (page - 1) * PAGE_SIZE },
    getText,
    getOption: (name, options) =>
      options.find(option => option === searchParams.get(name)) ?? options[0],
    update: updateParams,
    setPage: nextPage => updateParams({ page: nextPage === 1 ? '' : String(nextPage) }),
  };
}
