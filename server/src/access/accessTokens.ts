import { MINUTE_MS } from '@senda/domain';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { ApiError } from '../http/ApiError';
import type { Services } from '../services';
import { readSignedToken, signToken } from './signedTokens';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

const claimsSchema = z.object({ sessionId: z.string(), exp: z.number() });

/** Spares a repeated signature check. Expiry and the session are still checked on every request. */
const claimsByToken = new LRUCache<string, z.infer<typeof claimsSchema>>({ max: 10_000 });

export function createAccessToken(services: Services, sessionId: string): Promise<string> {
  const expiresAt = new Date(services.clock.now().getTime() + ACCESS_TOKEN_LIFETIME_MS);
  return signToken({ sessionId }, services.config.keys.accessToken, expiresAt);
}

/** Returns the session id of a valid access token, or throws a 401. */
export async function verifyAccessToken(services: Services, token: string): Promise<string> {
  // Reading at the epoch leaves expiry to the check below, which has its own error code.
  const claims =
    claimsByToken.get(token) ??
    (await readSignedToken(token, services.config.keys.accessToken, claimsSchema, new Date(0)));
  if (!claims) {
    throw new ApiError(401, 'unauthenticated', 'The access token is missing or invalid');
  }
  if (claims.exp * 1000 <= services.clock.now().getTime()) {
    throw new ApiError(401, 'access_token_expired', 'The access token has expired');
  }
  claimsByToken.set(token, claims);
  return claims.sessionId;
}
