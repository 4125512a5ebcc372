import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../../config';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** One directory for each owner, so that erasure also removes files that have no row. */
export type OwnerDirectory = `patients/${string}` | `centres/${string}`;

/** Stores `IV | tag | ciphertext`. The location is authenticated, so files cannot be swapped. */
export async function writeEncryptedFile(
  config: Config,
  owner: OwnerDirectory,
  fileId: string,
  content: Buffer,
): Promise<void> {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, config.keys.attachment, iv);
  cipher.setAAD(Buffer.from(`${owner}/${fileId}`));
  const ciphertextChunks = [cipher.update(content), cipher.final()];

  const filePath = path.join(config.attachmentDirectory, owner, fileId);
  await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
  try {
    // The uploader drops its durable copy on success, so the bytes must be on disk by then.
    await writeFile(filePath, [iv, cipher.getAuthTag(), ...ciphertextChunks], {
      mode: 0o600,
      flush: true,
    });
  } catch (error) {
    await rm(filePath, { force: true });
    throw error;
  }
}

export async function readEncryptedFile(
  config: Config,
  owner: OwnerDirectory,
  fileId: string,
): Promise<Buffer> {
  const file = await readFile(path.join(config.attachmentDirectory, owner, fileId));
  const decipher = createDecipheriv(CIPHER, config.keys.attachment, file.subarray(0, IV_BYTES), {
    authTagLength: TAG_BYTES,
  });
  decipher.setAAD(Buffer.from(`${owner}/${fileId}`));
  decipher.setAuthTag(file.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
  return Buffer.concat([decipher.update(file.subarray(IV_BYTES + TAG_BYTES)), decipher.final()]);
}

export async function deleteOwnerFiles(config: Config, owner: OwnerDirectory): Promise<void> {
  await rm(path.join(config.attachmentDirectory, owner), { recursive: true, force: true });
}
