import type { ProfessionalActor } from '../../access/actor';
import type { Database } from '../../database/client';
import { Prisma } from '../../generated/prisma/client';
import type { PatientCounts } from './schemas';

/** Counts from the CareLink index and subtracts the exceptions, to avoid reading every patient's row. */
export async function countPatients(
  database: Database,
  actor: ProfessionalActor,
): Promise<PatientCounts> {
  const centrePatientIds = Prisma.sql`SELECT id FROM patients WHERE centre_id = ${actor.centreId}::uuid`;
  const dischargedIds = Prisma.sql`${centrePatientIds} AND status = 'discharged'`;
  const linkedIds = Prisma.sql`
    SELECT patient_id FROM care_links
    WHERE professional_id = ${actor.professionalId}::uuid
      AND patient_id NOT IN (${centrePatientIds} AND deletion_requested_at IS NOT NULL)`;
  const [counts] = await database.$queryRaw<[PatientCounts]>`
    SELECT * FROM
      (SELECT count(*)::int AS "patientCount" FROM (${linkedIds}) links
        WHERE patient_id NOT IN (${dischargedIds} AND NOT EXISTS (
          SELECT FROM alerts WHERE patient_id = patients.id AND status = 'open'))) patients,
      (SELECT count(DISTINCT patient_id)::int AS "patientWithAlertsCount",
          count(*) FILTER (WHERE level = 'red')::int AS "redAlertCount",
          count(*) FILTER (WHERE level = 'amber')::int AS "amberAlertCount"
        FROM alerts WHERE status = 'open' AND patient_id IN (${linkedIds})) alerts,
      (SELECT count(DISTINCT patient_id)::int AS "patientWithUnreadCount",
          count(*)::int AS "unreadMessageCount"
        FROM messages
        WHERE sender_role = 'patient' AND read_at IS NULL AND patient_id IN (${linkedIds})) messages,
      (SELECT count(*)::int AS "unseenChangeCount" FROM medication_changes
        WHERE acknowledged_at IS NULL
          AND patient_id IN (${linkedIds}) AND patient_id NOT IN (${dischargedIds})) changes`;
  return counts;
}
