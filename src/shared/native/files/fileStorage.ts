import { ApiError, NO_RESPONSE_STATUS } from '@senda/api-client';
import BlobUtil from 'react-native-blob-util';
import type { FileLocation, FileStorage } from '../../services/fileServices';
import {
  convertPathToUri,
  convertUriToPath,
  deletePath,
  getDirectoryPath,
  getFilePath,
  prepareTargetPath,
} from './filePaths';

declare global {
  interface FormData {
    /** React Native streams a part of this shape from disk. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

async function moveFile(sourceUri: string, target: FileLocation): Promise<number> {
  const path = await prepareTargetPath(target);
  await BlobUtil.fs.mv(convertUriToPath(sourceUri), path);
  return Number((await BlobUtil.fs.stat(path)).size);
}

async function requestFile(url: string, accessToken: string | null, path: string): Promise<number> {
  const headers: Record<string, string> = accessToken
    ? { Authorization: `Bearer ${accessToken}` }
    : {};
  try {
    const response = await BlobUtil.config({ path }).fetch('GET', url, headers);
    return response.info().status;
  } catch {
    return NO_RESPONSE_STATUS;
  }
}

async function downloadFile(
  url: string,
  accessToken: string | null,
  target: FileLocation,
): Promise<string> {
  // The library also writes error bodies and interrupted responses to the path that it is given.
  const partialPath = await prepareTargetPath({ ...target, name: `${target.name}.partial` });
  const status = await requestFile(url, accessToken, partialPath);
  if (status !== 200) {
    await deletePath(partialPath);
    const code = status === NO_RESPONSE_STATUS ? 'network_error' : 'unexpected_response';
    throw new ApiError(status, code, `Download of ${target.name} ended with status ${status}`);
  }
  await moveFile(partialPath, target);
  return convertPathToUri(getFilePath(target));
}

function createFormData(uri: string): Promise<FormData> {
  const formData = new FormData();
  // The server detects the type from the content.
  formData.append('file', { uri, name: 'file', type: 'application/octet-stream' });
  return Promise.resolve(formData);
}

export const nativeFileStorage: FileStorage = {
  moveFile,
  downloadFile,
  createFormData,
  findUri: async location => {
    const path = getFilePath(location);
    return (await BlobUtil.fs.exists(path)) ? convertPathToUri(path) : null;
  },
  listNames: async directory => {
    const path = getDirectoryPath(directory);
    return (await BlobUtil.fs.exists(path)) ? BlobUtil.fs.ls(path) : [];
  },
  deleteFile: location => deletePath(getFilePath(location)),
};
