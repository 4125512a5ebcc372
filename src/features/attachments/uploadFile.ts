import {
  ApiError,
  isApiError,
  NO_RESPONSE_STATUS,
  type ApiClient,
  type QueryOf,
} from '@senda/api-client';
import type { FileStorage } from '../../shared/services/fileServices';
import { FileError } from './fileError';
import { findLocalUri, type LocalFile } from './localFiles';

export const STALL_TIMEOUT_MS = 90_000;

interface UploadRequest {
  file: LocalFile;
  target: Omit<QueryOf<'post', '/attachments'>, 'id'>;
  onProgress: (fraction: number) => void;
}

/** An upload may take any time, for as long as it makes progress. */
export async function uploadFile(
  api: ApiClient,
  storage: FileStorage,
  { file, target, onProgress }: UploadRequest,
): Promise<void> {
  const uri = await findLocalUri(storage, file);
  if (uri === null) {
    throw new FileError('file_missing');
  }
  const body = await storage.createFormData(uri);
  // A field of its own, because React Native percent-encodes the name of a file part.
  body.append('fileName', file.fileName);

  const controller = new AbortController();
  let stallTimer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  try {
    await api.post('/attachments', {
      query: { id: file.id, ...target },
      body,
      signal: controller.signal,
      timeoutMs: 0,
      onUploadProgress: fraction => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
        onProgress(fraction);
      },
    });
  } catch (error) {
    throw controller.signal.aborted && isApiError(error, 'cancelled')
      ? new ApiError(
          NO_RESPONSE_STATUS,
          'timeout',
          `Upload made no progress for ${STALL_TIMEOUT_MS} ms`,
        )
      : error;
  } finally {
    clearTimeout(stallTimer);
  }
}
