import { handoverSchema, staffInputSchema, uuidSchema } from '@senda/domain';
import { z } from 'zod';
import { recordAudit } from '../../access/audit';
import { defineRoute, type Route } from '../../http/route';
import { issuedCodeSchema } from '../accessCodes/schemas';
import { listColleagues, listStaff } from './queries';
import { colleagueSchema, staffMemberSchema, staffParamsSchema } from './schemas';
import {
  deactivateStaffMember,
  handOverPatients,
  inviteStaffMember,
  issueStaffCode,
  reactivateStaffMember,
  updateStaffMember,
} from './staffMembers';

export const staffRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/colleagues',
    operationId: 'listColleagues',
    summary: "List the centre's active professionals",
    access: 'professional',
    skipAudit: true,
    response: z.object({ items: z.array(colleagueSchema) }),
    handle: async ({ services, actor }) => ({
      items: await listColleagues(services.prisma, actor.centreId),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/staff',
    operationId: 'listStaff',
    summary: "List the centre's staff, with invited and deactivated members",
    access: 'administrator',
    skipAudit: true,
    response: z.object({ items: z.array(staffMemberSchema) }),
    handle: async ({ services, actor }) => ({
      items: await listStaff(services.prisma, actor.centreId, services.clock.now()),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/staff',
    operationId: 'inviteStaffMember',
    summary: 'Add a professional and return their invitation code once',
    access: 'administrator',
    body: staffInputSchema,
    response: z.object({ professionalId: uuidSchema, invitation: issuedCodeSchema }),
    status: 201,
    handle: async ({ services, actor, body }) => {
      const result = await inviteStaffMember(services, actor.centreId, body);
      // The route's own entry precedes the professional, so it cannot name them.
      await recordAudit(services, actor, {
        action: 'issueStaffCode',
        isWrite: true,
        subject: result.professionalId,
      });
      return result;
    },
  }),
  defineRoute({
    method: 'put',
    path: '/staff/{professionalId}',
    operationId: 'updateStaffMember',
    summary: "Change a professional's name, role or administrator rights",
    access: 'administrator',
    params: staffParamsSchema,
    body: staffInputSchema,
    handle: ({ services, actor: { centreId }, params, body }) =>
      updateStaffMember(services, { centreId, ...params }, body),
  }),
  defineRoute({
    method: 'post',
    path: '/staff/{professionalId}/codes',
    operationId: 'issueStaffCode',
    summary: 'Issue a new invitation or a recovery code, and return it once',
    access: 'administrator',
    params: staffParamsSchema,
    body: z.object({ kind: z.enum(['invitation', 'recovery']) }),
    response: issuedCodeSchema,
    status: 201,
    handle: ({ services, actor, params, body }) =>
      issueStaffCode(services, actor, params.professionalId, body.kind),
  }),
  defineRoute({
    method: 'post',
    path: '/staff/{professionalId}/handover',
    operationId: 'handOverPatients',
    summary: "Give a professional's patients and open alerts to a colleague permanently",
    access: 'administrator',
    params: staffParamsSchema,
    body: handoverSchema,
    handle: ({ services, actor, params, body }) =>
      handOverPatients(services, actor, params.professionalId, body.successorId),
  }),
  defineRoute({
    method: 'post',
    path: '/staff/{professionalId}/deactivation',
    operationId: 'deactivateStaffMember',
    summary: 'Deactivate a professional at once, optionally handing their patients over',
    access: 'administrator',
    params: staffParamsSchema,
    body: z.object({ successorId: uuidSchema.nullable().default(null) }),
    handle: ({ services, actor, params, body }) =>
      deactivateStaffMember(services, actor, params.professionalId, body.successorId),
  }),
  defineRoute({
    method: 'delete',
    path: '/staff/{professionalId}/deactivation',
    operationId: 'reactivateStaffMember',
    summary: 'Reactivate a professional, without their former patients',
    access: 'administrator',
    params: staffParamsSchema,
    handle: ({ services, actor: { centreId }, params }) =>
      reactivateStaffMember(services, { centreId, ...params }),
  }),
];
