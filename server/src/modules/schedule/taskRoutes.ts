import { randomUUID } from 'node:crypto';
import {
  appointmentInputSchema,
  assignmentInputSchema,
  assignmentSchema,
  cancelTask,
  countDaysBetween,
  localDateSchema,
  reviseAppointmentTask,
  setAppointmentAttended,
  taskKindSchema,
  taskSchema,
  uuidSchema,
  VISIT_KINDS,
} from '@senda/domain';
import { z } from 'zod';
import { defineRoute, patientParamsSchema, type Route } from '../../http/route';
import { writePatientData } from '../sync/patientWrite';
import { addAppointment, updateAppointment } from './appointments';
import { createAssignment, stopAssignment } from './assignments';
import { listAssignments, listTasks } from './queries';

const MAX_RANGE_DAYS = 400;
const MAX_LISTED_APPOINTMENTS = 200;

const taskListSchema = z.object({ items: z.array(taskSchema) });
const appointmentParamsSchema = patientParamsSchema.extend({ taskId: uuidSchema });
const taskQuerySchema = z
  .object({ fromDate: localDateSchema, toDate: localDateSchema, kind: taskKindSchema.optional() })
  .refine(
    ({ fromDate, toDate }) =>
      fromDate <= toDate && countDaysBetween(fromDate, toDate) <= MAX_RANGE_DAYS,
    {
      path: ['toDate'],
      message: `toDate must be 0 to ${MAX_RANGE_DAYS} days after fromDate`,
    },
  );

export const taskRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/patients/{patientId}/tasks',
    operationId: 'listTasks',
    summary: 'List the tasks of a range of local dates, cancelled ones included',
    access: 'patientOrCareTeam',
    params: patientParamsSchema,
    query: taskQuerySchema,
    response: taskListSchema,
    handle: async ({ services, params, query }) => ({
      items: await listTasks(services.prisma, params.patientId, query),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/patients/{patientId}/appointments',
    operationId: 'listAppointments',
    summary: `List the first ${MAX_LISTED_APPOINTMENTS} appointments and check-ups from a date on`,
    access: 'patientOrCareTeam',
    params: patientParamsSchema,
    query: z.object({ fromDate: localDateSchema }),
    response: taskListSchema,
    handle: async ({ services, params, query }) => {
      const filter = { ...query, kind: VISIT_KINDS, limit: MAX_LISTED_APPOINTMENTS };
      return { items: await listTasks(services.prisma, params.patientId, filter) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/patients/{patientId}/appointments',
    operationId: 'createAppointment',
    summary: 'Add an appointment or a check-up',
    access: 'careTeam',
    params: patientParamsSchema,
    body: appointmentInputSchema,
    response: taskSchema,
    status: 201,
    handle: ({ services, params, body }) =>
      writePatientData(services, params.patientId, write =>
        addAppointment(write, randomUUID(), 'prescribed', body),
      ),
  }),
  defineRoute({
    method: 'put',
    path: '/patients/{patientId}/appointments/{taskId}',
    operationId: 'updateAppointment',
    summary: 'Edit an appointment or a check-up',
    access: 'careTeam',
    params: appointmentParamsSchema,
    body: appointmentInputSchema,
    response: taskSchema,
    handle: ({ services, params, body }) =>
      writePatientData(services, params.patientId, write =>
        updateAppointment(write, params.taskId, 'taskId', task =>
          reviseAppointmentTask(task, body, write.patient.timeZone),
        ),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/patients/{patientId}/appointments/{taskId}/cancel',
    operationId: 'cancelAppointment',
    summary: 'Cancel an appointment or a check-up',
    access: 'careTeam',
    params: appointmentParamsSchema,
    response: taskSchema,
    handle: ({ services, params }) =>
      writePatientData(services, params.patientId, write =>
        updateAppointment(write, params.taskId, 'taskId', task => cancelTask(task, 'removed')),
      ),
  }),
  defineRoute({
    method: 'put',
    path: '/patients/{patientId}/appointments/{taskId}/attendance',
    operationId: 'setAppointmentAttendance',
    summary: 'Record whether the patient attended',
    access: 'careTeam',
    params: appointmentParamsSchema,
    body: z.object({ isAttended: z.boolean() }),
    response: taskSchema,
    handle: ({ services, params, body }) =>
      writePatientData(services, params.patientId, write =>
        updateAppointment(write, params.taskId, 'taskId', task =>
          setAppointmentAttended(task, body.isAttended, write.now),
        ),
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/patients/{patientId}/assignments',
    operationId: 'listAssignments',
    summary: 'List the assigned measurements and questionnaires that have not been stopped',
    access: 'patientOrCareTeam',
    params: patientParamsSchema,
    response: z.object({ items: z.array(assignmentSchema) }),
    handle: async ({ services, params }) => ({
      items: await listAssignments(services.prisma, params.patientId),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/patients/{patientId}/assignments',
    operationId: 'createAssignment',
    summary: 'Assign a measurement or a questionnaire, once or recurring',
    access: 'careTeam',
    params: patientParamsSchema,
    body: assignmentInputSchema,
    response: assignmentSchema,
    status: 201,
    handle: ({ services, params, body }) =>
      writePatientData(services, params.patientId, write => createAssignment(write, body)),
  }),
  defineRoute({
    method: 'post',
    path: '/patients/{patientId}/assignments/{assignmentId}/stop',
    operationId: 'stopAssignment',
    summary: 'Stop an assignment and cancel its open tasks',
    access: 'careTeam',
    params: patientParamsSchema.extend({ assignmentId: uuidSchema }),
    handle: ({ services, params }) =>
      writePatientData(services, params.patientId, write =>
        stopAssignment(write, params.assignmentId),
      ),
  }),
];
