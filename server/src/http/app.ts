import compression from 'compression';
import cookieParser from 'cookie-parser';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { routes } from '../modules';
import type { Services } from '../services';
import { ApiError } from './ApiError';
import { createErrorHandler } from './errorHandler';
import { createApiRouter } from './router';
import { createWebAppRouter } from './webApp';

/** Logs the route's name instead of the URL, which can hold ids and search text. */
function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const operationId: unknown = response.locals.operationId;
      logger.info({ method: request.method, operationId, status: response.statusCode, durationMs });
    });
    next();
  };
}

const requireHttps: RequestHandler = (request, _response, next) => {
  // A load balancer probes the health routes directly, without TLS.
  if (!request.secure && !request.path.startsWith('/health/')) {
    throw new ApiError(
      403,
      'https_required',
      'Use HTTPS; behind a proxy, check TRUST_PROXY and X-Forwarded-Proto',
    );
  }
  next();
};

export function createApp(services: Services): Express {
  const { config, logger } = services;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(
    helmet({
      contentSecurityPolicy: {
        directives: {
          // Attachments are fetched with the access token and shown through blob URLs.
          imgSrc: ["'self'", 'data:', 'blob:'],
          mediaSrc: ["'self'", 'blob:'],
          frameSrc: ["'self'", 'blob:'],
          fontSrc: ["'self'", 'data:'],
          styleSrc: ["'self'", "'unsafe-inline'"],
          upgradeInsecureRequests: config.isHttpsRequired ? [] : null,
        },
      },
    }),
  );
  if (config.isHttpsRequired) {
    app.use(requireHttps);
  }
  app.use('/auth', cookieParser());
  app.use('/web', compression(), createWebAppRouter(config.webDirectory));
  app.use(createApiRouter(services, routes));
  app.get('/', (_request, response) => response.redirect('/web/'));
  app.use(() => {
    throw new ApiError(404, 'not_found', 'No route matches the method and path');
  });
  app.use(createErrorHandler(logger));
  return app;
}
