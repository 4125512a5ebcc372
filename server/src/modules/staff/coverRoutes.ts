import { coverInputSchema } from '@senda/domain';
import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route';
import { arrangeCover, endCover } from './covers';
import { listOwnCovers } from './queries';
import { coverSchema, staffParamsSchema } from './schemas';

export const coverRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/colleagues/cover',
    operationId: 'listOwnCovers',
    summary: 'List the covers in force in which the caller is away or covers for a colleague',
    access: 'professional',
    skipAudit: true,
    response: z.object({ items: z.array(coverSchema) }),
    handle: async ({ services, actor }) => ({
      items: await listOwnCovers(services.prisma, actor.professionalId),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/colleagues/cover',
    operationId: 'arrangeCover',
    summary: "Give a colleague the caller's patients and open alerts until the end of endDate",
    access: 'professional',
    body: coverInputSchema,
    handle: ({ services, actor, body }) =>
      arrangeCover(services, actor, actor.professionalId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/colleagues/cover',
    operationId: 'endCover',
    summary: "End the cover of the caller's absence now",
    access: 'professional',
    handle: ({ services, actor }) => endCover(services, actor, actor.professionalId),
  }),
  defineRoute({
    method: 'post',
    path: '/staff/{professionalId}/cover',
    operationId: 'arrangeCoverAsAdministrator',
    summary: "Give a colleague a professional's patients and open alerts until the end of endDate",
    access: 'administrator',
    params: staffParamsSchema,
    body: coverInputSchema,
    handle: ({ services, actor, params, body }) =>
      arrangeCover(services, actor, params.professionalId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/staff/{professionalId}/cover',
    operationId: 'endCoverAsAdministrator',
    summary: "End the cover of a professional's absence now",
    access: 'administrator',
    params: staffParamsSchema,
    handle: ({ services, actor, params }) => endCover(services, actor, params.professionalId),
  }),
];
