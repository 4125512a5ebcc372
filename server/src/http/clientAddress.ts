import type { Request } from 'express';

/** Returns the client's IP address, which follows `X-Forwarded-For` only from a trusted proxy. */
export function getClientAddress(request: Request): string {
  // `ip` is undefined once the client has disconnected.
  return request.ip ?? 'disconnected';
}
