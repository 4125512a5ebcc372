import type { StaffInput } from '@senda/domain';
import type { ProfessionalActor } from '../../access/actor';
import type { Database } from '../../database/client';
import type { Professional } from '../../generated/prisma/client';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import type { Services } from '../../services';
import { requireCodeKind } from '../accessCodes/codeKinds';
import { issueRecoveryCode } from '../accessCodes/recoveryCodes';
import { issueCode, revokeCodes, revokeIssuerCodes, type IssuedCode } from '../auth/codes';
import { revokeSessions } from '../auth/sessions';
import { deleteCareLinks, lockStaffing, requireAdministrator, requireCareTeams } from './staffing';
import { addPermanentSuccessor } from './succession';

/** A professional, looked up within the acting administrator's centre. */
export interface StaffTarget {
  centreId: string;
  professionalId: string;
}

export function writeStaffMember<Result>(
  services: Services,
  { centreId, professionalId }: StaffTarget,
  action: (transaction: Database, member: Professional) => Promise<Result>,
): Promise<Result> {
  return services.prisma.$transaction(async transaction => {
    await lockStaffing(transaction, centreId);
    const member = await transaction.professional.findUnique({
      where: { id: professionalId, centreId },
    });
    if (!member) {
      throw createNotFoundError('professionalId');
    }
    return action(transaction, member);
  });
}

/** Prompts the professionals' open consoles to fetch their account and their patients again. */
export async function notifyAccessChange(
  services: Services,
  professionalIds: string[],
): Promise<void> {
  const users = await services.prisma.user.findMany({
    where: { professional: { id: { in: professionalIds } } },
    select: { id: true },
  });
  services.realtime.toUsers(users.map(user => user.id)).emit('access:changed');
}

export async function insertInvitedProfessional(
  services: Services,
  transaction: Database,
  centreId: string,
  input: StaffInput,
): Promise<{ professionalId: string; invitation: IssuedCode }> {
  const { id: professionalId } = await transaction.professional.create({
    data: { ...input, centreId, createdAt: services.clock.now() },
  });
  return {
    professionalId,
    invitation: await issueCode(services, transaction, 'invitation', { professionalId }),
  };
}

export function inviteStaffMember(
  services: Services,
  centreId: string,
  input: StaffInput,
): ReturnType<typeof insertInvitedProfessional> {
  return services.prisma.$transaction(transaction =>
    insertInvitedProfessional(services, transaction, centreId, input),
  );
}

export async function updateStaffMember(
  services: Services,
  target: StaffTarget,
  input: StaffInput,
): Promise<void> {
  await writeStaffMember(services, target, async (transaction, { id, centreId }) => {
    await transaction.professional.update({ where: { id }, data: input });
    await requireAdministrator(transaction, centreId);
    if (!input.isAdministrator) {
      await revokeIssuerCodes(transaction, { issuerId: id, patientId: null }, services.clock.now());
    }
  });
  await notifyAccessChange(services, [target.professionalId]);
}

/** Issues an invitation to a member who has no account yet, or a recovery code to one who has. */
export function issueStaffCode(
  services: Services,
  actor: ProfessionalActor,
  professionalId: string,
  kind: 'invitation' | 'recovery',
): Promise<IssuedCode> {
  const target = { centreId: actor.centreId, professionalId };
  return writeStaffMember(services, target, (transaction, member) => {
    if (member.deactivatedAt) {
      throw new ApiError(
        422,
        'professional_unavailable',
        'professionalId is deactivated',
        'professionalId',
      );
    }
    requireCodeKind(kind, member.userId);
    return kind === 'recovery'
      ? issueRecoveryCode(services, transaction, { professionalId }, actor)
      : issueCode(services, transaction, kind, { professionalId });
  });
}

export async function handOverPatients(
  services: Services,
  actor: ProfessionalActor,
  professionalId: string,
  successorId: string,
): Promise<void> {
  const now = services.clock.now();
  const target = { centreId: actor.centreId, professionalId };
  await writeStaffMember(services, target, async transaction => {
    await addPermanentSuccessor(transaction, actor, { professionalId, successorId }, now);
    await deleteCareLinks(transaction, { professionalId }, now);
  });
  await notifyAccessChange(services, [professionalId, successorId]);
}

/** Ends the member's sessions, codes and CareLinks, so that a later reactivation restores no access. */
export async function deactivateStaffMember(
  services: Services,
  actor: ProfessionalActor,
  professionalId: string,
  successorId: string | null,
): Promise<void> {
  const now = services.clock.now();
  const { centreId } = actor;
  const target = { centreId, professionalId };
  const userId = await writeStaffMember(services, target, async (transaction, member) => {
    await transaction.professional.update({
      where: { id: professionalId },
      data: { deactivatedAt: now },
    });
    await requireAdministrator(transaction, centreId);
    if (successorId) {
      await addPermanentSuccessor(transaction, actor, { professionalId, successorId }, now);
    } else {
      await transaction.cover.deleteMany({ where: { successorId: professionalId } });
    }
    await requireCareTeams(transaction, { careLinks: { some: { professionalId } } });
    await deleteCareLinks(transaction, { professionalId }, now);
    await revokeCodes(transaction, { professionalId }, now);
    await revokeIssuerCodes(transaction, { issuerId: professionalId }, now);
    return member.userId;
  });
  if (userId) {
    await revokeSessions(services, { userId });
  }
  if (successorId) {
    await notifyAccessChange(services, [successorId]);
  }
}

export async function reactivateStaffMember(
  services: Services,
  target: StaffTarget,
): Promise<void> {
  await writeStaffMember(services, target, (transaction, { id }) =>
    transaction.professional.update({ where: { id }, data: { deactivatedAt: null } }),
  );
}
