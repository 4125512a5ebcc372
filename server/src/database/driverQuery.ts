import type { Pool, QueryResultRow } from 'pg';
import type { Prisma } from '../generated/prisma/client';
import { getStatementName } from './statementNames';

/** Runs `sql` as `$queryRaw` does, outside a transaction and without Prisma's conversions. */
export async function runDriverQuery<Row extends QueryResultRow>(
  pool: Pool,
  { text, values }: Prisma.Sql,
): Promise<Row[]> {
  const name = getStatementName({ sql: text, args: values });
  const { rows } = await pool.query<Row>({ name, text, values });
  return rows;
}
