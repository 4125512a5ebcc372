import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, queryClient } from '../../shared/api';

const FILE_URL_KEY = 'fileUrl';
const CONTENT_PATHS = {
  patient: '/attachments/{id}/content',
  centre: '/centre-files/{id}/content',
} as const;

export type FileOwner = keyof typeof CONTENT_PATHS;

// An object URL keeps its blob in memory until it is revoked.
queryClient.getQueryCache().subscribe(({ type, query }) => {
  const [keyPrefix] = query.queryKey as unknown[];
  const url: unknown = query.state.data;
  if (type === 'removed' && keyPrefix === FILE_URL_KEY && typeof url === 'string') {
    URL.revokeObjectURL(url);
  }
});

/** Downloads a file with the access token, which a `src` attribute cannot send. */
export function useFileUrl(
  owner: FileOwner,
  id: string | null,
  variant: 'full' | 'thumbnail',
): UseQueryResult<string> {
  return useQuery({
    queryKey: [FILE_URL_KEY, owner, id, variant],
    queryFn:
      id === null
        ? skipToken
        : async () =>
            URL.createObjectURL(
              await api.download(CONTENT_PATHS[owner], { params: { id }, query: { variant } }),
            ),
    // A stored file never changes.
    staleTime: query => (query.state.data ? 'static' : 0),
  });
}
