import { ApiError, createApiClient, type ApiClient } from '@senda/api-client';
import { serverClock } from '../format/serverClock';
import { sessionStore } from '../session/sessionStore';
import { queryClient } from './queryClient';

async function refreshAccessToken(): Promise<string> {
  const { accessToken, account } = await api.post('/auth/refresh', { body: {}, isAnonymous: true });
  const session = sessionStore.getState();
  if (session.status === 'signedIn') {
    // Tabs share the cookie. This tab must not go on as a user who signed in on another.
    if (account.userId !== session.account.userId) {
      throw new ApiError(401, 'unauthenticated', 'The refresh cookie belongs to another user');
    }
    sessionStore.setState({ ...session, account });
  }
  return accessToken;
}

/** Holds the access token in memory only. The refresh token is in an HttpOnly cookie. */
export const api: ApiClient = createApiClient({
  baseUrl: '',
  refreshAccessToken,
  onServerDate: serverClock.synchronize,
  onSessionEnd: () => {
    sessionStore.setState({ status: 'signedOut', wasEndedByServer: true });
    queryClient.clear();
  },
});
