import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { useServices } from '../../shared/services';
import { useApi } from '../sync/hooks';
import { FileError } from './fileError';
import { findLocalUri, getFileLocation, type FileIdentity } from './localFiles';

const CONTENT_PATH = '/attachments/{id}/content';

function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new FileError('file_unreadable'));
    reader.readAsDataURL(blob);
  });
}

/**
 * Resolves to a copy of a patient's attachment that lasts while the caller is mounted. An image
 * stays in memory; the native video and PDF views need a file.
 */
export function useTemporaryFileUri(
  file: FileIdentity | null,
  variant: 'full' | 'thumbnail',
): UseQueryResult<string> {
  const { fileStorage } = useServices();
  const api = useApi();
  const copyId = `temporary-${useId().replace(/\W/g, '')}`;
  const fileKind = file?.kind;

  async function downloadCopy({ id, kind }: FileIdentity, signal: AbortSignal): Promise<string> {
    const request = { params: { id }, query: { variant } };
    if (kind === 'image') {
      return readDataUri(await api.download(CONTENT_PATH, { ...request, signal }));
    }
    const location = getFileLocation({ id: copyId, kind }, 'cache');
    const uri = await api.withAccessToken(accessToken =>
      fileStorage.downloadFile(api.createUrl(CONTENT_PATH, request), accessToken, location),
    );
    // The caller unmounted during the download, when there was no file to delete yet.
    if (signal.aborted) {
      await fileStorage.deleteFile(location);
    }
    return uri;
  }

  useEffect(
    () => () => {
      if (fileKind && fileKind !== 'image') {
        const location = getFileLocation({ id: copyId, kind: fileKind }, 'cache');
        // After a failure, `useFileCleanup` deletes the file or reports the error.
        fileStorage.deleteFile(location).catch(() => undefined);
      }
    },
    [fileStorage, copyId, fileKind],
  );

  return useQuery({
    queryKey: ['temporaryFileUri', copyId, file?.id, variant],
    queryFn: file
      ? async ({ signal }) => (await findLocalUri(fileStorage, file)) ?? downloadCopy(file, signal)
      : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
}
