import { addDays, getLocalDate, type CoverInput } from '@senda/domain';
import type { ProfessionalActor } from '../../access/actor';
import type { Database } from '../../database/client';
import { toLocalDate } from '../../database/conversions';
import type { Cover, Prisma } from '../../generated/prisma/client';
import { ApiError } from '../../http/ApiError';
import type { Services } from '../../services';
import { ACTIVE_PROFESSIONAL, deleteCareLinks, PATIENT_IN_FOLLOW_UP } from './staffing';
import { notifyAccessChange, writeStaffMember, type StaffTarget } from './staffMembers';
import { addSuccessor } from './succession';

const MAX_COVER_DAYS = 365;

/** Selects the successor's temporary links to patients whom none of their covers includes. */
function createObsoleteLinkFilter(successorId: string): Prisma.CareLinkWhereInput {
  return {
    professionalId: successorId,
    isTemporary: true,
    patient: { careLinks: { none: { professional: { cover: { successorId } } } } },
  };
}

/**
 * Returns the patients whom the successor no longer covers. A patient who has no permanent
 * professional left is not among them: that link becomes permanent instead.
 */
async function settleTemporaryLinks(transaction: Database, successorId: string): Promise<string[]> {
  const obsoleteLinks = createObsoleteLinkFilter(successorId);
  const permanentLink = { isTemporary: false, professional: ACTIVE_PROFESSIONAL };
  await transaction.careLink.updateMany({
    where: {
      AND: obsoleteLinks,
      patient: { ...PATIENT_IN_FOLLOW_UP, careLinks: { none: permanentLink } },
    },
    data: { isTemporary: false },
  });
  const links = await transaction.careLink.findMany({ where: obsoleteLinks });
  return links.map(link => link.patientId);
}

/**
 * Ends the successor's obsolete links, and those of whoever covers for the successor in turn.
 * Returns the ids of the professionals whose access changed.
 */
async function releaseSuccessor(
  transaction: Database,
  auditedMember: StaffTarget,
  { professionalId, successorId, alertIds }: Cover,
  now: Date,
): Promise<string[]> {
  const patientIds = await settleTemporaryLinks(transaction, successorId);
  await transaction.alert.updateMany({
    where: {
      assigneeId: successorId,
      status: 'open',
      patient: { careLinks: { some: { professionalId } } },
      OR: [{ id: { in: alertIds } }, { patientId: { in: patientIds } }],
    },
    data: { assigneeId: professionalId },
  });
  await deleteCareLinks(transaction, { professionalId: successorId, patientIds }, now);
  await transaction.auditEntry.createMany({
    data: patientIds.map(patientId => ({
      centreId: auditedMember.centreId,
      professionalId: auditedMember.professionalId,
      patientId,
      action: 'endCoverLink',
      isWrite: true,
      subject: successorId,
      createdAt: now,
    })),
  });

  const nextCover = await transaction.cover.findUnique({ where: { professionalId: successorId } });
  if (!nextCover || patientIds.length === 0) {
    return [successorId];
  }
  const inheritedCover = { ...nextCover, professionalId, alertIds };
  return [
    successorId,
    ...(await releaseSuccessor(transaction, auditedMember, inheritedCover, now)),
  ];
}

/** Returns the ids of the professionals to notify; none when no cover matches `where`. */
async function deleteCover(
  transaction: Database,
  auditedMember: StaffTarget,
  where: Prisma.CoverWhereUniqueInput,
  now: Date,
): Promise<string[]> {
  const cover = await transaction.cover.findUnique({ where });
  if (!cover) {
    return [];
  }
  await transaction.cover.delete({ where });
  return [
    cover.professionalId,
    ...(await releaseSuccessor(transaction, auditedMember, cover, now)),
  ];
}

function requireValidEndDate(endDate: string, today: string): void {
  if (endDate < today || endDate > addDays(today, MAX_COVER_DAYS)) {
    throw new ApiError(
      422,
      'cover_end_date_invalid',
      `endDate must be from today to ${MAX_COVER_DAYS} days ahead`,
      'endDate',
    );
  }
}

/** Starts a cover at once, or changes the successor or the end date of the one in force. */
export async function arrangeCover(
  services: Services,
  actor: ProfessionalActor,
  professionalId: string,
  { successorId, endDate }: CoverInput,
): Promise<void> {
  const now = services.clock.now();
  const target = { centreId: actor.centreId, professionalId };
  const releasedIds = await writeStaffMember(services, target, async transaction => {
    const centre = await transaction.centre.findUniqueOrThrow({ where: { id: actor.centreId } });
    requireValidEndDate(endDate, getLocalDate(now, centre.timeZone));
    const replacedCover = { professionalId, successorId: { not: successorId } };
    const formerIds = await deleteCover(transaction, actor, replacedCover, now);
    const succession = { professionalId, successorId, isTemporary: true };
    const alertIds = await addSuccessor(transaction, actor, succession, now);
    await transaction.cover.upsert({
      where: { professionalId },
      create: { professionalId, successorId, endDate: new Date(endDate), alertIds },
      update: { endDate: new Date(endDate), alertIds: { push: alertIds } },
    });
    return formerIds;
  });
  await notifyAccessChange(services, [professionalId, successorId, ...releasedIds]);
}

export async function endCover(
  services: Services,
  actor: ProfessionalActor,
  professionalId: string,
): Promise<void> {
  const target = { centreId: actor.centreId, professionalId };
  const changedIds = await writeStaffMember(services, target, transaction =>
    deleteCover(transaction, actor, { professionalId }, services.clock.now()),
  );
  await notifyAccessChange(services, changedIds);
}

/** The audit log attributes each ended link to the professional who was away. */
export async function endExpiredCovers(services: Services): Promise<void> {
  const now = services.clock.now();
  const covers = await services.prisma.cover.findMany({
    include: { professional: { select: { centre: { select: { id: true, timeZone: true } } } } },
  });
  for (const { professionalId, endDate, professional } of covers) {
    if (toLocalDate(endDate) < getLocalDate(now, professional.centre.timeZone)) {
      const target = { centreId: professional.centre.id, professionalId };
      // Matching `endDate` again spares a cover that was extended after the query above.
      const changedIds = await writeStaffMember(services, target, transaction =>
        deleteCover(transaction, target, { professionalId, endDate }, now),
      );
      await notifyAccessChange(services, changedIds);
    }
  }
}
