import { isTransientError, type Schemas } from '@senda/api-client';
import { api } from '../api/client';
import { queryClient } from '../api/queryClient';
import { idleLock } from './idleLock';
import { sessionStore } from './sessionStore';

async function openSession({ accessToken, account }: Schemas['SessionResult']): Promise<void> {
  api.setAccessToken(accessToken);
  const centre = await api.get('/account/centre');
  queryClient.removeQueries();
  idleLock.start(account.userId);
  sessionStore.setState({ status: 'signedIn', account, centre });
}

/** Opens the session that a sign-in, an invitation or a recovery returned. */
export async function startSession(result: Schemas['SessionResult']): Promise<void> {
  await openSession(result);
  idleLock.unlock();
}

/** Resumes the refresh cookie's session. It leaves the idle lock as it is: a reload proves nothing. */
export async function restoreSession(): Promise<void> {
  sessionStore.setState({ status: 'restoring' });
  try {
    await openSession(await api.post('/auth/refresh', { body: {}, isAnonymous: true }));
  } catch (error) {
    sessionStore.setState(
      isTransientError(error)
        ? { status: 'unreachable' }
        : { status: 'signedOut', wasEndedByServer: false },
    );
  }
}

/** Fetches the account and its centre again, after either changed. */
export async function reloadAccount(): Promise<void> {
  const [account, centre] = await Promise.all([api.get('/account'), api.get('/account/centre')]);
  const session = sessionStore.getState();
  if (session.status === 'signedIn' && session.account.userId === account.userId) {
    sessionStore.setState({ status: 'signedIn', account, centre });
  }
}
