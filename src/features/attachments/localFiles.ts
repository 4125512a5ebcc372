import type { AttachmentKind, StoredFile } from '@senda/domain';
import type { FileDirectory, FileLocation, FileStorage } from '../../shared/services/fileServices';

/** iOS chooses a video's decoder by its extension. */
const EXTENSIONS: Record<AttachmentKind, string> = { image: 'jpg', video: 'mp4', pdf: 'pdf' };

export type LocalFile = Pick<StoredFile, 'id' | 'kind' | 'fileName' | 'sizeBytes'>;
export type FileIdentity = Pick<StoredFile, 'id' | 'kind'>;

export function getFileLocation(file: FileIdentity, directory: FileDirectory): FileLocation {
  return { directory, name: `${file.id}.${EXTENSIONS[file.kind]}` };
}

export async function findLocalUri(
  storage: FileStorage,
  file: FileIdentity,
): Promise<string | null> {
  return (
    (await storage.findUri(getFileLocation(file, 'uploads'))) ??
    storage.findUri(getFileLocation(file, 'cache'))
  );
}

/** Does nothing when `source` does not hold the file. */
export async function moveLocalFile(
  storage: FileStorage,
  file: FileIdentity,
  source: FileDirectory,
  target: FileDirectory,
): Promise<void> {
  const uri = await storage.findUri(getFileLocation(file, source));
  if (uri !== null) {
    await storage.moveFile(uri, getFileLocation(file, target));
  }
}

export async function clearDirectory(
  storage: FileStorage,
  directory: FileDirectory,
  retainedFiles: FileIdentity[] = [],
): Promise<void> {
  const retainedNames = retainedFiles.map(file => getFileLocation(file, directory).name);
  for (const name of await storage.listNames(directory)) {
    if (!retainedNames.includes(name)) {
      await storage.deleteFile({ directory, name });
    }
  }
}
