import {
  instantSchema,
  MAX_MEASUREMENTS_PER_PAGE,
  measurementSchema,
  measurementTypeSchema,
} from '@senda/domain';
import { z } from 'zod';
import { defineRoute, pageQuerySchema, patientParamsSchema, type Route } from '../../http/route';
import { listMeasurements } from './bulkQueries';

export const measurementRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/patients/{patientId}/measurements',
    operationId: 'listMeasurements',
    summary: 'List measurements, newest first, retracted ones included',
    access: 'patientOrCareTeam',
    params: patientParamsSchema,
    query: pageQuerySchema.extend({
      type: measurementTypeSchema.optional(),
      from: instantSchema.optional(),
      to: instantSchema.optional().meta({ description: 'Exclusive.' }),
      limit: z.coerce.number().int().min(1).max(MAX_MEASUREMENTS_PER_PAGE).default(100),
    }),
    response: z.object({ items: z.array(measurementSchema) }),
    handle: async ({ services, params, query }) => ({
      items: await listMeasurements(services.pool, params.patientId, query),
    }),
  }),
];
