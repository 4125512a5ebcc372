import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError } from './ApiError';

export type RequestLimiter = (key: string) => Promise<void>;

/**
 * Stops one client from flooding an instance. It counts in memory, since a database write for each
 * request would be the load that it prevents. Limits on guessing credentials are in PostgreSQL.
 */
export function createRequestLimiter(requestsPerMinute: number): RequestLimiter {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return async key => {
    try {
      await limiter.consume(key);
    } catch {
      throw new ApiError(
        429,
        'rate_limited',
        `More than ${requestsPerMinute} requests in a minute`,
      );
    }
  };
}
