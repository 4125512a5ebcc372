import { createLockedError } from '../../access/accessLevels';
import type { Actor } from '../../access/actor';
import { ApiError } from '../../http/ApiError';
import type { Services } from '../../services';
import { writePatientData } from '../sync/patientWrite';

/** Records consent to `consentVersion`, which must be the terms in force: the ones that were shown. */
export async function acceptConsent(
  services: Services,
  actor: Actor,
  consentVersion: number,
): Promise<void> {
  if (actor.kind !== 'patient') {
    throw new ApiError(403, 'forbidden', 'Consent requires an actor of kind patient');
  }
  if (actor.isLocked) {
    throw createLockedError();
  }
  await writePatientData(services, actor.patientId, async ({ transaction, now }) => {
    const centre = await transaction.centre.findUniqueOrThrow({ where: { id: actor.centreId } });
    if (centre.consentVersion !== consentVersion) {
      throw new ApiError(
        409,
        'consent_outdated',
        `consentVersion must be ${centre.consentVersion}`,
        'consentVersion',
      );
    }
    await transaction.patient.update({
      where: { id: actor.patientId },
      data: { consentAt: now, consentVersion },
    });
  });
}
