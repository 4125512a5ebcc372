import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../shared/services';
import type { FileReference } from '../navigation/params/attachments';
import { useSession } from '../session/hooks';
import { useApi } from '../sync/hooks';
import { findLocalUri, getFileLocation } from './localFiles';
import { useTemporaryFileUri } from './useTemporaryFileUri';

const CONTENT_PATHS = {
  patient: '/attachments/{id}/content',
  centre: '/centre-files/{id}/content',
} as const;

/** Resolves to a local copy of `file`, which is downloaded once and then also works offline. */
function useCachedFileUri(
  file: FileReference | null,
  variant: 'full' | 'thumbnail',
): UseQueryResult<string> {
  const { fileStorage } = useServices();
  const api = useApi();

  async function resolveUri({ owner, id, kind }: FileReference): Promise<string> {
    const cachedId = variant === 'full' ? id : `${id}-${variant}`;
    const location = getFileLocation({ id: cachedId, kind }, 'cache');
    const url = api.createUrl(CONTENT_PATHS[owner], { params: { id }, query: { variant } });
    return (
      (await findLocalUri(fileStorage, { id, kind })) ??
      (await fileStorage.findUri(location)) ??
      api.withAccessToken(accessToken => fileStorage.downloadFile(url, accessToken, location))
    );
  }

  return useQuery({
    queryKey: ['fileUri', file?.id, variant],
    queryFn: file ? () => resolveUri(file) : skipToken,
    staleTime: Infinity,
    // A file moves when it is queued and when it is sent, and the system may empty the cache.
    refetchOnMount: 'always',
  });
}

/** Resolves to a URI that shows `file`. Professional mode caches no patient's file. */
export function useFileUri(
  file: FileReference | null,
  variant: 'full' | 'thumbnail' = 'full',
): UseQueryResult<string> {
  const isTemporary = useSession().account?.kind !== 'patient' && file?.owner === 'patient';
  const temporaryQuery = useTemporaryFileUri(isTemporary ? file : null, variant);
  const cachedQuery = useCachedFileUri(isTemporary ? null : file, variant);
  return isTemporary ? temporaryQuery : cachedQuery;
}
