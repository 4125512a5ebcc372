import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Express } from 'express';
import { pino, type Logger } from 'pino';
import { parseConfig } from '../src/config';
import { migrateDatabase } from '../src/database/migrations';
import { createApp } from '../src/http/app';
import { startServer } from '../src/server';
import { closeServices, createServices, type Services } from '../src/services';
import { createAdjustableClock, type AdjustableClock } from './adjustableClock';
import { createTemporaryDatabase, dropDatabase } from './databases';
import { DEVELOPMENT_ENVIRONMENT } from './environment';

export interface TemporaryServerOptions {
  environment?: NodeJS.ProcessEnv;
  logger?: Logger;
  createListener?: (services: Services, clock: AdjustableClock) => Express;
}

export interface TemporaryServer {
  url: string;
  services: Services;
  clock: AdjustableClock;
  /** Stops the server and deletes its database and attachments. */
  dispose: () => Promise<void>;
}

/** Starts a server on a free loopback port, with an empty database and no job runner. */
export async function startTemporaryServer(
  options: TemporaryServerOptions = {},
): Promise<TemporaryServer> {
  const {
    environment,
    logger = pino({ level: 'error' }, process.stderr),
    createListener = createApp,
  } = options;
  const config = parseConfig({
    ...DEVELOPMENT_ENVIRONMENT,
    DATABASE_URL: await createTemporaryDatabase(),
    ATTACHMENT_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'senda-attachments-')),
    PORT: '0',
    ...environment,
  });
  await migrateDatabase(config.databaseUrl);
  const clock = createAdjustableClock();
  const services = createServices({ config, clock, logger });
  const server = await startServer(services, createListener(services, clock));

  return {
    url: `http://127.0.0.1:${server.port}`,
    services,
    clock,
    dispose: async () => {
      await server.stop();
      await closeServices(services);
      await dropDatabase(config.databaseUrl);
      await rm(config.attachmentDirectory, { recursive: true, force: true });
    },
  };
}
