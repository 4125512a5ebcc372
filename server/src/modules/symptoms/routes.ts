import {
  instantSchema,
  symptomClosureSchema,
  symptomReportSchema,
  symptomReviewSchema,
  uuidSchema,
} from '@senda/domain';
import { z } from 'zod';
import { defineRoute, pageQuerySchema, patientParamsSchema, type Route } from '../../http/route';
import { markAlertsSeen } from '../alerts/service';
import { writePatientData } from '../sync/patientWrite';
import { getSymptomReport, listEarlierReportsWithAttachments, listSymptomReports } from './queries';
import { closeSymptomReports, requireUnclosedReport, reviewSymptomReport } from './reportStatus';

const reportParamsSchema = patientParamsSchema.extend({ reportId: uuidSchema });

export const symptomRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/patients/{patientId}/symptom-reports',
    operationId: 'listSymptomReports',
    summary: 'List symptom reports, newest first; `from` is inclusive and `to` exclusive',
    access: 'patientOrCareTeam',
    params: patientParamsSchema,
    query: pageQuerySchema.extend({ from: instantSchema.optional(), to: instantSchema.optional() }),
    response: z.object({ items: z.array(symptomReportSchema), totalCount: z.int() }),
    handle: async ({ services: { prisma }, params: { patientId }, query }) => {
      const where = { patientId, createdAt: { gte: query.from, lt: query.to } };
      const [items, totalCount] = await Promise.all([
        listSymptomReports(prisma, where, query),
        prisma.symptomReport.count({ where }),
      ]);
      return { items, totalCount };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/patients/{patientId}/symptom-reports/{reportId}',
    operationId: 'getSymptomReport',
    summary: 'Get a report, with the earlier reports of its symptom that have attachments',
    access: 'patientOrCareTeam',
    params: reportParamsSchema,
    response: z.object({
      report: symptomReportSchema,
      earlierReports: z.array(symptomReportSchema),
    }),
    handle: async ({ services: { prisma }, params: { patientId, reportId } }) => {
      const report = await getSymptomReport(prisma, patientId, reportId);
      return {
        report,
        earlierReports: await listEarlierReportsWithAttachments(prisma, patientId, report),
      };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/patients/{patientId}/symptom-reports/{reportId}/review',
    operationId: 'reviewSymptomReport',
    summary: 'Mark a report as reviewed, with an optional note for the patient',
    access: 'careTeam',
    params: reportParamsSchema,
    body: symptomReviewSchema,
    handle: ({ services, actor, params: { patientId, reportId }, body }) =>
      writePatientData(services, patientId, async write => {
        await reviewSymptomReport(write, reportId, actor, body.teamNote);
        await markAlertsSeen(write, { sourceId: reportId });
      }),
  }),
  defineRoute({
    method: 'post',
    path: '/patients/{patientId}/symptom-reports/{reportId}/close',
    operationId: 'closeSymptomReport',
    summary: 'Close a report. Its alerts stay open until each has an outcome',
    access: 'careTeam',
    params: reportParamsSchema,
    body: symptomClosureSchema,
    handle: ({ services, actor, params: { patientId, reportId }, body }) =>
      writePatientData(services, patientId, async write => {
        await requireUnclosedReport(write, reportId);
        await closeSymptomReports(write, { ...body, reportIds: [reportId], professional: actor });
      }),
  }),
];
