import type { Services } from '../services';
import type { Actor } from './actor';

export interface AuditEvent {
  action: string;
  isWrite: boolean;
  patientId?: string;
  /** The professional id or content key that the action addresses; never patient data. */
  subject?: string;
}

/** Appends a professional's action to the audit log. A patient's own actions are not audited. */
export async function recordAudit(
  services: Services,
  actor: Actor,
  event: AuditEvent,
): Promise<void> {
  if (actor.kind !== 'professional') {
    return;
  }
  // The subquery keeps another centre's patientId out of this centre's log.
  await services.prisma.$executeRaw`
    INSERT INTO audit_entries (centre_id, professional_id, patient_id, action, is_write, subject, created_at)
    VALUES (
      ${actor.centreId}::uuid,
      ${actor.professionalId}::uuid,
      (SELECT id FROM patients
        WHERE id = ${event.patientId ?? null}::uuid AND centre_id = ${actor.centreId}::uuid),
      ${event.action}, ${event.isWrite}, ${event.subject ?? null}, ${services.clock.now()})`;
}
