const STORE_NAME = 'files';

export function openIndexedDb(databaseName: string): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(databaseName);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onerror = () => reject(new Error(`Cannot open IndexedDB database ${databaseName}`));
    request.onsuccess = () => {
      // An open connection would block the deletion that "Fresh install" makes.
      request.result.onversionchange = () => request.result.close();
      resolve(request.result);
    };
  });
}

export function runStoreRequest<Result>(
  database: IDBDatabase,
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const transaction = database.transaction(STORE_NAME, 'readwrite');
    const request = createRequest(transaction.objectStore(STORE_NAME));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(new Error(`Transaction on ${database.name} aborted`));
  });
}
