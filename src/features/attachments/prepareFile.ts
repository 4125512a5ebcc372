import { findFileSizeIssue } from '@senda/domain';
import type { FileServices, PickedFile } from '../../shared/services/fileServices';
import { FileError } from './fileError';
import { getFileLocation, type LocalFile } from './localFiles';

type PreparationServices = Pick<FileServices, 'mediaCompressor' | 'fileStorage'>;

async function compressFile(
  { mediaCompressor }: PreparationServices,
  { kind, uri }: PickedFile,
  onProgress: (fraction: number) => void,
): Promise<string> {
  switch (kind) {
    case 'image':
      return mediaCompressor.compressImage(uri).catch(() => {
        throw new FileError('file_unreadable');
      });
    case 'video':
      // Some phones' encoders fail on valid videos, and the original may still fit the limit.
      return mediaCompressor.compressVideo(uri, onProgress).catch(() => uri);
    case 'pdf':
      return uri;
  }
}

/** Compresses a picked file and moves it into private storage under `id`. */
export async function prepareFile(
  services: PreparationServices,
  id: string,
  pickedFile: PickedFile,
  onProgress: (fraction: number) => void,
): Promise<LocalFile> {
  const { kind, fileName } = pickedFile;
  const location = getFileLocation({ id, kind }, 'cache');
  const compressedUri = await compressFile(services, pickedFile, onProgress);
  const sizeBytes = await services.fileStorage.moveFile(compressedUri, location);
  const sizeIssue = findFileSizeIssue(sizeBytes);
  if (sizeIssue) {
    await services.fileStorage.deleteFile(location);
    throw new FileError(sizeIssue);
  }
  return { id, kind, fileName, sizeBytes };
}
