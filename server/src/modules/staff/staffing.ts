import type { Database } from '../../database/client';
import type { Prisma } from '../../generated/prisma/client';
import { ApiError } from '../../http/ApiError';
import { revokeIssuerCodes } from '../auth/codes';

/** Has accepted the invitation and is not deactivated. */
export const ACTIVE_PROFESSIONAL = {
  userId: { not: null },
  deactivatedAt: null,
} satisfies Prisma.ProfessionalWhereInput;

/** Needs a care team. A discharged patient does while an alert is open. */
export const PATIENT_IN_FOLLOW_UP: Prisma.PatientWhereInput = {
  OR: [{ status: { not: 'discharged' } }, { alerts: { some: { status: 'open' } } }],
};

/**
 * Serialises a centre's changes of staff and care teams until the transaction ends. Two concurrent
 * removals would otherwise each count on the professional that the other removes.
 */
export async function lockStaffing(transaction: Database, centreId: string): Promise<void> {
  await transaction.$executeRaw`SELECT pg_advisory_xact_lock(hashtext('staffing'), hashtext(${centreId}))`;
}

export async function requireActiveProfessionals(
  database: Database,
  centreId: string,
  professionalIds: string[],
  field: string,
): Promise<void> {
  const activeCount = await database.professional.count({
    where: { id: { in: professionalIds }, centreId, ...ACTIVE_PROFESSIONAL },
  });
  if (activeCount !== new Set(professionalIds).size) {
    throw new ApiError(
      422,
      'professional_unavailable',
      `${field} must name active professionals of the centre`,
      field,
    );
  }
}

/** Call it after a change, which it rolls back if a matching patient has no active professional. */
export async function requireCareTeams(
  transaction: Database,
  patients: Prisma.PatientWhereInput,
): Promise<void> {
  const uncoveredCount = await transaction.patient.count({
    where: {
      AND: [patients, PATIENT_IN_FOLLOW_UP],
      careLinks: { none: { professional: ACTIVE_PROFESSIONAL } },
    },
  });
  if (uncoveredCount > 0) {
    throw new ApiError(
      409,
      'care_team_required',
      `The change leaves ${uncoveredCount} patients without an active professional`,
    );
  }
}

/** Call it after a change, which it rolls back if the centre is left without an administrator. */
export async function requireAdministrator(transaction: Database, centreId: string): Promise<void> {
  const administratorCount = await transaction.professional.count({
    where: { centreId, isAdministrator: true, ...ACTIVE_PROFESSIONAL },
  });
  if (administratorCount === 0) {
    throw new ApiError(
      409,
      'administrator_required',
      'The change leaves the centre without an active administrator',
    );
  }
}

/**
 * Ends a professional's CareLinks to `patientIds`, or all of them. Their open alerts go back to the
 * whole team, and the recovery codes that they issued for those patients are revoked.
 */
export async function deleteCareLinks(
  transaction: Database,
  { professionalId, patientIds }: { professionalId: string; patientIds?: string[] },
  now: Date,
): Promise<void> {
  const patientId = patientIds && { in: patientIds };
  await transaction.careLink.deleteMany({ where: { professionalId, patientId } });
  await transaction.alert.updateMany({
    where: { assigneeId: professionalId, patientId, status: 'open' },
    data: { assigneeId: null },
  });
  await revokeIssuerCodes(
    transaction,
    { issuerId: professionalId, patientId: patientId ?? { not: null } },
    now,
  );
}
