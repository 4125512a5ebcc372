import type { Database } from '../../database/client';
import { toLocalDate, toNullableInstant } from '../../database/conversions';
import type { Prisma, Professional } from '../../generated/prisma/client';
import type { Colleague, Cover, StaffMember } from './schemas';
import { ACTIVE_PROFESSIONAL, PATIENT_IN_FOLLOW_UP } from './staffing';

export const COLLEAGUE_SELECTION = { id: true, name: true, role: true } as const;

const COVER_QUERY = {
  select: {
    professional: { select: COLLEAGUE_SELECTION },
    successor: { select: COLLEAGUE_SELECTION },
    endDate: true,
  },
} satisfies Prisma.CoverDefaultArgs;

function toCover(row: Prisma.CoverGetPayload<typeof COVER_QUERY>): Cover {
  return { ...row, endDate: toLocalDate(row.endDate) };
}

export async function listOwnCovers(database: Database, professionalId: string): Promise<Cover[]> {
  const rows = await database.cover.findMany({
    ...COVER_QUERY,
    where: { OR: [{ professionalId }, { successorId: professionalId }] },
    orderBy: { endDate: 'asc' },
  });
  return rows.map(toCover);
}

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
      cover: COVER_QUERY,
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
      cover: row.cover && toCover(row.cover),
      patientCount,
      solePatientCount: patientCount === 0 ? 0 : await countSolePatients(database, row.id),
    });
  }
  return members;
}
