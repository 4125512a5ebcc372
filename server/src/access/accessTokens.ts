import { MINUTE_MS } from '@senda/domain';
import { z } from 'zod';
import { ApiError } from '../http/ApiError';
import type { Services } from '../services';
import { readSignedToken, signToken } from './signedTokens';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

const claimsSchema = z.object({ sessionId: z.string() });

export function createAccessToken(services: Services, sessionId: string): Promise<string> {
  const expiresAt = new Date(services.clock.now().getTime() + ACCESS_TOKEN_LIFETIME_MS);
  return signToken({ sessionId }, services.config.keys.accessToken, expiresAt);
}

/** Returns the session id of a valid access token, or throws a 401. */
export async function verifyAccessToken(services: Services, token: string): Promise<string> {
  const claims = await readSignedToken(
    token,
    services.config.keys.accessToken,
    claimsSchema,
    services.clock.now(),
  );
  if (!claims) {
    throw new ApiError(401, 'unauthenticated', 'The access token is missing, invalid or expired');
  }
  return claims.sessionId;
}
