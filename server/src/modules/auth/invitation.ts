import type { Services } from '../../services';
import { createUser } from './accounts';
import { consumeCode, createInvalidCodeError } from './codes';
import { verifyCode, type CodeAttempt } from './codeVerification';
import { hashPassword } from './passwords';

/** Creates an invited professional's account and returns its user id. */
export async function acceptInvitation(
  services: Services,
  attempt: CodeAttempt & { email: string; password: string },
): Promise<string> {
  const { id: codeId, professional } = await verifyCode(services, 'invitation', attempt);
  if (!professional || professional.userId) {
    throw createInvalidCodeError();
  }
  const passwordHash = await hashPassword(attempt.password);
  const now = services.clock.now();
  return services.prisma.$transaction(async transaction => {
    await consumeCode(transaction, codeId, now);
    const userId = await createUser(transaction, attempt.email, passwordHash, now);
    await transaction.professional.update({ where: { id: professional.id }, data: { userId } });
    return userId;
  });
}
