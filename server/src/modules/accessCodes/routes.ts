import { uuidSchema } from '@senda/domain';
import { z } from 'zod';
import { createPageSchema } from '../../database/paging';
import { defineRoute, patientParamsSchema, type Route } from '../../http/route';
import { writePatientData } from '../sync/patientWrite';
import {
  accessCodeQuerySchema,
  accessCodeSchema,
  issuedCodeSchema,
  patientCodeKindSchema,
} from './schemas';
import { issuePatientCode, listAccessCodes, revokePatientCode } from './service';

export const accessCodeRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/access-codes',
    operationId: 'listAccessCodes',
    summary: "List the access and recovery codes of the professional's patients, newest first",
    access: 'professional',
    query: accessCodeQuerySchema,
    response: createPageSchema(accessCodeSchema),
    handle: ({ services, actor: { professionalId }, query }) =>
      listAccessCodes(services, { careLinks: { some: { professionalId } } }, query),
  }),
  defineRoute({
    method: 'get',
    path: '/patients/{patientId}/codes',
    operationId: 'listPatientCodes',
    summary: "List one patient's access and recovery codes, newest first",
    access: 'careTeam',
    params: patientParamsSchema,
    query: accessCodeQuerySchema,
    response: createPageSchema(accessCodeSchema),
    handle: ({ services, params, query }) =>
      listAccessCodes(services, { id: params.patientId }, query),
  }),
  defineRoute({
    method: 'post',
    path: '/patients/{patientId}/codes',
    operationId: 'issuePatientCode',
    summary: 'Issue an access or recovery code in place of any unused one, and return it once',
    access: 'careTeam',
    params: patientParamsSchema,
    body: z.object({ kind: patientCodeKindSchema }),
    response: issuedCodeSchema,
    status: 201,
    handle: ({ services, actor, params, body }) =>
      writePatientData(services, params.patientId, write =>
        issuePatientCode(write, body.kind, actor),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/patients/{patientId}/codes/{codeId}',
    operationId: 'revokePatientCode',
    summary: 'Revoke an unused access or recovery code',
    access: 'careTeam',
    params: patientParamsSchema.extend({ codeId: uuidSchema }),
    handle: ({ services, params }) =>
      writePatientData(services, params.patientId, write =>
        revokePatientCode(write, params.codeId),
      ),
  }),
];
