import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DatabaseError } from 'pg';
import { pino } from 'pino';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createPool, createPrismaClient } from '../database/client';
import { toApiError } from './errorHandler';

const logger = pino({ level: 'silent' });

async function findClosedPort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

describe('while PostgreSQL is stopped', () => {
  it.each([
    ['a driver query', pool => pool.query('SELECT 1')],
    ['a model query', pool => createPrismaClient(pool).centre.count()],
    ['a raw query', pool => createPrismaClient(pool).$queryRaw`SELECT 1`],
    [
      'a transaction',
      pool => createPrismaClient(pool).$transaction(({ centre }) => centre.count()),
    ],
  ])('reports the failure of %s as database_unavailable', async (_name, runQuery) => {
    const pool = createPool(`postgres://127.0.0.1:${await findClosedPort()}/senda`, 1, logger);
    onTestFinished(() => pool.end());

    const error = await runQuery(pool).catch(queryError => queryError);

    expect(toApiError(error, logger)).toMatchObject({ status: 503, code: 'database_unavailable' });
  });

  it('reports a missing Unix socket as database_unavailable', async () => {
    const directory = await mkdtemp(path.join(tmpdir(), 'senda-socket-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const pool = createPool(`postgres:///senda?host=${directory}`, 1, logger);
    onTestFinished(() => pool.end());

    const error = await pool.query('SELECT 1').catch(queryError => queryError);

    expect(toApiError(error, logger)).toMatchObject({ code: 'database_unavailable' });
  });
});

it('reports a database in recovery as database_unavailable', () => {
  const error = Object.assign(new DatabaseError('In recovery', 0, 'error'), { code: '57P03' });

  expect(toApiError(error, logger)).toMatchObject({ code: 'database_unavailable' });
});

it('reports any other failure as internal_error', () => {
  expect(toApiError(new Error('Unexpected'), logger)).toMatchObject({ code: 'internal_error' });
});
