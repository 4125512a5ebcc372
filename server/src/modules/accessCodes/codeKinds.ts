import type { CodeKind } from '../../generated/prisma/client';
import { ApiError } from '../../http/ApiError';

/** A recovery code needs an account; an access code or an invitation creates one. */
export function requireCodeKind(kind: CodeKind, userId: string | null): void {
  if (kind === 'recovery' && userId === null) {
    throw new ApiError(
      409,
      'account_missing',
      'kind recovery requires an existing account',
      'kind',
    );
  }
  if (kind !== 'recovery' && userId !== null) {
    throw new ApiError(
      409,
      'account_exists',
      `kind ${kind} requires that no account exists`,
      'kind',
    );
  }
}
