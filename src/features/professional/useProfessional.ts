import type { Schemas } from '@senda/api-client';
import { useSession } from '../session/hooks';

export function useProfessional(): Schemas['ProfessionalAccount'] {
  const { account } = useSession();
  if (account?.kind !== 'professional') {
    throw new Error('useProfessional requires a signed-in professional');
  }
  return account;
}
