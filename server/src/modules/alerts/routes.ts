import { alertClosureSchema, alertLevelSchema, uuidSchema } from '@senda/domain';
import { z } from 'zod';
import { defineRoute, pageQuerySchema, patientParamsSchema, type Route } from '../../http/route';
import { writePatientData } from '../sync/patientWrite';
import { countOpenAlerts, getAlert, listAlerts, listOverdueAlerts } from './queries';
import { alertCountsSchema, alertPageSchema, alertSchema, overdueAlertSchema } from './schemas';
import { assignAlert, closeAlert } from './service';

const alertParamsSchema = patientParamsSchema.extend({ alertId: uuidSchema });
const statusQuerySchema = pageQuerySchema.extend({
  status: z.enum(['open', 'closed']).default('open'),
});

export const alertRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/alerts',
    operationId: 'listAlerts',
    summary: "List the alerts of the professional's patients, most urgent first",
    access: 'professional',
    query: statusQuerySchema.extend({
      level: alertLevelSchema.optional(),
      assignee: z.enum(['any', 'me', 'none']).default('any'),
    }),
    response: alertPageSchema,
    handle: ({ services, actor: { professionalId }, query }) =>
      listAlerts(
        services.prisma,
        {
          status: query.status,
          level: query.level,
          assigneeId: { any: undefined, me: professionalId, none: null }[query.assignee],
          patient: { careLinks: { some: { professionalId } } },
        },
        query,
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/alerts/counts',
    operationId: 'countOpenAlerts',
    summary: "Count the open alerts of the professional's patients",
    access: 'professional',
    skipAudit: true,
    servesLockedSession: true,
    response: alertCountsSchema,
    handle: ({ services, actor }) => countOpenAlerts(services.prisma, actor, services.clock.now()),
  }),
  defineRoute({
    method: 'get',
    path: '/alerts/overdue',
    operationId: 'listOverdueAlerts',
    summary: "List the centre's overdue alerts without their clinical content",
    access: 'administrator',
    query: pageQuerySchema,
    response: z.object({ items: z.array(overdueAlertSchema), totalCount: z.int() }),
    handle: ({ services, actor, query }) =>
      listOverdueAlerts(services.prisma, actor.centreId, services.clock.now(), query),
  }),
  defineRoute({
    method: 'get',
    path: '/patients/{patientId}/alerts',
    operationId: 'listPatientAlerts',
    summary: "List one patient's alerts",
    access: 'careTeam',
    servesRedAlerts: true,
    params: patientParamsSchema,
    query: statusQuerySchema,
    response: alertPageSchema,
    handle: ({ services, params, query }) =>
      listAlerts(services.prisma, { patientId: params.patientId, status: query.status }, query),
  }),
  defineRoute({
    method: 'put',
    path: '/patients/{patientId}/alerts/{alertId}/assignee',
    operationId: 'assignAlert',
    summary: 'Assign an open alert to a member of the care team, or to nobody',
    access: 'careTeam',
    servesRedAlerts: true,
    params: alertParamsSchema,
    body: z.object({ assigneeId: uuidSchema.nullable() }),
    response: alertSchema,
    handle: async ({ services, params: { patientId, alertId }, body }) => {
      await writePatientData(services, patientId, write =>
        assignAlert(write, alertId, body.assigneeId),
      );
      return getAlert(services.prisma, patientId, alertId);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/patients/{patientId}/alerts/{alertId}/close',
    operationId: 'closeAlert',
    summary: 'Close an alert with an outcome and a note',
    access: 'careTeam',
    servesRedAlerts: true,
    params: alertParamsSchema,
    body: alertClosureSchema,
    response: alertSchema,
    handle: async ({ services, actor, params: { patientId, alertId }, body }) => {
      await writePatientData(services, patientId, write => closeAlert(write, alertId, actor, body));
      return getAlert(services.prisma, patientId, alertId);
    },
  }),
];
