import { ApiError, isApiError, NO_RESPONSE_STATUS } from './apiError';

export interface AccessTokenOptions {
  /** Obtains a new access token. Its own request must set `isAnonymous`. */
  refreshAccessToken: () => Promise<string>;
  /** Called when the server refuses the session. A network failure never calls it. */
  onSessionEnd: (error: ApiError) => void;
}

export interface AccessTokenHolder {
  getAccessToken: () => string | null;
  /** Starts a session, or ends it with null. */
  setAccessToken: (accessToken: string | null) => void;
  /** Concurrent callers share one refresh request. */
  refreshAccessToken: () => Promise<string>;
  /** Runs `send`; if it throws a 401 ApiError, refreshes the token and runs it once more. */
  withAccessToken: <Result>(
    send: (accessToken: string | null) => Promise<Result>,
  ) => Promise<Result>;
}

/** One object per sign-in, so that a late response of an earlier user cannot affect the next. */
interface TokenSession {
  accessToken: string;
  pendingRefresh: Promise<string> | null;
}

function isUnauthorized(error: unknown): error is ApiError {
  return isApiError(error) && error.status === 401;
}

/**
 * A new token can expire before its first use, when the system suspends the app between the refresh
 * and the repeated request. The session is still valid, so the failure is transient.
 */
function rethrowExpiryAsTimeout(error: unknown): never {
  throw isApiError(error, 'access_token_expired')
    ? new ApiError(NO_RESPONSE_STATUS, 'timeout', error.message)
    : error;
}

export function createAccessTokenHolder(options: AccessTokenOptions): AccessTokenHolder {
  let currentSession: TokenSession | null = null;

  function assertCurrentSession(session: TokenSession | null): asserts session is TokenSession {
    if (session === null || session !== currentSession) {
      throw new ApiError(NO_RESPONSE_STATUS, 'cancelled', 'The session ended during the request');
    }
  }

  async function endSessionOnUnauthorized<Result>(
    session: TokenSession,
    request: Promise<Result>,
  ): Promise<Result> {
    try {
      return await request;
    } catch (error) {
      if (isUnauthorized(error) && session === currentSession) {
        currentSession = null;
        options.onSessionEnd(error);
      }
      throw error;
    }
  }

  async function requestAccessToken(session: TokenSession): Promise<string> {
    try {
      session.accessToken = await endSessionOnUnauthorized(session, options.refreshAccessToken());
    } finally {
      session.pendingRefresh = null;
    }
    assertCurrentSession(session);
    return session.accessToken;
  }

  async function refreshAccessToken(): Promise<string> {
    const session = currentSession;
    assertCurrentSession(session);
    session.pendingRefresh ??= requestAccessToken(session);
    return session.pendingRefresh;
  }

  async function withAccessToken<Result>(
    send: (accessToken: string | null) => Promise<Result>,
  ): Promise<Result> {
    const session = currentSession;
    if (session === null) {
      return send(null);
    }
    const sentToken = session.accessToken;
    try {
      return await send(sentToken);
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
    }
    assertCurrentSession(session);
    const isAlreadyRefreshed = session.accessToken !== sentToken;
    const accessToken = isAlreadyRefreshed ? session.accessToken : await refreshAccessToken();
    return endSessionOnUnauthorized(session, send(accessToken).catch(rethrowExpiryAsTimeout));
  }

  return {
    getAccessToken: () => currentSession?.accessToken ?? null,
    setAccessToken: accessToken => {
      currentSession = accessToken === null ? null : { accessToken, pendingRefresh: null };
    },
    refreshAccessToken,
    withAccessToken,
  };
}
