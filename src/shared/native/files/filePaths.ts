import BlobUtil from 'react-native-blob-util';
import type { FileDirectory, FileLocation } from '../../services/fileServices';

const FILE_SCHEME = 'file://';

export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + encodeURI(path);
}

export function getDirectoryPath(directory: FileDirectory): string {
  const { CacheDir, DocumentDir } = BlobUtil.fs.dirs;
  return directory === 'uploads' ? `${DocumentDir}/uploads` : `${CacheDir}/files`;
}

export function getFilePath({ directory, name }: FileLocation): string {
  return `${getDirectoryPath(directory)}/${name}`;
}

export async function deletePath(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}

/** Returns the path of `target`, with its directory created and any earlier file removed. */
export async function prepareTargetPath(target: FileLocation): Promise<string> {
  const directoryPath = getDirectoryPath(target.directory);
  try {
    await BlobUtil.fs.mkdir(directoryPath);
  } catch (error) {
    // mkdir rejects an existing directory, and a check beforehand would race with other callers.
    if (!(await BlobUtil.fs.exists(directoryPath))) {
      throw error;
    }
  }
  const path = getFilePath(target);
  await deletePath(path);
  return path;
}
