import { runner } from 'node-pg-migrate';
import { MIGRATION_DIRECTORY } from '../paths';
import { withConnection } from './connection';

/** Applies pending migrations. Instances that start together wait for each other. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withConnection(databaseUrl, dbClient =>
    runner({
      dbClient,
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: false,
      advisoryLockMode: 'wait',
      // A failure is thrown; the rest of the output is progress.
      log: () => undefined,
    }),
  );
}
