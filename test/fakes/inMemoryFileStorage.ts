import type { FileLocation, FileStorage } from '../../src/shared/services/fileServices';

export interface InMemoryFileStorage extends FileStorage {
  /** Every file on the simulated phone, temporary ones included. */
  sizeBytesByUri: Map<string, number>;
  downloadedUrls: string[];
}

function getUri({ directory, name }: FileLocation): string {
  return `file:///${directory}/${name}`;
}

export function createInMemoryFileStorage(): InMemoryFileStorage {
  const sizeBytesByUri = new Map<string, number>();
  const downloadedUrls: string[] = [];

  return {
    sizeBytesByUri,
    downloadedUrls,
    moveFile: (sourceUri, target) => {
      const sizeBytes = sizeBytesByUri.get(sourceUri);
      if (sizeBytes === undefined) {
        return Promise.reject(new Error(`No file at ${sourceUri}`));
      }
      sizeBytesByUri.delete(sourceUri);
      sizeBytesByUri.set(getUri(target), sizeBytes);
      return Promise.resolve(sizeBytes);
    },
    findUri: location =>
      Promise.resolve(sizeBytesByUri.has(getUri(location)) ? getUri(location) : null),
    downloadFile: (url, _accessToken, target) => {
      downloadedUrls.push(url);
      sizeBytesByUri.set(getUri(target), 1);
      return Promise.resolve(getUri(target));
    },
    createFormData: uri => {
      const formData = new FormData();
      formData.append('file', uri);
      return Promise.resolve(formData);
    },
    listNames: directory => {
      const prefix = getUri({ directory, name: '' });
      const uris = [...sizeBytesByUri.keys()].filter(uri => uri.startsWith(prefix));
      return Promise.resolve(uris.map(uri => uri.slice(prefix.length)));
    },
    deleteFile: location => {
      sizeBytesByUri.delete(getUri(location));
      return Promise.resolve();
    },
  };
}
