import * as Keychain from 'react-native-keychain';
import type { SecureStorage } from '../services/secureStorage';

function getServiceName(key: string): string {
  return `senda.${key}`;
}

export const keychainStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({ service: getServiceName(key) });
    return credentials === false ? null : credentials.password;
  },

  async setItem(key, value) {
    // A notification action must read these items on the lock screen, without a biometric prompt.
    const result = await Keychain.setGenericPassword(key, value, {
      service: getServiceName(key),
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) {
      throw new Error(`The keychain did not store item "${key}"`);
    }
  },

  async removeItem(key) {
    await Keychain.resetGenericPassword({ service: getServiceName(key) });
  },
};
