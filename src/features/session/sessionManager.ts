import { ApiError, type Schemas } from '@senda/api-client';
import type { Centre } from '@senda/domain';
import { createMutex } from '../../shared/async/mutex';
import type { Core, CoreDependencies } from '../runtime/core';
import { selectUnsentEntryCount } from '../sync/syncSlice';
import {
  profileLoaded,
  storageFailed,
  signedOut,
  signOutNoticeLoaded,
  type Account,
  type Profile,
  type SessionState,
  type SignOutReason,
} from './sessionSlice';
import { SessionStorage, type Tokens } from './sessionStorage';

/** A sign-out must not keep the user waiting on a server that does not answer. */
const LOGOUT_TIMEOUT_MS = 3000;

/** Refusals that mean that the stored account is out of date. */
const ACCOUNT_STATE_CODES = ['record_locked', 'consent_required'];

export type SessionDependencies = Pick<
  Core,
  'api' | 'lifecycle' | 'records' | 'reduxStore' | 'storedValues' | 'sync'
> & { services: CoreDependencies };

function getTokens({ accessToken, refreshToken }: Schemas['SessionResult']): Tokens {
  if (refreshToken === null) {
    throw new Error('Expected a refreshToken in the response to a phone');
  }
  return { accessToken, refreshToken };
}

/** Applies each transition of the session to the local data, one transition at a time. */
export class SessionManager {
  private readonly storage: SessionStorage;
  private readonly runExclusive = createMutex();
  private isSigningOut = false;

  constructor(private readonly dependencies: SessionDependencies) {
    this.storage = new SessionStorage(dependencies.services, dependencies.storedValues);
  }

  /** Loads the stored session without the network. Once it has succeeded, it does nothing. */
  restore(): Promise<void> {
    return this.runExclusive(async () => {
      try {
        if (this.getState().status !== 'ready') {
          await this.loadStoredSession();
        }
      } catch {
        // A keychain that is still locked is not a sign-out: the next call tries again.
        this.dependencies.reduxStore.dispatch(storageFailed());
      }
    });
  }

  getDeviceId(): Promise<string> {
    return this.runExclusive(() => this.storage.loadDeviceId());
  }

  async startSession(result: Schemas['SessionResult']): Promise<void> {
    const { account } = result;
    await this.restore();
    await this.runExclusive(async () => {
      await this.storage.saveSignOutNotice(null);
      await this.storage.saveProfile({ account, centre: null });
      await this.storage.saveTokens(getTokens(result));
      this.dependencies.api.setAccessToken(result.accessToken);
    });
    const profile = { account, centre: await this.fetchCentre() };
    await this.runExclusive(async () => {
      await this.storage.saveProfile(profile);
      await this.loadStoredSession();
    });
  }

  async refreshProfile(): Promise<void> {
    await this.restore();
    if (this.getState().account) {
      const account = await this.dependencies.api.get('/account');
      await this.updateProfile(account, await this.fetchCentre());
    }
  }

  /** Ignores an account that is no longer the signed-in one. */
  updateProfile(account: Account, newCentre: Centre | null = null): Promise<void> {
    return this.runExclusive(async () => {
      const state = this.getState();
      const centre = newCentre ?? state.centre;
      const isChanged =
        JSON.stringify([account, centre]) !== JSON.stringify([state.account, state.centre]);
      if (isChanged && account.userId === state.account?.userId) {
        await this.storage.saveProfile({ account, centre });
        await this.openProfile({ account, centre });
      }
    });
  }

  async refreshTokens(): Promise<string> {
    const storedTokens = await this.storage.loadTokens();
    if (!storedTokens) {
      throw new ApiError(401, 'refresh_token_invalid', 'No refresh token is stored');
    }
    const body = { refreshToken: storedTokens.refreshToken };
    const result = await this.dependencies.api.post('/auth/refresh', { body, isAnonymous: true });
    await this.runExclusive(async () => {
      // The user may have signed out while the request was in flight.
      if ((await this.storage.loadTokens())?.refreshToken === body.refreshToken) {
        await this.storage.saveTokens(getTokens(result));
      }
    });
    return result.accessToken;
  }

  async signOut(): Promise<void> {
    // The logout ends the socket too, whose refused refresh is not a forced sign-out.
    this.isSigningOut = true;
    try {
      // Offline, the server's session stays until it expires, but its only token is deleted here.
      await this.dependencies.api
        .post('/auth/logout', { timeoutMs: LOGOUT_TIMEOUT_MS })
        .catch(() => undefined);
      await this.endSession(null);
    } finally {
      this.isSigningOut = false;
    }
  }

