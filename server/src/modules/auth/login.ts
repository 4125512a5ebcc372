import { ApiError } from '../../http/ApiError';
import type { Services } from '../../services';
import { limitFailures, type FailureCounter } from './failureLimits';
import { matchesPassword } from './passwords';
import { consumeSecondFactor } from './totp';

interface LoginAttempt {
  email: string;
  password: string;
  totpCode?: string;
  address: string;
}

/** Returns the id of the user whom the credentials identify. */
export async function verifyLogin(
  services: Services,
  { email, password, totpCode, address }: LoginAttempt,
): Promise<string> {
  const counters: FailureCounter[] = [
    { name: 'loginByAddress', key: address },
    { name: 'loginByEmailAndAddress', key: `${email} ${address}` },
    { name: 'loginByEmail', key: email },
  ];
  const user = await limitFailures(services, counters, async () => {
    const row = await services.prisma.user.findUnique({
      where: { email },
      include: { professional: { include: { centre: true } } },
    });
    return (await matchesPassword(row?.passwordHash, password)) ? row : null;
  });
  if (!user) {
    throw new ApiError(
      401,
      'credentials_invalid',
      'email and password do not match an account',
      'password',
    );
  }
  if (user.professional?.deactivatedAt) {
    throw new ApiError(403, 'account_deactivated', 'An administrator has deactivated the account');
  }
  if (user.professional?.centre.isTotpRequired && user.totpEnabledAt) {
    if (!totpCode) {
      throw new ApiError(401, 'totp_required', 'totpCode is required for this account', 'totpCode');
    }
    const isAccepted = await limitFailures(
      services,
      counters,
      async () => (await consumeSecondFactor(services, user, totpCode)) || null,
    );
    if (!isAccepted) {
      throw new ApiError(
        401,
        'totp_invalid',
        'totpCode is not a current authenticator code or an unused backup code',
        'totpCode',
      );
    }
  }
  return user.id;
}
