import { getRandomBytesAsync } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '../services/sqlDriver';

const DATABASE_NAME = 'senda.db';
const KEY_BYTE_COUNT = 32;

export const sqlCipherDriver: SqlDriver = {
  async generateKey() {
    const bytes = await getRandomBytesAsync(KEY_BYTE_COUNT);
    return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
  },

  async openDatabase(key) {
    const database = await openDatabaseAsync(DATABASE_NAME);
    // The x'...' form is a raw key, which skips key derivation on every launch.
    await database.execAsync(`PRAGMA key = "x'${key}'"`);
    // Plain SQLite ignores PRAGMA key and would store clinical data unencrypted.
    if ((await database.getFirstAsync('PRAGMA cipher_version')) === null) {
      await database.closeAsync();
      throw new Error('expo-sqlite was built without SQLCipher: set useSQLCipher to true');
    }
    return {
      run: async (sql, params = []) => {
        await database.runAsync(sql, params);
      },
      query: (sql, params = []) => database.getAllAsync(sql, params),
    };
  },

  async deleteDatabase() {
    // deleteDatabaseAsync rejects when the file is absent, and opening creates it.
    const database = await openDatabaseAsync(DATABASE_NAME);
    await database.closeAsync();
    await deleteDatabaseAsync(DATABASE_NAME);
  },
};
