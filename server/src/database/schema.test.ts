import { readdirSync, readFileSync } from 'node:fs';
import { pino } from 'pino';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/testServer';
import { createPool, createPrismaClient } from './client';

const server = setUpTestServer();
const SCHEMA_DIRECTORY = new URL('../../prisma/', import.meta.url);
const TABLES_WITHOUT_MODELS = ['migrations', 'rate_limits', 'socket_io_attachments'];

/** Returns `table.column` for each column of each Prisma model, with `?` when it is nullable. */
function listModelColumns() {
  const schema = readdirSync(SCHEMA_DIRECTORY)
    .map(name => readFileSync(new URL(name, SCHEMA_DIRECTORY), 'utf8'))
    .join('\n');
  const models = [...schema.matchAll(/^model (\w+) \{(.*?)^\}/gms)];
  const modelNames = models.map(([, name]) => name);
  return models.flatMap(([, , body]) => {
    const [, table] = body.match(/@@map\("(\w+)"\)/);
    return [...body.matchAll(/^ +(\w+) +(\w+)(\??)(?:.* @map\("(\w+)"\))?/gm)]
      .filter(([, , type]) => !modelNames.includes(type))
      .map(([, field, , nullableMark, column = field]) => `${table}.${column}${nullableMark}`);
  });
}

it('has the same columns in the Prisma models as in the migrated database', async () => {
  const { rows } = await server.services.pool.query(
    `SELECT table_name || '.' || column_name || CASE is_nullable WHEN 'YES' THEN '?' ELSE '' END AS name
     FROM information_schema.columns WHERE table_schema = 'public' AND table_name <> ALL ($1)`,
    [TABLES_WITHOUT_MODELS],
  );

  expect(listModelColumns().sort()).toEqual(rows.map(row => row.name).sort());
});

it('keeps timestamps unshifted in a database whose zone is not UTC', async () => {
  const { databaseUrl } = server.services.config;
  await server.services.pool.query(
    `ALTER DATABASE ${new URL(databaseUrl).pathname.slice(1)} SET timezone = 'Asia/Tokyo'`,
  );
  const pool = createPool(databaseUrl, 1, pino({ level: 'silent' }));
  const createdAt = new Date('2027-07-01T10:00:00Z');
  const id = await server.createCentre();

  await createPrismaClient(pool).centre.update({ where: { id }, data: { createdAt } });
  const { rows } = await pool.query('SELECT created_at FROM centres WHERE id = $1', [id]);
  await pool.end();

  expect(rows).toEqual([{ created_at: createdAt }]);
});
