import { z } from 'zod';
import type { CoreDependencies } from '../runtime/core';
import type { StoredValues } from '../sync/storedValues';
import type { Profile, SignOutNotice } from './sessionSlice';

const TOKENS_ITEM = 'tokens';
const PROFILE_KEY = 'profile';
const SIGN_OUT_NOTICE_KEY = 'signOutNotice';
const DEVICE_ID_KEY = 'deviceId';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** Tokens are in the keychain and the profile is in the encrypted database. */
export class SessionStorage {
  constructor(
    private readonly services: CoreDependencies,
    private readonly storedValues: StoredValues,
  ) {}

  /**
   * The id also marks an installation. iOS retains keychain items when the app is deleted, so a
   * database without it means that any stored tokens belong to an earlier installation.
   */
  async loadDeviceId(): Promise<string> {
    const storedId = await this.storedValues.getValue('device', DEVICE_ID_KEY, z.string());
    if (storedId !== null) {
      return storedId;
    }
    await this.deleteTokens();
    const deviceId = this.services.createUuid();
    await this.storedValues.setValue('device', DEVICE_ID_KEY, deviceId);
    return deviceId;
  }

  async loadTokens(): Promise<Tokens | null> {
    const json = await this.services.secureStorage.getItem(TOKENS_ITEM);
    return json === null ? null : (JSON.parse(json) as Tokens);
  }

  saveTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
    const json = JSON.stringify({ accessToken, refreshToken });
    return this.services.secureStorage.setItem(TOKENS_ITEM, json);
  }

  deleteTokens(): Promise<void> {
    return this.services.secureStorage.removeItem(TOKENS_ITEM);
  }

  loadProfile(): Promise<Profile | null> {
    return this.storedValues.getValue('device', PROFILE_KEY, z.custom<Profile>());
  }

  saveProfile(profile: Profile | null): Promise<void> {
    return this.storedValues.setValue('device', PROFILE_KEY, profile);
  }

  loadSignOutNotice(): Promise<SignOutNotice | null> {
    return this.storedValues.getValue('device', SIGN_OUT_NOTICE_KEY, z.custom<SignOutNotice>());
  }

  saveSignOutNotice(notice: SignOutNotice | null): Promise<void> {
    return this.storedValues.setValue('device', SIGN_OUT_NOTICE_KEY, notice);
  }
}
