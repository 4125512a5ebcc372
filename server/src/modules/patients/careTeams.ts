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
import { extendCovers } from '../staff/succession';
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

function writeCareTeam<Result>(
  services: Services,
  centreId: string,
  patientId: string,
  action: (write: PatientWrite) => Promise<Result>,
): Promise<Result> {
  return writePatientData(services, patientId, async write => {
    if (write.patient.centreId !== centreId) {
      throw createNotFoundError('patientId');
    }
    await lockStaffing(write.transaction, centreId);
    return action(write);
  });
}

/** Also makes permanent a link that a cover gave. */
export async function grantCareLink(
  services: Services,
  centreId: string,
  link: CareLinkId,
): Promise<void> {
  const { patientId, professionalId } = link;
  const successorIds = await writeCareTeam(services, centreId, patientId, async write => {
    const { transaction, now } = write;
    await requireActiveProfessionals(transaction, centreId, [professionalId], 'professionalId');
    await transaction.careLink.upsert({
      where: { patientId_professionalId: link },
      create: { ...link, grantedAt: now },
      update: { isTemporary: false },
    });
    return extendCovers(transaction, [professionalId], now, patientId);
  });
  await notifyAccessChange(services, [professionalId, ...successorIds]);
}

export async function endCareLink(
  services: Services,
  centreId: string,
  link: CareLinkId,
): Promise<void> {
  const { patientId, professionalId } = link;
  await writeCareTeam(services, centreId, patientId, async ({ transaction, now }) => {
    if ((await transaction.careLink.count({ where: link })) === 0) {
      throw createNotFoundError('professionalId');
    }
    await deleteCareLinks(transaction, { professionalId, patientIds: [patientId] }, now);
    await requireCareTeams(transaction, { id: patientId });
  });
  await notifyAccessChange(services, [professionalId]);
}
