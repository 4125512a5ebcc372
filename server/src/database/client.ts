import { PrismaPg } from '@prisma/adapter-pg';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import { Prisma, PrismaClient } from '../generated/prisma/client';
import { getPrismaStatementName } from './statementNames';

const CONNECTION_TIMEOUT_MS = 10_000;
const TRANSACTION_TIMEOUT_MS = 30_000;

/** The client or an open transaction. */
export type Database = Prisma.TransactionClient;

export function createPool(databaseUrl: string, size: number, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Prisma sends timestamps without an offset, so any other session zone would shift them.
    options: '-c TimeZone=UTC',
  });
  const logError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  // An `error` event without a listener ends the process, on the pool or on a checked-out client.
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

export function createPrismaClient(pool: Pool): PrismaClient {
  return new PrismaClient({
    adapter: new PrismaPg(pool, { statementNameGenerator: getPrismaStatementName }),
    errorFormat: 'minimal',
    transactionOptions: { maxWait: CONNECTION_TIMEOUT_MS, timeout: TRANSACTION_TIMEOUT_MS },
  });
}
