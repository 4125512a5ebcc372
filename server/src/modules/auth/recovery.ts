import type { Services } from '../../services';
import { consumeCode, createInvalidCodeError } from './codes';
import { verifyCode, type CodeAttempt } from './codeVerification';
import { hashPassword } from './passwords';
import { revokeSessions } from './sessions';

/** Sets a new password, removes the authenticator, ends every session and returns the user id. */
export async function recoverAccount(
  services: Services,
  attempt: CodeAttempt & { password: string },
): Promise<string> {
  const code = await verifyCode(services, 'recovery', attempt);
  const userId = (code.patient ?? code.professional)?.userId;
  if (!userId) {
    throw createInvalidCodeError();
  }
  const passwordHash = await hashPassword(attempt.password);
  await services.prisma.$transaction(async transaction => {
    await consumeCode(transaction, code.id, services.clock.now());
    await transaction.user.update({
      where: { id: userId },
      data: {
        passwordHash,
        encryptedTotpSecret: null,
        totpEnabledAt: null,
        totpLastStep: 0,
        backupCodeHashes: [],
      },
    });
  });
  await revokeSessions(services, { userId });
  return userId;
}
