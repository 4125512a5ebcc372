import * as Keychain from 'react-native-keychain';
import { keychainStorage } from './keychainStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn().mockResolvedValue(false),
  setGenericPassword: jest.fn().mockResolvedValue({}),
}));

it('stores an item that the lock screen can read and no other device can', async () => {
  await keychainStorage.setItem('tokens', 'secret');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('tokens', 'secret', {
    service: 'senda.tokens',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keychain did not store the item', async () => {
  jest.mocked(Keychain.setGenericPassword).mockResolvedValueOnce(false);

  await expect(keychainStorage.setItem('tokens', 'secret')).rejects.toThrow('did not store');
});

it('resolves null for an absent item', async () => {
  expect(await keychainStorage.getItem('tokens')).toBeNull();
});

it('does not report a locked item as absent', async () => {
  jest
    .mocked(Keychain.getGenericPassword)
    .mockRejectedValueOnce(new Error('E_AUTH_INTERACTION_NOT_ALLOWED'));

  await expect(keychainStorage.getItem('tokens')).rejects.toThrow('E_AUTH_INTERACTION_NOT_ALLOWED');
});
