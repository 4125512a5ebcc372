import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isDatabaseUnavailableError, isDiskFullError } from '../database/errors';
import { ApiError, createDatabaseUnavailableError } from './ApiError';

/** Express and its body parser mark the client's faults with a 4xx `status`. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

/** Maps any error to what the client may see, and logs the server's own faults. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const clientStatus = clientErrorSchema.safeParse(error).data?.status;
  if (clientStatus === 413) {
    return new ApiError(413, 'body_too_large', 'The request body exceeds the size limit', 'body');
  }
  if (clientStatus === 404) {
    return new ApiError(404, 'not_found', 'No file matches the request path');
  }
  if (clientStatus) {
    return new ApiError(
      clientStatus,
      'malformed_request',
      'The request URL or body cannot be parsed',
      'body',
    );
  }
  logger.error({ err: error }, 'Request failed');
  if (isDiskFullError(error)) {
    const message = 'The server has no free disk space; nothing was stored';
    return new ApiError(507, 'server_storage_full', message);
  }
  if (isDatabaseUnavailableError(error)) {
    return createDatabaseUnavailableError();
  }
  return new ApiError(500, 'internal_error', 'The server could not complete the request');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    const apiError = toApiError(error, logger);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response.status(apiError.status).type('json').json(apiError.toBody());
  };
}
