import { newPatientSchema, patientChangesSchema, patientStatusChangeSchema } from '@senda/domain';
import { z } from 'zod';
import { createPageSchema } from '../../database/paging';
import { defineRoute, patientParamsSchema, type Route } from '../../http/route';
import { issuedCodeSchema } from '../accessCodes/schemas';
import { writePatientData } from '../sync/patientWrite';
import { changePatientStatus, createPatient, updatePatient } from './patientChanges';
import { getPatientDetails } from './patientDetails';
import { countPatients } from './patientCounts';
import { listPatients } from './patientList';
import {
  patientCountsSchema,
  patientDetailsSchema,
  patientListItemSchema,
  patientListQuerySchema,
} from './schemas';

export const patientRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/patients',
    operationId: 'listPatients',
    summary:
      "List the professional's patients with their alerts, treatment, adherence and unread messages",
    access: 'professional',
    query: patientListQuerySchema,
    response: createPageSchema(patientListItemSchema),
    handle: ({ services, actor, query }) =>
      listPatients(services.prisma, actor, query, services.clock.now()),
  }),
  defineRoute({
    method: 'get',
    path: '/patients/counts',
    operationId: 'countPatients',
    summary: "Count the professional's patients and the work that waits for them",
    access: 'professional',
    skipAudit: true,
    response: patientCountsSchema,
    handle: ({ services, actor }) => countPatients(services.prisma, actor),
  }),
  defineRoute({
    method: 'post',
    path: '/patients',
    operationId: 'createPatient',
    summary: 'Create a patient with a care team, and return their access code once',
    access: 'professional',
    body: newPatientSchema,
    response: z.object({ patient: patientDetailsSchema, accessCode: issuedCodeSchema }),
    status: 201,
    handle: ({ services, actor, body }) => createPatient(services, actor, body),
  }),
  defineRoute({
    method: 'get',
    path: '/patients/{patientId}',
    operationId: 'getPatient',
    summary: "Read a patient's details",
    access: 'patientOrCareTeam',
    params: patientParamsSchema,
    response: patientDetailsSchema,
    handle: ({ services, params }) =>
      getPatientDetails(services.prisma, params.patientId, services.clock.now()),
  }),
  defineRoute({
    method: 'patch',
    path: '/patients/{patientId}',
    operationId: 'updatePatient',
    summary: "Change a patient's details or device group",
    access: 'careTeam',
    params: patientParamsSchema,
    body: patientChangesSchema,
    response: patientDetailsSchema,
    handle: ({ services, params, body }) =>
      writePatientData(services, params.patientId, write => updatePatient(write, body)),
  }),
  defineRoute({
    method: 'put',
    path: '/patients/{patientId}/status',
    operationId: 'changePatientStatus',
    summary: 'Pause, resume or discharge a patient',
    access: 'careTeam',
    params: patientParamsSchema,
    body: patientStatusChangeSchema,
    response: patientDetailsSchema,
    handle: ({ services, params, body }) =>
      writePatientData(services, params.patientId, write => changePatientStatus(write, body)),
  }),
];
