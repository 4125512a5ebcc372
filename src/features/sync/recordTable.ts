import type { RecordOf, RecordsByType, RecordType } from '@senda/domain';
import type { SqlExecutor, SqlValue } from '../../shared/services/sqlDriver';
import { queryJson } from './database';
import { indexRecords, type RecordFilter, type RecordReader } from './recordStore';

const NO_LIMIT = -1;

export function prepareListQuery(
  type: RecordType,
  filter: RecordFilter,
): { sql: string; params: SqlValue[] } {
  const conditions = [
    { sql: 'type = ?', value: type },
    { sql: 'group_key = ?', value: filter.groupKey },
    { sql: 'sort_key >= ?', value: filter.from },
    { sql: 'sort_key < ?', value: filter.to },
  ].flatMap(({ sql, value }) => (value === undefined ? [] : [{ sql, value }]));
  const direction = filter.order === 'desc' ? 'DESC' : 'ASC';
  // Given a group and a range, SQLite's planner would scan the range across every group.
  const index = filter.groupKey === undefined ? 'records_sort_index' : 'records_group_index';
  return {
    sql: `SELECT data FROM records INDEXED BY ${index}
          WHERE ${conditions.map(condition => condition.sql).join(' AND ')}
          ORDER BY sort_key ${direction}, id ${direction} LIMIT ?`,
    params: [...conditions.map(condition => condition.value), filter.limit ?? NO_LIMIT],
  };
}

/** Reads records as the server last sent them. */
export function createSyncedRecordReader(executor: SqlExecutor): RecordReader {
  return {
    async getRecord<Type extends RecordType>(type: Type, id: string) {
      const [record] = await queryJson<RecordOf<Type>>(
        executor,
        'SELECT data FROM records WHERE type = ? AND id = ?',
        [type, id],
      );
      return record ?? null;
    },

    listRecords(type, filter = {}) {
      const { sql, params } = prepareListQuery(type, filter);
      return queryJson(executor, sql, params);
    },
  };
}

/** Uses one statement for the page, because each statement is a call into the native module. */
export function saveRecords(transaction: SqlExecutor, records: RecordsByType): Promise<void> {
  return transaction.run(
    `REPLACE INTO records (type, id, group_key, sort_key, data)
     SELECT value ->> 'type', value ->> 'id', value ->> 'groupKey', value ->> 'sortKey',
            value -> 'data'
     FROM json_each(?)`,
    [JSON.stringify(indexRecords(records))],
  );
}
