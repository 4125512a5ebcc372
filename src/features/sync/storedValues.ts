import type { z } from 'zod';
import { queryJson, type Database } from './database';

/** A `device` value lasts until the app is uninstalled, a `user` value until that user signs out. */
export type ValueScope = 'device' | 'user';

const DEVICE_OWNER = 'device';

/** Small JSON values in the encrypted database. They never sync. */
export interface StoredValues {
  /** Resolves null when the value is absent or no longer matches `schema`. */
  getValue<Value>(scope: ValueScope, key: string, schema: z.ZodType<Value>): Promise<Value | null>;
  /** Ignores a `user` value while nobody is signed in. */
  setValue(scope: ValueScope, key: string, value: unknown): Promise<void>;
  deleteUserValues(userId: string): Promise<void>;
}

export function createStoredValues(
  database: Database,
  getUserId: () => string | null,
): StoredValues {
  function getOwner(scope: ValueScope): string | null {
    return scope === 'device' ? DEVICE_OWNER : getUserId();
  }

  return {
    async getValue(scope, key, schema) {
      const [value] = await queryJson(
        database,
        'SELECT data FROM stored_values WHERE owner = ? AND key = ?',
        [getOwner(scope), key],
      );
      return schema.safeParse(value).data ?? null;
    },

    async setValue(scope, key, value) {
      const owner = getOwner(scope);
      if (owner !== null) {
        await database.run('REPLACE INTO stored_values (owner, key, data) VALUES (?, ?, ?)', [
          owner,
          key,
          JSON.stringify(value),
        ]);
      }
    },

    deleteUserValues: userId => database.run('DELETE FROM stored_values WHERE owner = ?', [userId]),
  };
}
