import type { Keys } from '../config';
import {
  readEncryptedFile,
  replaceEncryptedFile,
  type OwnerDirectory,
} from '../modules/attachments/fileStore';
import { decryptTotpSecret, encryptTotpSecret } from '../modules/auth/totpSecrets';
import type { Services } from '../services';

type Outcome = 'reencrypted' | 'alreadyCurrent' | 'unreadable';

/** The paths of files and `users/<id>` for authenticator secrets, by outcome. */
export type ReencryptionReport = Record<Outcome, string[]>;

interface EncryptedItem<Content> {
  decrypt: (keys: Keys) => Promise<Content>;
  store: (content: Content) => Promise<unknown>;
}

async function reencryptItem<Content>(
  { keys, previousKeys }: { keys: Keys; previousKeys: Keys },
  item: EncryptedItem<Content>,
): Promise<Outcome> {
  const content = await item.decrypt(previousKeys).catch(() => null);
  if (content !== null) {
    await item.store(content);
    return 'reencrypted';
  }
  const currentContent = await item.decrypt(keys).catch(() => null);
  return currentContent === null ? 'unreadable' : 'alreadyCurrent';
}

/** Moves every file and authenticator secret to `config.keys`. An interrupted run can be repeated. */
export async function reencryptData({ config, prisma }: Services): Promise<ReencryptionReport> {
  const { keys, previousKeys } = config;
  if (!previousKeys) {
    throw new Error('PREVIOUS_SECRET_KEY must hold the key that SECRET_KEY replaces');
  }
  const keyPair = { keys, previousKeys };
  const report: ReencryptionReport = { reencrypted: [], alreadyCurrent: [], unreadable: [] };

  const files = await prisma.$queryRaw<{ owner: OwnerDirectory; id: string }[]>`
    SELECT 'patients/' || patient_id AS owner, id FROM attachments
    UNION ALL SELECT 'centres/' || centre_id, id FROM centre_files`;
  for (const { owner, id } of files) {
    const outcome = await reencryptItem(keyPair, {
      decrypt: candidateKeys => readEncryptedFile({ ...config, keys: candidateKeys }, owner, id),
      store: content => replaceEncryptedFile(config, owner, id, content),
    });
    report[outcome].push(`${owner}/${id}`);
  }

  const users = await prisma.$queryRaw<{ id: string; encryptedSecret: string }[]>`
    SELECT id, encrypted_totp_secret AS "encryptedSecret" FROM users
    WHERE encrypted_totp_secret IS NOT NULL`;
  for (const { id, encryptedSecret } of users) {
    const outcome = await reencryptItem(keyPair, {
      decrypt: candidateKeys => decryptTotpSecret(encryptedSecret, candidateKeys),
      store: async secret =>
        prisma.user.update({
          where: { id },
          data: { encryptedTotpSecret: await encryptTotpSecret(secret, keys) },
        }),
    });
    report[outcome].push(`users/${id}`);
  }
  return report;
}
