import { hash, verify } from '@node-rs/argon2';
import { ApiError } from '../../http/ApiError';
import type { Services } from '../../services';
import { limitFailures } from './failureLimits';

/** OWASP's minimum for Argon2id, which is the library's default algorithm. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards encode accented letters in different ways, so passwords are compared in NFKC. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Takes as long without a `passwordHash`, so that timing does not reveal which e-mails exist. */
export async function matchesPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize('NFKC'));
}

/** Confirms a signed-in user's password. The refusal is a 403, since a 401 means "refresh the token". */
export async function requirePassword(
  services: Services,
  userId: string,
  password: string,
  field = 'password',
): Promise<void> {
  const user = await limitFailures(
    services,
    [{ name: 'passwordByUser', key: userId }],
    async () => {
      const row = await services.prisma.user.findUnique({ where: { id: userId } });
      return (await matchesPassword(row?.passwordHash, password)) ? row : null;
    },
  );
  if (!user) {
    throw new ApiError(403, 'password_incorrect', `${field} is not the account's password`, field);
  }
}
