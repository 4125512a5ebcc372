import type { DatabaseFile } from './sqlJsDriver';

const DATABASE_NAME = 'senda.preview.sqlite';
const STORE_NAME = 'files';
const FILE_KEY = 'senda.db';

function openObjectDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onerror = () => reject(new Error(`Cannot open IndexedDB database ${DATABASE_NAME}`));
    request.onsuccess = () => {
      // An open connection would block the deletion that "Fresh install" makes.
      request.result.onversionchange = () => request.result.close();
      resolve(request.result);
    };
  });
}

/** Retains the preview's SQLite file over a page reload, which stands for an app restart. */
export async function openIndexedDbFile(): Promise<DatabaseFile> {
  const database = await openObjectDatabase();

  function runRequest(createRequest: (store: IDBObjectStore) => IDBRequest): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const transaction = database.transaction(STORE_NAME, 'readwrite');
      const request = createRequest(transaction.objectStore(STORE_NAME));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(new Error(`Transaction on ${DATABASE_NAME} aborted`));
    });
  }

  return {
    read: async () => {
      const bytes = await runRequest(store => store.get(FILE_KEY));
      return bytes instanceof Uint8Array ? bytes : null;
    },
    write: async bytes => {
      await runRequest(store => store.put(bytes, FILE_KEY));
    },
  };
}
