import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { queryKeys } from '../shared/api';
import { reloadAccount } from '../shared/session';

/** Keeps the session's account and centre current: as a content query, it runs when they change. */
export function AccountWatcher(): ReactNode {
  useQuery({
    queryKey: queryKeys.content('account'),
    queryFn: () => reloadAccount().then(() => null),
    initialData: null,
  });
  return null;
}
