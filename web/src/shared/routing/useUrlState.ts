import { useSearchParams } from 'react-router';

const PAGE_SIZE = 25;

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

/** Keeps a list's search, filters and page in the URL, so that Back and bookmarks restore them. */
export function useUrlState(): UrlState {
  const [searchParams, setSearchParams] = useSearchParams();
  const pageParam = Number(searchParams.get('page'));
  const page = Number.isInteger(pageParam) && pageParam > 0 ? pageParam : 1;

  function updateParams(changes: Record<string, string>): void {
    const entries = Object.entries({ ...Object.fromEntries(searchParams), page: '', ...changes });
    setSearchParams(
      entries.filter(([, value]) => value !== ''),
      { replace: true },
    );
  }

  return {
    page,
    pageRange: { limit: PAGE_SIZE, offset: (page - 1) * PAGE_SIZE },
    getText: name => searchParams.get(name) ?? '',
    getOption: (name, options) =>
      options.find(option => option === searchParams.get(name)) ?? options[0],
    update: updateParams,
    setPage: nextPage => updateParams({ page: nextPage === 1 ? '' : String(nextPage) }),
  };
}
