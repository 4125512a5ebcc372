import { ApiError, NO_RESPONSE_STATUS } from '@senda/api-client';
import type { FileLocation, FileStorage } from '../../../src/shared/services/fileServices';
import { openIndexedDb, runStoreRequest } from '../indexedDb';

const DATABASE_NAME = 'senda.preview.files';

async function runRequest<Result>(
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const database = await openIndexedDb(DATABASE_NAME);
  return runStoreRequest(database, createRequest).finally(() => database.close());
}

function getKey({ directory, name }: FileLocation): string {
  return `${directory}/${name}`;
}

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const indexedDbFileStorage: FileStorage = {
  moveFile: async (sourceUri, target) => {
    const blob = await readBlob(sourceUri);
    await runRequest(store => store.put(blob, getKey(target)));
    return blob.size;
  },
  findUri: async location => {
    const blob: unknown = await runRequest(store => store.get(getKey(location)));
    return blob instanceof Blob ? URL.createObjectURL(blob) : null;
  },
  downloadFile: async (url, accessToken, target) => {
    const headers = { Authorization: `Bearer ${accessToken}` };
    const response = await fetch(url, { headers }).catch(() => {
      throw new ApiError(NO_RESPONSE_STATUS, 'network_error', `No response from ${url}`);
    });
    if (!response.ok) {
      throw new ApiError(response.status, 'unexpected_response', `Cannot download ${url}`);
    }
    const blob = await response.blob();
    await runRequest(store => store.put(blob, getKey(target)));
    return URL.createObjectURL(blob);
  },
  createFormData: async uri => {
    const formData = new FormData();
    formData.append('file', await readBlob(uri));
    return formData;
  },
  listNames: async directory => {
    const prefix = getKey({ directory, name: '' });
    const keys = (await runRequest(store => store.getAllKeys())) as string[];
    return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
  },
  deleteFile: location => runRequest(store => store.delete(getKey(location))),
};
