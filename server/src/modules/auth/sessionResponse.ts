import type { CookieOptions, Request, Response } from 'express';
import type { Services } from '../../services';
import { getAccount } from './accounts';
import type { SessionResult } from './schemas';
import type { SessionTokens } from './sessions';

const REFRESH_COOKIE_NAME = 'senda_refresh';

/** No `maxAge`: on a shared hospital computer, closing the browser signs the user out. */
function getCookieOptions(services: Services): CookieOptions {
  return {
    httpOnly: true,
    sameSite: 'strict',
    secure: services.config.isHttpsRequired,
    path: '/auth',
  };
}

export function readRefreshCookie(request: Request): string {
  const value: unknown = request.cookies[REFRESH_COOKIE_NAME];
  return typeof value === 'string' ? value : '';
}

export function clearRefreshCookie(services: Services, response: Response): void {
  response.clearCookie(REFRESH_COOKIE_NAME, getCookieOptions(services));
}

/** Gives a web session its refresh token as an HttpOnly cookie, out of any script's reach. */
export async function deliverSession(
  services: Services,
  response: Response,
  tokens: SessionTokens,
): Promise<SessionResult> {
  const isWeb = tokens.client === 'web';
  if (isWeb) {
    response.cookie(REFRESH_COOKIE_NAME, tokens.refreshToken, getCookieOptions(services));
  }
  return {
    accessToken: tokens.accessToken,
    refreshToken: isWeb ? null : tokens.refreshToken,
    account: await getAccount(services.prisma, tokens.userId),
  };
}
