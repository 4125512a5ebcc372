import { createPageSchema } from '../../database/paging';
import { defineRoute, type Route } from '../../http/route';
import { listAuditEntries } from './queries';
import { auditEntrySchema, auditQuerySchema } from './schemas';

export const auditRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/audit-entries',
    operationId: 'listAuditEntries',
    summary: "List the centre's audit log, newest first",
    access: 'administrator',
    query: auditQuerySchema,
    response: createPageSchema(auditEntrySchema),
    handle: ({ services, actor, query }) =>
      listAuditEntries(services.prisma, actor.centreId, query),
  }),
];
