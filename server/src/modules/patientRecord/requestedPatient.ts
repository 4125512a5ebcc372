import { uuidSchema } from '@senda/domain';
import type { Actor } from '../../access/actor';
import { recordAudit, type AuditEvent } from '../../access/audit';
import { requirePatientAccess } from '../../access/patientAccess';
import { ApiError } from '../../http/ApiError';
import type { Services } from '../../services';

export const optionalPatientIdSchema = uuidSchema
  .optional()
  .meta({ description: 'Required of a professional. A patient may omit it.' });

/**
 * Checks and audits access for a route that has no `patientId` in its path.
 * Returns `event.patientId`, which defaults to the actor's own record.
 */
export async function authorizePatientRequest(
  services: Services,
  actor: Actor,
  event: AuditEvent,
): Promise<string> {
  const patientId = event.patientId ?? (actor.kind === 'patient' ? actor.patientId : null);
  if (patientId === null) {
    throw new ApiError(
      400,
      'validation_failed',
      'patientId is required of a professional',
      'patientId',
    );
  }
  await requirePatientAccess(services, actor, patientId);
  await recordAudit(services, actor, { ...event, patientId });
  return patientId;
}
