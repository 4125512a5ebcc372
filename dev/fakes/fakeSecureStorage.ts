import type { SecureStorage } from '../../src/shared/services/secureStorage';
import { createSetting, type Setting } from '../preview/setting';

export class FakeSecureStorage implements SecureStorage {
  /** The state of an iPhone's keychain before its first unlock. */
  isLocked = false;

  constructor(private readonly items: Setting<Record<string, string | null>> = createSetting({})) {}

  getItem(key: string): Promise<string | null> {
    return this.isLocked
      ? Promise.reject(new Error('E_AUTH_INTERACTION_NOT_ALLOWED'))
      : Promise.resolve(this.items.get()[key] ?? null);
  }

  setItem(key: string, value: string | null): Promise<void> {
    this.items.set({ ...this.items.get(), [key]: value });
    return Promise.resolve();
  }

  removeItem(key: string): Promise<void> {
    return this.setItem(key, null);
  }
}
