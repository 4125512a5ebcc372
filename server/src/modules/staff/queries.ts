import type { Database } from '../../database/client';
import { toLocalDate, toNullableInstant } from '../../database/conversions';
import type { Prisma, Professional } from '../../generated/prisma/client';
import { IS_IN_FOLLOW_UP } from '../patients/patientConditions';
import { IS_ACTIVE_MEMBER } from './memberConditions';
import type { Colleague, Cover, StaffMember } from './schemas';
import { ACTIVE_PROFESSIONAL } from './staffing';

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

/** Counts, by professional id, the patients in follow-up who have no other active professional. */
async function countSolePatients(
  database: Database,
  centreId: string,
): Promise<Map<string, number>> {
  const rows = await database.$queryRaw<{ id: string; count: number }[]>`
    SELECT link.professional_id AS id, count(*)::int
    FROM care_links link JOIN patients p ON p.id = link.patient_id
    WHERE p.centre_id = ${centreId}::uuid AND ${IS_IN_FOLLOW_UP} AND NOT EXISTS (
      SELECT FROM care_links other JOIN professionals member ON member.id = other.professional_id
      WHERE other.patient_id = link.patient_id AND other.professional_id <> link.professional_id
        AND ${IS_ACTIVE_MEMBER})
    GROUP BY link.professional_id`;
  return new Map(rows.map(({ id, count }) => [id, count]));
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
  const solePatientCounts = await countSolePatients(database, centreId);
  return rows.map(row => ({
    id: row.id,
    name: row.name,
    role: row.role,
    isAdministrator: row.isAdministrator,
    status: getStaffStatus(row),
    email: row.user?.email ?? null,
    invitationExpiresAt: toNullableInstant(row.codes[0]?.expiresAt ?? null),
    isTotpEnabled: Boolean(row.user?.totpEnabledAt),
    cover: row.cover && toCover(row.cover),
    patientCount: row._count.careLinks,
    solePatientCount: solePatientCounts.get(row.id) ?? 0,
  }));
}
