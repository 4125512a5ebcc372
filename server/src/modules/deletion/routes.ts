import { uuidSchema } from '@senda/domain';
import { z } from 'zod';
import { ApiError } from '../../http/ApiError';
import { defineRoute } from '../../http/route';
import { requirePassword } from '../auth/passwords';
import { deletionQueueSchema, deletionReceiptSchema, passwordBodySchema } from './schemas';
import { confirmDeletion, getDeletionQueue, requestDeletion } from './service';

export const deletionRoutes = [
  defineRoute({
    method: 'post',
    path: '/deletion-requests',
    operationId: 'requestDeletion',
    summary: 'Ask the centre to erase the signed-in patient, and lock the record',
    // Also open before consent, and while locked, so that a lost response can be retried.
    access: 'account',
    body: passwordBodySchema,
    response: deletionReceiptSchema,
    status: 201,
    async handle({ services, actor, body }) {
      if (actor.kind !== 'patient') {
        throw new ApiError(403, 'forbidden', 'Only a patient can request a deletion');
      }
      await requirePassword(services, actor.userId, body.password);
      return requestDeletion(services, actor);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/deletion-requests',
    operationId: 'listDeletionRequests',
    summary: 'List the pending requests by deadline, and the latest confirmed ones',
    access: 'administrator',
    response: deletionQueueSchema,
    handle: ({ services, actor }) => getDeletionQueue(services.prisma, actor.centreId),
  }),
  defineRoute({
    method: 'get',
    path: '/deletion-requests/count',
    operationId: 'countDeletionRequests',
    summary: 'Count the pending requests',
    access: 'administrator',
    skipAudit: true,
    response: z.object({ pendingCount: z.int() }),
    async handle({ services, actor }) {
      const where = { centreId: actor.centreId, confirmedAt: null };
      return { pendingCount: await services.prisma.deletionRequest.count({ where }) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/deletion-requests/{requestId}/confirm',
    operationId: 'confirmDeletion',
    summary: 'Erase every row, file and credential of the requesting patient',
    access: 'administrator',
    params: z.object({ requestId: uuidSchema }),
    body: passwordBodySchema,
    async handle({ services, actor, params, body }) {
      await requirePassword(services, actor.userId, body.password);
      await confirmDeletion(services, actor, params.requestId);
    },
  }),
];
