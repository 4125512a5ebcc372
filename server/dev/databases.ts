import { randomBytes } from 'node:crypto';
import { escapeIdentifier } from 'pg';
import { withConnection } from '../src/database/connection';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/senda';

export const DEVELOPMENT_DATABASE_URL = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.toString();
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await withConnection(replaceDatabaseName(databaseUrl, 'postgres'), async client => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    }
  });
}

/** Creates an empty database beside the development one, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    DEVELOPMENT_DATABASE_URL,
    `senda_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfAbsent(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await withConnection(replaceDatabaseName(databaseUrl, 'postgres'), client =>
    client.query(`DROP DATABASE ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`),
  );
}
