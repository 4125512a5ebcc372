import type { Database } from '../../database/client';
import { toNullableInstant } from '../../database/conversions';
import type { Professional } from '../../generated/prisma/client';
import type { Colleague, StaffMember } from './schemas';
import { ACTIVE_PROFESSIONAL, PATIENT_IN_FOLLOW_UP } from './staffing';

export const COLLEAGUE_SELECTION = { id: true, name: true, role: true } as const;

export function listColleagues(database: Database, centreId: string): Promise<Colleague[]> {
  return database.professional.findMany({
    where: { centreId, ...ACTIVE_PROFESSIONAL },
    select: COLLEAGUE_SELECTION,
    orderBy: { name: 'asc' },
  });
}

function getStaffStatus({ deactivatedAt, userId }: Professional): StaffMember['status'] {
  if (deactivatedAt) {
    return 'deactivated';
  }
  return userId ? 'active' : 'invited';
}

function countSolePatients(database: Database, professionalId: string): Promise<number> {
  return database.patient.count({
    where: {
      ...PATIENT_IN_FOLLOW_UP,
      careLinks: {
        some: { professionalId },
        none: { professional: { id: { not: professionalId }, ...ACTIVE_PROFESSIONAL } },
      },
    },
  });
}

export async function listStaff(
  database: Database,
  centreId: string,
  now: Date,
): Promise<StaffMember[]> {
  const rows = await database.professional.findMany({
    where: { centreId },
    orderBy: [{ deactivatedAt: { sort: 'desc', nulls: 'first' } }, { name: 'asc' }],
    include: {
      user: { select: { email: true, totpEnabledAt: true } },
      codes: {
        where: { kind: 'invitation', usedAt: null, revokedAt: null, expiresAt: { gt: now } },
      },
      _count: { select: { careLinks: true } },
    },
  });
  const members: StaffMember[] = [];
  for (const row of rows) {
    const patientCount = row._count.careLinks;
    members.push({
      id: row.id,
      name: row.name,
      role: row.role,
      isAdministrator: row.isAdministrator,
      status: getStaffStatus(row),
      email: row.user?.email ?? null,
      invitationExpiresAt: toNullableInstant(row.codes[0]?.expiresAt ?? null),
      isTotpEnabled: Boolean(row.user?.totpEnabledAt),
      patientCount,
      solePatientCount: patientCount === 0 ? 0 : await countSolePatients(database, row.id),
    });
  }
  return members;
}
