import { compactDecrypt, CompactEncrypt } from 'jose';
import type { Keys } from '../../config';

export function encryptTotpSecret(secret: string, keys: Keys): Promise<string> {
  return new CompactEncrypt(Buffer.from(secret))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keys.totp);
}

export async function decryptTotpSecret(encryptedSecret: string, keys: Keys): Promise<string> {
  const { plaintext } = await compactDecrypt(encryptedSecret, keys.totp);
  return Buffer.from(plaintext).toString();
}
