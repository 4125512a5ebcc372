import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import { createMessageClasses } from './http/messageClasses';
import { socketEvents } from './modules';
import { acceptSockets } from './realtime/connections';
import type { Services } from './services';

/** Long enough for a 25 MB upload on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 30 * 60 * 1000;
/** Longer than a proxy's usual 60 s, so that the proxy is the side that closes an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /** Stops accepting connections and waits for the requests in progress. */
  stop: () => Promise<void>;
}

export async function startServer(services: Services, app: Express): Promise<RunningServer> {
  const { config, realtime } = services;
  const httpServer = createServer(
    {
      ...createMessageClasses(app),
      requestTimeout: REQUEST_TIMEOUT_MS,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    },
    app,
  );
  httpServer.listen(config.port, config.isHttpsRequired ? undefined : '127.0.0.1');
  await once(httpServer, 'listening');
  acceptSockets(services, httpServer, socketEvents);

  async function stopServer(): Promise<void> {
    // Without this header a busy keep-alive connection would never become idle.
    httpServer.prependListener('request', (_request, response) =>
      response.setHeader('Connection', 'close'),
    );
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const drainTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
    // Closing the transport, unlike a disconnect, makes clients reconnect to another instance.
    realtime.io.engine.close();
    await once(httpServer.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(drainTimer);
  }

  return { port: (httpServer.address() as AddressInfo).port, stop: stopServer };
}
