import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createActorLoader, type ActorLoader } from './access/actor';
import type { Clock } from './clock';
import type { Config } from './config';
import { createPool, createPrismaClient } from './database/client';
import type { PrismaClient } from './generated/prisma/client';
import { createRealtime, type Realtime } from './realtime/realtime';

/** What an entry point chooses. */
export interface ServiceOptions {
  config: Config;
  clock: Clock;
  logger: Logger;
}

/** The dependencies of every route, socket event, job and command. */
export interface Services extends ServiceOptions {
  pool: Pool;
  prisma: PrismaClient;
  actorLoader: ActorLoader;
  realtime: Realtime;
}

export function createServices(options: ServiceOptions): Services {
  const { config, logger } = options;
  const pool = createPool(config.databaseUrl, config.databasePoolSize, logger);
  return {
    ...options,
    pool,
    prisma: createPrismaClient(pool),
    actorLoader: createActorLoader(pool),
    realtime: createRealtime(config, logger),
  };
}

export async function closeServices(services: Services): Promise<void> {
  await services.realtime.close();
  await services.prisma.$disconnect();
  await services.pool.end();
}
