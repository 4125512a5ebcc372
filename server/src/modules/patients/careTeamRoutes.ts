import { uuidSchema } from '@senda/domain';
import { z } from 'zod';
import { createPageSchema } from '../../database/paging';
import { defineRoute, patientParamsSchema, type Route } from '../../http/route';
import { endCareLink, grantCareLink, listCareTeamMembers, listCareTeams } from './careTeams';
import { careTeamMemberSchema, careTeamQuerySchema, careTeamSchema } from './schemas';

const careLinkParamsSchema = patientParamsSchema.extend({ professionalId: uuidSchema });

/** A team's members and the administrators make the same changes under different access rules. */
function createCareLinkRoutes(
  access: 'careTeam' | 'administrator',
  path: string,
  operationSuffix: string,
): Route[] {
  return [
    defineRoute({
      method: 'put',
      path,
      operationId: `grantCareLink${operationSuffix}`,
      summary: "Add a professional to a patient's care team",
      access,
      params: careLinkParamsSchema,
      handle: ({ services, actor, params }) => grantCareLink(services, actor.centreId, params),
    }),
    defineRoute({
      method: 'delete',
      path,
      operationId: `endCareLink${operationSuffix}`,
      summary: "Remove a professional from a patient's care team",
      access,
      params: careLinkParamsSchema,
      handle: ({ services, actor, params }) => endCareLink(services, actor.centreId, params),
    }),
  ];
}

export const careTeamRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/patients/{patientId}/care-team',
    operationId: 'listCareTeamMembers',
    summary: "List a patient's active professionals",
    access: 'patientOrCareTeam',
    params: patientParamsSchema,
    response: z.object({ items: z.array(careTeamMemberSchema) }),
    handle: async ({ services, params }) => ({
      items: await listCareTeamMembers(services.prisma, params.patientId),
    }),
  }),
  ...createCareLinkRoutes('careTeam', '/patients/{patientId}/care-team/{professionalId}', ''),
  defineRoute({
    method: 'get',
    path: '/centre/care-teams',
    operationId: 'listCareTeams',
    summary: "List the centre's patients with their care teams and no clinical data",
    access: 'administrator',
    query: careTeamQuerySchema,
    response: createPageSchema(careTeamSchema),
    handle: ({ services, actor, query }) => listCareTeams(services.prisma, actor.centreId, query),
  }),
  ...createCareLinkRoutes(
    'administrator',
    '/centre/care-teams/{patientId}/{professionalId}',
    'AsAdministrator',
  ),
];