  async handleSessionEnd(error: ApiError): Promise<void> {
    if (!this.isSigningOut) {
      await this.endSession(error.code === 'account_erased' ? 'erased' : 'expired');
    }
  }

  /** Resolves when the refusal has had its effect, so that a background task outlives a wipe. */
  handleRefusal(error: ApiError): Promise<void> {
    return ACCOUNT_STATE_CODES.includes(error.code)
      ? this.refreshProfile()
      : this.runExclusive(() => Promise.resolve());
  }

  private getState(): SessionState {
    return this.dependencies.reduxStore.getState().session;
  }

  /** Resolves null on failure: a used access code or a lock must not depend on a second request. */
  private fetchCentre(): Promise<Centre | null> {
    return this.dependencies.api.get('/account/centre').catch(() => null);
  }

  private async loadStoredSession(): Promise<void> {
    const { api, reduxStore } = this.dependencies;
    await this.storage.loadDeviceId();
    const profile = await this.storage.loadProfile();
    const tokens = await this.storage.loadTokens();
    if (profile && tokens) {
      api.setAccessToken(tokens.accessToken);
      await this.openProfile(profile);
    } else if (profile) {
      // A sign-out was interrupted.
      await this.closeAccount(profile.account, 'expired');
    } else {
      reduxStore.dispatch(signedOut(null));
      await this.loadSignOutNotice();
    }
  }

  /** Never rejects: a full disk must not prevent the sign-out. */
  private async saveSignOutNotice(): Promise<void> {
    const state = this.dependencies.reduxStore.getState();
    const notice = {
      centre: state.sync.snapshot.centre ?? state.session.centre,
      hasUnsentEntries: selectUnsentEntryCount(state) > 0,
    };
    await this.storage.saveSignOutNotice(notice).catch(() => undefined);
  }

  private async loadSignOutNotice(): Promise<void> {
    const notice = await this.storage.loadSignOutNotice();
    if (notice) {
      this.dependencies.reduxStore.dispatch(signOutNoticeLoaded(notice));
    }
  }

  private async openProfile(profile: Profile): Promise<void> {
    const { records, reduxStore, sync } = this.dependencies;
    const { account } = profile;
    if (account.kind === 'professional') {
      reduxStore.dispatch(profileLoaded(profile));
    } else if (account.isLocked) {
      reduxStore.dispatch(profileLoaded(profile));
      await this.clearUserData(account.userId, false);
    } else {
      await records.open(account.userId);
      reduxStore.dispatch(profileLoaded(profile));
      if (account.consentStatus !== 'missing') {
        sync.start();
        sync.requestSync();
      }
    }
  }

  /** `reason` is null for a sign-out that the user chose. */
  private endSession(reason: SignOutReason | null): Promise<void> {
    return this.runExclusive(async () => {
      const { account } = this.getState();
      if (reason === 'expired' && account?.kind === 'patient') {
        await this.saveSignOutNotice();
      }
      try {
        if (account) {
          await this.closeAccount(account, reason);
        }
      } catch {
        // The user must not take an unfinished wipe for a finished one. `restore` resumes it.
        this.dependencies.reduxStore.dispatch(storageFailed());
      }
    });
  }

  private async closeAccount(account: Account, reason: SignOutReason | null): Promise<void> {
    const { api, reduxStore } = this.dependencies;
    api.setAccessToken(null);
    // The screens that require a patient unmount before their data is deleted.
    reduxStore.dispatch(signedOut(reason));
    try {
      await this.clearUserData(account.userId, reason === 'expired');
    } finally {
      // The tokens go last: an app that is killed before this learns of an erasure again.
      await this.storage.deleteTokens();
    }
    await this.storage.saveProfile(null);
    await this.loadSignOutNotice();
  }

  private async clearUserData(userId: string, keepsUnsent: boolean): Promise<void> {
    const { lifecycle, records, storedValues, sync } = this.dependencies;
    sync.stop();
    try {
      await records.clear(userId, keepsUnsent);
      if (!keepsUnsent) {
        await storedValues.deleteUserValues(userId);
      }
    } finally {
      // A database failure must not leave reminders that no sync will ever update.
      await lifecycle.clearData({ userId, keepsUnsent });
    }
  }
}
