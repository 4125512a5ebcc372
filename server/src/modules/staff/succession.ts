import type { ProfessionalActor } from '../../access/actor';
import type { Database } from '../../database/client';
import { ApiError } from '../../http/ApiError';
import { requireActiveProfessionals } from './staffing';

interface Succession {
  professionalId: string;
  successorId: string;
  isTemporary: boolean;
}

/**
 * Gives the successor the professional's CareLinks, or the one to `patientId`. The copy of a
 * temporary link is temporary, and a permanent link of the successor's stays permanent.
 */
async function copyCareLinks(
  transaction: Database,
  auditedProfessionalId: string,
  { professionalId, successorId, isTemporary }: Succession,
  now: Date,
  patientId: string | null = null,
): Promise<void> {
  // The route's own audit entry names neither the patients nor the successor.
  await transaction.$executeRaw`
    WITH granted_links AS (
      INSERT INTO care_links (patient_id, professional_id, granted_at, is_temporary)
      SELECT patient_id, ${successorId}::uuid, ${now}, is_temporary OR ${isTemporary}
      FROM care_links
      WHERE professional_id = ${professionalId}::uuid
        AND (${patientId}::uuid IS NULL OR patient_id = ${patientId}::uuid)
      ON CONFLICT (patient_id, professional_id) DO UPDATE SET is_temporary = false
        WHERE care_links.is_temporary AND NOT excluded.is_temporary
      RETURNING patient_id, professional_id
    )
    INSERT INTO audit_entries (centre_id, professional_id, patient_id, action, is_write, subject, created_at)
    SELECT p.centre_id, p.id, l.patient_id, 'grantCareLink', true, l.professional_id::text, ${now}
    FROM granted_links l JOIN professionals p ON p.id = ${auditedProfessionalId}::uuid`;
}

/**
 * Call it when `professionalIds` gain patients, so that whoever covers for them gains them too.
 * Returns the ids of those successors.
 */
export async function extendCovers(
  transaction: Database,
  professionalIds: string[],
  now: Date,
  patientId?: string,
): Promise<string[]> {
  const covers = await transaction.cover.findMany({
    where: { professionalId: { in: professionalIds } },
  });
  for (const cover of covers) {
    const succession = { ...cover, isTemporary: true };
    await copyCareLinks(transaction, cover.professionalId, succession, now, patientId);
  }
  return covers.map(cover => cover.successorId);
}

/** Gives the successor the professional's patients and open alerts, and returns those alerts' ids. */
export async function addSuccessor(
  transaction: Database,
  actor: ProfessionalActor,
  succession: Succession,
  now: Date,
): Promise<string[]> {
  const { professionalId, successorId } = succession;
  if (successorId === professionalId) {
    throw new ApiError(
      422,
      'professional_unavailable',
      'successorId must differ from professionalId',
      'successorId',
    );
  }
  await requireActiveProfessionals(transaction, actor.centreId, [successorId], 'successorId');
  await copyCareLinks(transaction, actor.professionalId, succession, now);
  await extendCovers(transaction, [successorId], now);
  const alerts = await transaction.alert.updateManyAndReturn({
    where: { assigneeId: professionalId, status: 'open' },
    data: { assigneeId: successorId },
    select: { id: true },
  });
  return alerts.map(alert => alert.id);
}

/** As `addSuccessor`, permanently. The successor also takes over the covers that they provide. */
export async function addPermanentSuccessor(
  transaction: Database,
  actor: ProfessionalActor,
  { professionalId, successorId }: Omit<Succession, 'isTemporary'>,
  now: Date,
): Promise<void> {
  await transaction.cover.deleteMany({
    where: { professionalId: successorId, successorId: professionalId },
  });
  await addSuccessor(transaction, actor, { professionalId, successorId, isTemporary: false }, now);
  await transaction.cover.updateMany({
    where: { successorId: professionalId },
    data: { successorId },
  });
}
