import {
  changeReasonSchema,
  medicationChangeSchema,
  medicationInputSchema,
  medicationSchema,
  uuidSchema,
  versionNumberSchema,
} from '@senda/domain';
import { z } from 'zod';
import { defineRoute, pageQuerySchema, patientParamsSchema, type Route } from '../../http/route';
import { getPatient } from '../patients/patientRecord';
import { writePatientData } from '../sync/patientWrite';
import { retractOwnMedication } from './medicationRetraction';
import { changePrescription, changePrescriptionStatus, createPrescription } from './prescriptions';
import { listMedicationChanges } from './queries';
import { listMedicationsWithAdherence, medicationWithAdherenceSchema } from './treatmentSummaries';

const medicationParamsSchema = patientParamsSchema.extend({ medicationId: uuidSchema });

const STATUS_ACTIONS = [
  { action: 'hold', changeType: 'held', summary: 'Put a prescription on hold' },
  { action: 'resume', changeType: 'resumed', summary: 'Resume a held prescription' },
  { action: 'stop', changeType: 'stopped', summary: 'Stop a prescription permanently' },
] as const;

export const medicationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/patients/{patientId}/medications',
    operationId: 'listMedications',
    summary: 'List current and past medications, each with its adherence over 30 days',
    access: 'patientOrCareTeam',
    params: patientParamsSchema,
    response: z.object({ items: z.array(medicationWithAdherenceSchema) }),
    handle: async ({ services: { prisma, clock }, params }) => {
      const patient = await getPatient(prisma, params.patientId);
      return { items: await listMedicationsWithAdherence(prisma, patient, clock.now()) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/patients/{patientId}/medications',
    operationId: 'createPrescription',
    summary: 'Prescribe a medication and schedule its doses',
    access: 'careTeam',
    params: patientParamsSchema,
    body: medicationInputSchema,
    response: medicationSchema,
    status: 201,
    handle: ({ services, actor, params, body }) =>
      writePatientData(services, params.patientId, write => createPrescription(write, body, actor)),
  }),
  defineRoute({
    method: 'put',
    path: '/patients/{patientId}/medications/{medicationId}',
    operationId: 'changePrescription',
    summary: 'Change a prescription from now on, and optionally end its hold',
    access: 'careTeam',
    params: medicationParamsSchema,
    body: z.object({
      medication: medicationInputSchema,
      reason: changeReasonSchema,
      expectedRevision: versionNumberSchema,
      endsHold: z.boolean().optional(),
    }),
    response: medicationSchema,
    handle: ({ services, actor, params, body }) =>
      writePatientData(services, params.patientId, write =>
        changePrescription(write, params.medicationId, { ...body, professional: actor }),
      ),
  }),
  ...STATUS_ACTIONS.map(({ action, changeType, summary }) =>
    defineRoute({
      method: 'post',
      path: `/patients/{patientId}/medications/{medicationId}/${action}`,
      operationId: `${action}Prescription`,
      summary,
      access: 'careTeam',
      params: medicationParamsSchema,
      body: z.object({ reason: changeReasonSchema }),
      response: medicationSchema,
      handle: ({ services, actor, params, body }) =>
        writePatientData(services, params.patientId, write =>
          changePrescriptionStatus(write, params.medicationId, changeType, {
            ...body,
            professional: actor,
          }),
        ),
    }),
  ),
  defineRoute({
    method: 'post',
    path: '/patients/{patientId}/medications/{medicationId}/retract',
    operationId: 'retractMedication',
    summary: 'Mark a drug that the patient added as entered by mistake',
    access: 'careTeam',
    params: medicationParamsSchema,
    body: z.object({ reason: changeReasonSchema }),
    response: medicationSchema,
    handle: ({ services, actor, params, body }) =>
      writePatientData(services, params.patientId, write =>
        retractOwnMedication(write, params.medicationId, { ...body, professional: actor }),
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/patients/{patientId}/medication-changes',
    operationId: 'listMedicationChanges',
    summary: 'List changes to prescriptions with their acknowledgements, newest first',
    access: 'patientOrCareTeam',
    params: patientParamsSchema,
    query: pageQuerySchema,
    response: z.object({ items: z.array(medicationChangeSchema) }),
    handle: async ({ services, params, query }) => ({
      items: await listMedicationChanges(services.prisma, params.patientId, query),
    }),
  }),
];
