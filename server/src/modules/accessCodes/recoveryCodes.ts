import type { ProfessionalActor } from '../../access/actor';
import type { Database } from '../../database/client';
import { ApiError } from '../../http/ApiError';
import type { Services } from '../../services';
import { issueCode, type CodeOwner, type IssuedCode } from '../auth/codes';
import { ACTIVE_PROFESSIONAL, lockStaffing } from '../staff/staffing';

/** Checks the issuer's right again under the lock, so that its concurrent removal cannot miss the code. */
export async function issueRecoveryCode(
  services: Services,
  transaction: Database,
  owner: CodeOwner,
  issuer: ProfessionalActor,
): Promise<IssuedCode> {
  await lockStaffing(transaction, issuer.centreId);
  const right = 'patientId' in owner ? { careLinks: { some: owner } } : { isAdministrator: true };
  const issuerCount = await transaction.professional.count({
    where: { id: issuer.professionalId, ...ACTIVE_PROFESSIONAL, ...right },
  });
  if (issuerCount === 0) {
    throw new ApiError(403, 'forbidden', 'The caller may no longer issue this recovery code');
  }
  return issueCode(services, transaction, 'recovery', owner, issuer.professionalId);
}
