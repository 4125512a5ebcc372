import type { Database } from '../../database/client';
import { toPage, type Page } from '../../database/paging';
import type { Prisma } from '../../generated/prisma/client';
import { createNotFoundError } from '../../http/ApiError';
import type { Services } from '../../services';
import { COLLEAGUE_SELECTION } from '../staff/queries';
import {
  ACTIVE_PROFESSIONAL,
  deleteCareLinks,
  lockStaffing,
  requireActiveProfessionals,
  requireCareTeams,
} from '../staff/staffing';
import { notifyAccessChange } from '../staff/staffMembers';
import { writePatientData, type PatientWrite } from '../sync/patientWrite';
import type { CareTeam, CareTeamMember, CareTeamQuery } from './schemas';
import { createSearchFilter } from './search';

interface CareLinkId {
  patientId: string;
  professionalId: string;
}

const MEMBER_QUERY = {
  where: { professional: ACTIVE_PROFESSIONAL },
  select: { grantedAt: true, professional: { select: COLLEAGUE_SELECTION } },
  orderBy: { professional: { name: 'asc' } },
} satisfies Prisma.CareLinkFindManyArgs;

function toMember(link: Prisma.CareLinkGetPayload<typeof MEMBER_QUERY>): CareTeamMember {
  return { ...link.professional, grantedAt: link.grantedAt.toISOString() };
}

export async function listCareTeamMembers(
  database: Database,
  patientId: string,
): Promise<CareTeamMember[]> {
  const links = await database.careLink.findMany({
    ...MEMBER_QUERY,
    where: { ...MEMBER_QUERY.where, patientId },
  });
  return links.map(toMember);
}

export async function listCareTeams(
  database: Database,
  centreId: string,
  query: CareTeamQuery,
): Promise<Page<CareTeam>> {
  const rows = await database.patient.findMany({
    where: {
      centreId,
      deletionRequestedAt: null,
      careLinks: query.memberId ? { some: { professionalId: query.memberId } } : undefined,
      ...createSearchFilter(query.q),
    },
    select: { id: true, name: true, recordNumber: true, status: true, careLinks: MEMBER_QUERY },
    orderBy: [{ searchText: 'asc' }, { id: 'asc' }],
    skip: query.offset,
    take: query.limit + 1,
  });
  const careTeams = rows.map(({ id, name, recordNumber, status, careLinks }) => ({
    patientId: id,
    name,
    recordNumber,
    isDischarged: status === 'discharged',
    members: careLinks.map(toMember),
  }));
  return toPage(careTeams, query.limit);
}

async function writeCareLink(
  services: Services,
  centreId: string,
  link: CareLinkId,
  action: (write: PatientWrite) => Promise<void>,
): Promise<void> {
  await writePatientData(services, link.patientId, async write => {
    if (write.patient.centreId !== centreId) {
      throw createNotFoundError('patientId');
    }
    await lockStaffing(write.transaction, centreId);
    await action(write);
  });
  await notifyAccessChange(services, [link.professionalId]);
}

export function grantCareLink(
  services: Services,
  centreId: string,
  link: CareLinkId,
): Promise<void> {
  return writeCareLink(services, centreId, link, async ({ transaction, now }) => {
    await requireActiveProfessionals(
      transaction,
      centreId,
      [link.professionalId],
      'professionalId',
    );
    await transaction.careLink.createMany({
      data: { ...link, grantedAt: now },
      skipDuplicates: true,
    });
  });
}

export function endCareLink(services: Services, centreId: string, link: CareLinkId): Promise<void> {
  return writeCareLink(services, centreId, link, async ({ transaction }) => {
    if ((await transaction.careLink.count({ where: link })) === 0) {
      throw createNotFoundError('professionalId');
    }
    await deleteCareLinks(transaction, link);
    await requireCareTeams(transaction, { id: link.patientId });
  });
}
