import { openIndexedDb, runStoreRequest } from './indexedDb';
import type { DatabaseFile } from './sqlJsDriver';

const DATABASE_NAME = 'senda.preview.sqlite';
const FILE_KEY = 'senda.db';

/** Retains the preview's SQLite file over a page reload, which stands for an app restart. */
export async function openIndexedDbFile(): Promise<DatabaseFile> {
  const database = await openIndexedDb(DATABASE_NAME);

  return {
    read: async () => {
      const bytes = await runStoreRequest(database, store => store.get(FILE_KEY));
      return bytes instanceof Uint8Array ? bytes : null;
    },
    write: async bytes => {
      await runStoreRequest(database, store => store.put(bytes, FILE_KEY));
    },
  };
}
