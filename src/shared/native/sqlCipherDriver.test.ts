import { sqlCipherDriver } from './sqlCipherDriver';

const mockDatabase = { execAsync: jest.fn(), getFirstAsync: jest.fn(), closeAsync: jest.fn() };

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => mockDatabase }));
jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (byteCount: number) => new Uint8Array(byteCount).fill(10),
}));

it('generates 64 hexadecimal digits', async () => {
  expect(await sqlCipherDriver.generateKey()).toBe('0a'.repeat(32));
});

it('sets the raw key as the first statement', async () => {
  mockDatabase.getFirstAsync.mockResolvedValueOnce({ cipher_version: '4.7.0' });

  await sqlCipherDriver.openDatabase('00ff');

  expect(mockDatabase.execAsync).toHaveBeenNthCalledWith(1, `PRAGMA key = "x'00ff'"`);
});

it('refuses a build without SQLCipher', async () => {
  mockDatabase.getFirstAsync.mockResolvedValueOnce(null);

  await expect(sqlCipherDriver.openDatabase('00ff')).rejects.toThrow('without SQLCipher');
});
