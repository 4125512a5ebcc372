import type { Pool, QueryResultRow } from 'pg';
import type { Prisma } from '../generated/prisma/client';
import { getStatementName } from './statementNames';

/** Runs `sql` as `$queryRaw` does, outside a transaction and without Prisma's conversions. */
export async function runDriverQuery<Row extends QueryResultRow>(
  pool: Pool,
  { text, values }: Prisma.Sql,
): Promise<Row[]> {
  const { rows } = await pool.query<Row>({ name: getStatementName(text), text, values });
  return rows;
}
