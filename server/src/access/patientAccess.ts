import { createNotFoundError } from '../http/ApiError';
import type { Services } from '../services';
import { createLockedError, requireAccessLevel } from './accessLevels';
import type { Actor } from './actor';

async function hasOpenRedAlert({ prisma }: Services, patientId: string): Promise<boolean> {
  return (await prisma.alert.count({ where: { patientId, level: 'red', status: 'open' } })) > 0;
}

/**
 * Decides access to one patient's data, for HTTP, sockets and files.
 * A refusal is a 404, so that it does not reveal whether `patientId` exists.
 */
export async function requirePatientAccess(
  services: Services,
  actor: Actor,
  patientId: string,
  { servesRedAlerts = false }: { servesRedAlerts?: boolean } = {},
): Promise<void> {
  requireAccessLevel(actor, 'patientOrCareTeam');
  if (actor.kind === 'patient') {
    if (actor.patientId !== patientId) {
      throw createNotFoundError('patientId');
    }
    return;
  }
  const [link] = await services.prisma.$queryRaw<{ isLocked: boolean }[]>`
    SELECT p.deletion_requested_at IS NOT NULL AS "isLocked"
    FROM care_links l JOIN patients p ON p.id = l.patient_id
    WHERE l.patient_id = ${patientId}::uuid
      AND l.professional_id = ${actor.professionalId}::uuid
      AND p.centre_id = ${actor.centreId}::uuid`;
  if (!link) {
    throw createNotFoundError('patientId');
  }
  if (link.isLocked && !(servesRedAlerts && (await hasOpenRedAlert(services, patientId)))) {
    throw createLockedError();
  }
}
