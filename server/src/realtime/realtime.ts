import type { ServerEvents } from '@senda/domain';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import { Server, type BroadcastOperator } from 'socket.io';
import type { Config } from '../config';
import { createPool } from '../database/client';
import { createChangeBatcher, type PatientChange } from './changeBatches';

const ADAPTER_POOL_SIZE = 4;
const ADAPTER_CLOSE_INTERVAL_MS = 100;
const MAX_EVENT_BYTES = 64 * 1024;

/** Event payloads are `unknown` until an event's schema has parsed them. */
type UnparsedClientEvents = Record<string, (...parameters: unknown[]) => void>;

interface InstanceEvents {
  'patients:changed': (changes: PatientChange[]) => void;
}

export interface SocketData {
  userId: string;
  sessionId: string;
  centreId: string;
}

export type SocketServer = Server<UnparsedClientEvents, ServerEvents, InstanceEvents, SocketData>;
type Recipients = Pick<BroadcastOperator<ServerEvents, SocketData>, 'emit'>;

/** Reaches the sockets of every server instance. A socket's rooms are its `SocketData` ids. */
export interface Realtime {
  io: SocketServer;
  toUsers: (userIds: string[]) => Recipients;
  toCentre: (centreId: string) => Recipients;
  /** Emits `patient:changed` for a frequent write; other instances get it after a short delay. */
  emitBatchedChange: (change: PatientChange) => void;
  disconnectSessions: (sessionIds: string[]) => void;
  close: () => Promise<void>;
}

/** The adapter never releases its LISTEN client after a lost connection, which would drain `pool`. */
function releaseEndedClients(pool: Pool): void {
  const checkedOutClients = new Set<PoolClient>();
  pool.on('acquire', client => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', client =>
    client.on('end', () => checkedOutClients.has(client) && client.release(true)),
  );
}

/**
 * The adapter's `close` overlooks a LISTEN client that is still connecting. That client would block
 * `pool.end`, or start reconnecting when it fails, so `close` is repeated until the pool has ended.
 */
async function closeAdapter({ sockets: { adapter } }: SocketServer, pool: Pool): Promise<void> {
  await adapter.close();
  const timer = setInterval(() => void adapter.close(), ADAPTER_CLOSE_INTERVAL_MS);
  await pool.end().finally(() => clearInterval(timer));
  await adapter.close();
}

export function createRealtime(config: Config, logger: Logger): Realtime {
  const pool = createPool(config.databaseUrl, ADAPTER_POOL_SIZE, logger);
  releaseEndedClients(pool);
  const io: SocketServer = new Server({
    adapter: createAdapter(pool, {
      errorHandler: error => {
        if (!pool.ending) {
          logger.warn({ err: error }, 'Socket event fan-out failed');
        }
      },
    }),
    // Long polling would need sticky sessions in front of several instances.
    transports: ['websocket'],
    maxHttpBufferSize: MAX_EVENT_BYTES,
    serveClient: false,
    // An upgrade does not pass through Express, where other plain HTTP requests are refused.
    allowRequest: (request, respond) =>
      respond(
        null,
        !config.isHttpsRequired ||
          /^(https|wss)/.test(String(request.headers['x-forwarded-proto'])),
      ),
  });
  // Socket.IO treats an empty room list as "every socket", so the list always has an unused room.
  const selectRooms = (rooms: string[]): ReturnType<SocketServer['to']> =>
    io.to(['unused', ...rooms]);
  const changeBatcher = createChangeBatcher(io);

  return {
    io,
    toUsers: selectRooms,
    toCentre: centreId => selectRooms([centreId]),
    emitBatchedChange: changeBatcher.add,
    disconnectSessions: sessionIds => selectRooms(sessionIds).disconnectSockets(true),
    close: async () => {
      changeBatcher.flush();
      await closeAdapter(io, pool);
    },
  };
}
