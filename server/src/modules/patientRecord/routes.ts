import { instantSchema, patientOverviewSchema, recordPeriodSchema } from '@senda/domain';
import { z } from 'zod';
import { defineRoute, patientParamsSchema } from '../../http/route';
import { loadDrugCatalog } from '../drugs/drugCatalog';
import { getAccessLogPage, getOwnCareTeam } from './accessLog';
import { getPatientOverview } from './overview';
import {
  accessLogPageSchema,
  ownCareTeamSchema,
  timelinePageSchema,
  timelineQuerySchema,
} from './schemas';
import { getTimelinePage } from './timeline';

export const patientRecordRoutes = [
  defineRoute({
    method: 'get',
    path: '/patients/{patientId}/timeline',
    operationId: 'listTimeline',
    summary: 'List everything that has happened, newest first',
    access: 'patientOrCareTeam',
    params: patientParamsSchema,
    query: timelineQuerySchema,
    response: timelinePageSchema,
    handle: async ({ services: { prisma, clock }, actor, params, query }) =>
      getTimelinePage(
        prisma,
        { ...params, ...query, now: clock.now() },
        await loadDrugCatalog(prisma, actor),
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/patients/{patientId}/overview',
    operationId: 'getPatientOverview',
    summary: 'Read the doses and symptom grades of a period on one time axis',
    access: 'patientOrCareTeam',
    params: patientParamsSchema,
    query: recordPeriodSchema,
    response: patientOverviewSchema,
    handle: ({ services, params, query }) =>
      getPatientOverview(services.prisma, params.patientId, query, services.clock.now()),
  }),
  defineRoute({
    method: 'get',
    path: '/patient-record/care-team',
    operationId: 'getOwnCareTeam',
    summary: 'List the professionals who may open the signed-in patient’s record',
    access: 'patient',
    response: ownCareTeamSchema,
    handle: ({ services, actor }) => getOwnCareTeam(services.prisma, actor.patientId),
  }),
  defineRoute({
    method: 'get',
    path: '/patient-record/access-log',
    operationId: 'listOwnRecordAccess',
    summary: 'List who opened the signed-in patient’s record, by day, newest first',
    access: 'patient',
    query: z.object({ before: instantSchema.optional() }),
    response: accessLogPageSchema,
    handle: ({ services, actor, query }) =>
      getAccessLogPage(services.prisma, actor.patientId, query.before),
  }),
];
