import {
  contentKeySchema,
  instantSchema,
  questionnaireResponseSchema,
  uuidSchema,
} from '@senda/domain';
import { z } from 'zod';
import { createNotFoundError } from '../../http/ApiError';
import { defineRoute, pageQuerySchema, patientParamsSchema, type Route } from '../../http/route';
import { loadQuestionnaireResponses, toQuestionnaireResponse } from './records';

export const questionnaireRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/patients/{patientId}/questionnaire-responses',
    operationId: 'listQuestionnaireResponses',
    summary: 'List questionnaire responses, newest first, retracted ones included',
    access: 'patientOrCareTeam',
    params: patientParamsSchema,
    query: pageQuerySchema.extend({
      questionnaireKey: contentKeySchema.optional(),
      from: instantSchema.optional(),
      to: instantSchema.optional().meta({ description: 'Exclusive.' }),
    }),
    response: z.object({ items: z.array(questionnaireResponseSchema) }),
    handle: async ({ services, params: { patientId }, query }) => {
      const { questionnaireKey, from, to, limit, offset } = query;
      const rows = await services.prisma.questionnaireResponse.findMany({
        where: { patientId, questionnaireKey, completedAt: { gte: from, lt: to } },
        orderBy: [{ completedAt: 'desc' }, { id: 'desc' }],
        take: limit,
        skip: offset,
      });
      return { items: rows.map(toQuestionnaireResponse) };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/patients/{patientId}/questionnaire-responses/{responseId}',
    operationId: 'getQuestionnaireResponse',
    summary: 'Read one questionnaire response',
    access: 'patientOrCareTeam',
    params: patientParamsSchema.extend({ responseId: uuidSchema }),
    response: questionnaireResponseSchema,
    handle: async ({ services, params: { patientId, responseId } }) => {
      const [response] = await loadQuestionnaireResponses(services.prisma, [responseId], patientId);
      if (!response) {
        throw createNotFoundError('responseId');
      }
      return response;
    },
  }),
];
