import { z } from 'zod';
import { recordAudit } from '../../access/audit';
import { requirePatientAccess } from '../../access/patientAccess';
import { ApiError } from '../../http/ApiError';
import { defineRoute, type Route } from '../../http/route';
import { countUnreadMessages, listMessages, listThreads } from './queries';
import {
  messagePageSchema,
  messageQuerySchema,
  threadPageSchema,
  threadQuerySchema,
} from './schemas';

export const messageRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/messages',
    operationId: 'listMessages',
    summary: "Read a page of a patient's thread, or its changes since a cursor",
    access: 'member',
    query: messageQuerySchema,
    response: messagePageSchema,
    handle: async ({ services, actor, query }) => {
      const patientId = query.patientId ?? (actor.kind === 'patient' ? actor.patientId : null);
      if (patientId === null) {
        throw new ApiError(
          400,
          'validation_failed',
          'patientId: required for a professional',
          'patientId',
        );
      }
      await requirePatientAccess(services, actor, patientId);
      await recordAudit(services, actor, { action: 'listMessages', isWrite: false, patientId });
      return listMessages(services.prisma, patientId, query);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/messages/unread-count',
    operationId: 'countUnreadMessages',
    summary: "Count the unread messages of the professional's patients",
    access: 'professional',
    skipAudit: true,
    response: z.object({ unreadCount: z.int() }),
    handle: async ({ services, actor }) => ({
      unreadCount: await countUnreadMessages(services.prisma, actor.professionalId),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/message-threads',
    operationId: 'listMessageThreads',
    summary: "List the threads of the professional's patients, unread first",
    access: 'professional',
    query: threadQuerySchema,
    response: threadPageSchema,
    handle: ({ services, actor, query }) =>
      listThreads(services.prisma, actor.professionalId, query),
  }),
];
