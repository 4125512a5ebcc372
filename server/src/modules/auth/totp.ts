import { normalizeCode } from '@senda/domain';
import { Secret, TOTP } from 'otpauth';
import type { Actor } from '../../access/actor';
import type { User } from '../../generated/prisma/client';
import { ApiError } from '../../http/ApiError';
import type { Services } from '../../services';
import { generateCode, hashCode, listCodeHashes } from './codes';
import { revokeSessions } from './sessions';
import { decryptTotpSecret, encryptTotpSecret } from './totpSecrets';

const BACKUP_CODE_COUNT = 10;

/** Accepts a code of the current or an adjacent 30-second step, once. */
async function consumeAuthenticatorCode(
  services: Services,
  user: User,
  code: string,
): Promise<boolean> {
  if (!user.encryptedTotpSecret || !/^\d{6}$/.test(code)) {
    return false;
  }
  const secret = await decryptTotpSecret(user.encryptedTotpSecret, services.config.keys);
  const totp = new TOTP({ secret });
  const timestamp = services.clock.now().getTime();
  const stepOffset = totp.validate({ token: code, timestamp, window: 1 });
  if (stepOffset === null) {
    return false;
  }
  const step = totp.counter({ timestamp }) + stepOffset;
  const { count } = await services.prisma.user.updateMany({
    where: { id: user.id, totpLastStep: { lt: step } },
    data: { totpLastStep: step },
  });
  return count === 1;
}

async function consumeBackupCode(services: Services, user: User, code: string): Promise<boolean> {
  const codeHash = listCodeHashes(services, code).find(hash =>
    user.backupCodeHashes.includes(hash),
  );
  if (!codeHash) {
    return false;
  }
  const rowCount = await services.prisma.$executeRaw`
    UPDATE users SET backup_code_hashes = array_remove(backup_code_hashes, ${codeHash})
    WHERE id = ${user.id}::uuid AND ${codeHash} = ANY (backup_code_hashes)`;
  return rowCount === 1;
}

export async function consumeSecondFactor(
  services: Services,
  user: User,
  typedCode: string,
): Promise<boolean> {
  const code = normalizeCode(typedCode);
  return (
    (await consumeAuthenticatorCode(services, user, code)) ||
    consumeBackupCode(services, user, code)
  );
}

/** Only recovery removes an authenticator, so that a stolen session cannot replace it. */
async function getUnenrolledUser(services: Services, actor: Actor): Promise<User> {
  if (actor.kind !== 'professional') {
    throw new ApiError(403, 'forbidden', 'TOTP requires an actor of kind professional');
  }
  const user = await services.prisma.user.findUniqueOrThrow({ where: { id: actor.userId } });
  if (user.totpEnabledAt) {
    throw new ApiError(409, 'totp_already_enabled', 'The account already has an authenticator');
  }
  return user;
}

export async function startTotpEnrolment(
  services: Services,
  actor: Actor,
): Promise<{ secret: string; uri: string }> {
  const user = await getUnenrolledUser(services, actor);
  const secret = new Secret();
  await services.prisma.user.update({
    where: { id: user.id },
    data: { encryptedTotpSecret: await encryptTotpSecret(secret.base32, services.config.keys) },
  });
  return {
    secret: secret.base32,
    uri: new TOTP({ issuer: 'Senda', label: user.email, secret }).toString(),
  };
}

/** Enables the authenticator, ends the sessions opened without it and returns the backup codes. */
export async function confirmTotpEnrolment(
  services: Services,
  actor: Actor,
  totpCode: string,
): Promise<string[]> {
  const user = await getUnenrolledUser(services, actor);
  if (!(await consumeAuthenticatorCode(services, user, normalizeCode(totpCode)))) {
    throw new ApiError(
      400,
      'totp_invalid',
      'totpCode does not match the authenticator',
      'totpCode',
    );
  }
  const backupCodes = Array.from({ length: BACKUP_CODE_COUNT }, generateCode);
  await services.prisma.user.update({
    where: { id: user.id },
    data: {
      totpEnabledAt: services.clock.now(),
      backupCodeHashes: backupCodes.map(code => hashCode(services, code)),
    },
  });
  await revokeSessions(services, { userId: user.id, id: { not: actor.sessionId } });
  return backupCodes;
}
