import {
  instantSchema,
  MAX_MEASUREMENTS_PER_PAGE,
  measurementSchema,
  measurementTypeSchema,
} from '@senda/domain';
import { z } from 'zod';
import { defineRoute, pageQuerySchema, patientParamsSchema, type Route } from '../../http/route';
import { listMeasurementsAsJson } from './bulkQueries';

/** PostgreSQL writes this body, so a test checks it against the schema instead of the compiler. */
const measurementListSchema: z.ZodType = z.object({ items: z.array(measurementSchema) });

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
    response: measurementListSchema,
    rawResponseType: 'application/json',
    handle: async ({ services, params, query, response }) => {
      const json = await listMeasurementsAsJson(services.prisma, params.patientId, query);
      response.type('json').send(json);
    },
  }),
];
