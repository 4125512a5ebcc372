import { useSearchParams } from 'react-router';

interface UrlState {
  /** The 1-based `page` parameter. */
  page: number;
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
  const page = Number(searchParams.get('page'));

  function updateParams(changes: Record<string, string>): void {
    const entries = Object.entries({ ...Object.fromEntries(searchParams), page: '', ...changes });
    setSearchParams(
      entries.filter(([, value]) => value !== ''),
      { replace: true },
    );
  }

  return {
    page: Number.isInteger(page) && page > 0 ? page : 1,
    getText: name => searchParams.get(name) ?? '',
    getOption: (name, options) =>
      options.find(option => option === searchParams.get(name)) ?? options[0],
    update: updateParams,
    setPage: nextPage => updateParams({ page: nextPage === 1 ? '' : String(nextPage) }),
  };
}
