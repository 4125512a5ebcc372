import type { Content, ContentKind, ContentOf } from '@senda/domain';
import type { SqlExecutor } from '../../shared/services/sqlDriver';
import { queryJson } from './database';
import type { ContentReader } from './recordStore';

/**
 * Caches each kind's list, because the drug table is large and every write reruns the queries.
 * Create a new reader whenever the table changes.
 */
export function createContentReader(executor: SqlExecutor): ContentReader {
  const listsByKind = new Map<ContentKind, unknown[]>();

  return {
    async listContent<Kind extends ContentKind>(kind: Kind) {
      // With MAX, SQLite takes the other selected columns from the row that has the maximum.
      const list =
        listsByKind.get(kind) ??
        (await queryJson(
          executor,
          'SELECT data, MAX(version) FROM content WHERE kind = ? GROUP BY key ORDER BY key',
          [kind],
        ));
      listsByKind.set(kind, list);
      return [...list] as ContentOf<Kind>[];
    },

    async getContent<Kind extends ContentKind>(kind: Kind, key: string, version?: number) {
      const [content] = await queryJson<ContentOf<Kind>>(
        executor,
        `SELECT data FROM content WHERE kind = ? AND key = ? AND version = COALESCE(?, version)
         ORDER BY version DESC LIMIT 1`,
        [kind, key, version ?? null],
      );
      return content ?? null;
    },
  };
}

export function saveContent(transaction: SqlExecutor, content: Content[]): Promise<void> {
  return transaction.run(
    `REPLACE INTO content (kind, key, version, data)
     SELECT value ->> 'kind', value ->> 'key', value ->> 'version', value FROM json_each(?)`,
    [JSON.stringify(content)],
  );
}
