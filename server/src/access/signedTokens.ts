import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import type { z } from 'zod';

const ALGORITHM = 'HS256';

/** Signs a JWT. The same claims and key give the same token. */
export function signToken(claims: JWTPayload, key: Buffer, expiresAt?: Date): Promise<string> {
  const token = new SignJWT(claims).setProtectedHeader({ alg: ALGORITHM });
  return (expiresAt ? token.setExpirationTime(expiresAt) : token).sign(key);
}

/** Returns null when `token` is malformed, forged or expired. */
export async function readSignedToken<Claims>(
  token: string,
  key: Buffer,
  claimsSchema: z.ZodType<Claims>,
  now: Date,
): Promise<Claims | null> {
  try {
    const { payload } = await jwtVerify(token, key, { algorithms: [ALGORITHM], currentDate: now });
    return claimsSchema.parse(payload);
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return null;
    }
    throw error;
  }
}
