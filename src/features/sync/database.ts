import { createMutex } from '../../shared/async/mutex';
import type { DataServices } from '../../shared/services/dataServices';
import type { SqlExecutor, SqlValue } from '../../shared/services/sqlDriver';
import { MIGRATIONS } from './migrations';
import { StorageError } from './storageError';

const DATABASE_KEY_ITEM = 'databaseKey';

type StorageServices = Pick<DataServices, 'secureStorage' | 'sqlDriver'>;

/** Opens on first use. Every failure is a StorageError. */
export interface Database extends SqlExecutor {
  /** `write` must use its argument: a call on the database itself would wait for `write` to end. */
  runTransaction(write: (transaction: SqlExecutor) => Promise<void>): Promise<void>;
}

async function runInTransaction(
  connection: SqlExecutor,
  write: (transaction: SqlExecutor) => Promise<void>,
): Promise<void> {
  await connection.run('BEGIN IMMEDIATE');
  try {
    await write(connection);
    await connection.run('COMMIT');
  } catch (error) {
    // On a full disk SQLite has already rolled back, and this ROLLBACK fails in turn.
    await connection.run('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(connection: SqlExecutor, migrations: string[][]): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version');
  const appliedCount = row?.user_version ?? 0;
  for (const [index, statements] of migrations.slice(appliedCount).entries()) {
    await runInTransaction(connection, async transaction => {
      for (const statement of statements) {
        await transaction.run(statement);
      }
      await transaction.run(`PRAGMA user_version = ${appliedCount + index + 1}`);
    });
  }
}

async function loadDatabaseKey({ secureStorage, sqlDriver }: StorageServices): Promise<string> {
  const storedKey = await secureStorage.getItem(DATABASE_KEY_ITEM);
  if (storedKey !== null) {
    return storedKey;
  }
  // A file restored from another phone's backup comes without its key and can never be read.
  await sqlDriver.deleteDatabase();
  const key = await sqlDriver.generateKey();
  await secureStorage.setItem(DATABASE_KEY_ITEM, key);
  return key;
}

export function createDatabase(
  services: StorageServices,
  migrations: string[][] = MIGRATIONS,
): Database {
  // There is one connection, so a read outside the mutex would see an open transaction's rows.
  const runExclusive = createMutex();
  let connection: SqlExecutor | null = null;
  let isMigrated = false;

  function withConnection<Result>(
    task: (executor: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    return runExclusive(async () => {
      try {
        connection ??= await services.sqlDriver.openDatabase(await loadDatabaseKey(services));
        if (!isMigrated) {
          await applyMigrations(connection, migrations);
          isMigrated = true;
        }
        return await task(connection);
      } catch (error) {
        throw new StorageError(error);
      }
    });
  }

  return {
    run: (sql, params) => withConnection(executor => executor.run(sql, params)),
    query: (sql, params) => withConnection(executor => executor.query(sql, params)),
    runTransaction: write => withConnection(executor => runInTransaction(executor, write)),
  };
}

/** Runs a query that selects a JSON column named `data`, and parses each row. */
export async function queryJson<Value>(
  executor: SqlExecutor,
  sql: string,
  params?: SqlValue[],
): Promise<Value[]> {
  const rows = await executor.query<{ data: string }>(sql, params);
  return rows.map(row => JSON.parse(row.data) as Value);
}
