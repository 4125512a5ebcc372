import type { BodyOf, ResponseOf } from '@senda/api-client';
import { selectUnsentEntryCount } from '../sync/syncSlice';
import type { SessionDependencies, SessionManager } from './sessionManager';
import { consentPostponed } from './sessionSlice';

type DeviceField = 'client' | 'deviceId' | 'deviceName' | 'timeZone';
export type ActivationInput = Omit<BodyOf<'post', '/activation'>, DeviceField>;
export type RegistrationInput = Omit<BodyOf<'post', '/auth/register'>, DeviceField>;
export type SignInInput = Omit<BodyOf<'post', '/auth/login'>, DeviceField>;
export type RecoveryInput = Omit<BodyOf<'post', '/auth/recovery'>, DeviceField>;

export interface SessionActions {
  restore: () => Promise<void>;
  /** A random id of this installation. */
  getDeviceId: () => Promise<string>;
  activate: (input: ActivationInput) => Promise<ResponseOf<'post', '/activation'>>;
  register: (input: RegistrationInput) => Promise<void>;
  signIn: (input: SignInInput) => Promise<void>;
  recover: (input: RecoveryInput) => Promise<void>;
  /** Reads the account and its centre from the server again. */
  refreshAccount: () => Promise<void>;
  acceptConsent: (input: BodyOf<'post', '/account/consent'>) => Promise<void>;
  /** Has an effect only on renewed terms, which must not stand between a patient and their care. */
  postponeConsent: () => void;
  requestDeletion: (password: string) => Promise<void>;
  /** Counts the entries that `signOut` would lose. */
  countUnsent: () => Promise<number>;
  /** Deletes the user's data, files and reminders from the phone. It also works offline. */
  signOut: () => Promise<void>;
}

export function createSessionActions(
  { api, lifecycle, reduxStore, services }: SessionDependencies,
  manager: SessionManager,
): SessionActions {
  const { device } = services;

  return {
    restore: () => manager.restore(),
    getDeviceId: () => manager.getDeviceId(),

    async activate(input) {
      const body = { ...input, deviceId: await manager.getDeviceId() };
      return api.post('/activation', { body, isAnonymous: true });
    },

    async register(input) {
      const body = { ...input, deviceName: device.getName(), timeZone: device.getTimeZone() };
      await manager.startSession(await api.post('/auth/register', { body, isAnonymous: true }));
    },

    async signIn(input) {
      const body = { ...input, deviceName: device.getName() };
      await manager.startSession(await api.post('/auth/login', { body, isAnonymous: true }));
    },

    async recover(input) {
      const deviceId = await manager.getDeviceId();
      const body = { ...input, deviceId, deviceName: device.getName() };
      await manager.startSession(await api.post('/auth/recovery', { body, isAnonymous: true }));
    },

    refreshAccount: () => manager.refreshProfile(),

    async acceptConsent(body) {
      await manager.updateProfile(await api.post('/account/consent', { body }));
    },

    postponeConsent: () => void reduxStore.dispatch(consentPostponed()),

    async requestDeletion(password) {
      const { account } = reduxStore.getState().session;
      const { requestedAt } = await api.post('/deletion-requests', { body: { password } });
      if (account?.kind === 'patient') {
        await manager.updateProfile({
          ...account,
          isLocked: true,
          deletionRequestedAt: requestedAt,
        });
      }
    },

    async countUnsent() {
      return selectUnsentEntryCount(reduxStore.getState()) + (await lifecycle.countUnsent());
    },

    signOut: () => manager.signOut(),
  };
}
