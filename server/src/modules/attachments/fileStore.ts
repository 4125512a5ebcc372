import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../../config';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** One directory for each owner, so that erasure also removes files that have no row. */
export type OwnerDirectory = `patients/${string}` | `centres/${string}`;

/** Returns `IV | tag | ciphertext`. `location` is authenticated, so files cannot be swapped. */
function encryptContent(config: Config, location: string, content: Buffer): Buffer[] {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, config.keys.attachment, iv);
  cipher.setAAD(Buffer.from(location));
  const ciphertextChunks = [cipher.update(content), cipher.final()];
  return [iv, cipher.getAuthTag(), ...ciphertextChunks];
}

async function writeChunks(filePath: string, chunks: Buffer[]): Promise<void> {
  try {
    // The only other copy is dropped on success, so the bytes must be on disk by then.
    await writeFile(filePath, chunks, { mode: 0o600, flush: true });
  } catch (error) {
    await rm(filePath, { force: true });
    throw error;
  }
}

export async function writeEncryptedFile(
  config: Config,
  owner: OwnerDirectory,
  fileId: string,
  content: Buffer,
): Promise<void> {
  const filePath = path.join(config.attachmentDirectory, owner, fileId);
  await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
  await writeChunks(filePath, encryptContent(config, `${owner}/${fileId}`, content));
}

/** Atomic: a crash or a full disk leaves the stored file as it was. */
export async function replaceEncryptedFile(
  config: Config,
  owner: OwnerDirectory,
  fileId: string,
  content: Buffer,
): Promise<void> {
  const filePath = path.join(config.attachmentDirectory, owner, fileId);
  const temporaryPath = `${filePath}.tmp`;
  await writeChunks(temporaryPath, encryptContent(config, `${owner}/${fileId}`, content));
  await rename(temporaryPath, filePath);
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
