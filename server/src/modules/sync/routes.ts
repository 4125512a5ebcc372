import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route';
import type { OperationHandlers, OperationPlanners } from './operationHandler';
import { pullChanges } from './pull';
import { pushOperations } from './push';
import type { RecordSources } from './recordSource';
import {
  operationResultSchema,
  pullResultSchema,
  pushEnvelopeSchema,
  pushRequestSchema,
} from './schemas';

export function createSyncRoutes(
  handlers: OperationHandlers,
  planners: OperationPlanners,
  sources: RecordSources,
): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/sync',
      operationId: 'pullChanges',
      summary: "Read one page of the patient's records and centre content changed since a cursor",
      access: 'patient',
      query: z.object({ since: z.string().max(128).optional() }),
      response: pullResultSchema,
      handle: ({ services, actor, query }) => pullChanges(services, sources, actor, query.since),
    }),
    defineRoute({
      method: 'post',
      path: '/sync',
      operationId: 'pushOperations',
      summary: 'Apply queued writes and answer for each one',
      access: 'patient',
      body: pushEnvelopeSchema,
      documentedBody: { contentType: 'application/json', schema: pushRequestSchema },
      response: z.object({ results: z.array(operationResultSchema) }),
      handle: async ({ services, actor, body }) => ({
        results: await pushOperations(
          { services, handlers, patientId: actor.patientId, optimistic: { planners, actor } },
          body.operations,
        ),
      }),
    }),
  ];
}
