import {
  ATTACHMENT_KINDS_BY_PARENT,
  attachmentParentTypeSchema,
  attachmentSchema,
  storedFileSchema,
  uuidSchema,
  type StoredFile,
} from '@senda/domain';
import type { Response } from 'express';
import { z } from 'zod';
import { defineRoute } from '../../http/route';
import {
  authorizePatientRequest,
  optionalPatientIdSchema,
} from '../patientRecord/requestedPatient';
import { readEncryptedFile } from './fileStore';
import { createThumbnail } from './images';
import { toAttachment } from './records';
import {
  getAuthorizedAttachment,
  getCentreFile,
  storeAttachment,
  storeCentreFile,
} from './service';
import { readUploadedFile, UPLOAD_BODY } from './uploadedFile';

const fileParamsSchema = z.object({ id: uuidSchema });
const contentQuerySchema = z.object({
  variant: z
    .enum(['full', 'thumbnail'])
    .default('full')
    .meta({ description: 'Only an image has a thumbnail.' }),
});

async function sendContent(
  response: Response,
  file: Pick<StoredFile, 'kind' | 'fileName' | 'mimeType'>,
  content: Buffer,
  { variant }: z.infer<typeof contentQuerySchema>,
): Promise<void> {
  const body =
    variant === 'thumbnail' && file.kind === 'image' ? await createThumbnail(content) : content;
  response.attachment(file.fileName).type(file.mimeType).send(body);
}

export const attachmentRoutes = [
  defineRoute({
    method: 'post',
    path: '/attachments',
    operationId: 'uploadAttachment',
    summary: 'Store a file of a symptom report or a message; a repeated id changes nothing',
    access: 'member',
    query: z.object({
      id: uuidSchema,
      parentType: attachmentParentTypeSchema,
      parentId: uuidSchema,
      patientId: optionalPatientIdSchema,
    }),
    documentedBody: UPLOAD_BODY,
    response: attachmentSchema,
    status: 201,
    async handle({ services, actor, query, request, response }) {
      const { patientId: requestedPatientId, ...identity } = query;
      const patientId = await authorizePatientRequest(services, actor, {
        action: 'uploadAttachment',
        isWrite: true,
        patientId: requestedPatientId,
      });
      const file = await readUploadedFile(
        request,
        response,
        ATTACHMENT_KINDS_BY_PARENT[query.parentType],
      );
      return storeAttachment(services, patientId, identity, file);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/attachments/{id}',
    operationId: 'getAttachment',
    summary: 'Describe an attachment; 404 until its upload has ended',
    access: 'member',
    params: fileParamsSchema,
    response: attachmentSchema,
    handle: async ({ services, actor, params }) =>
      toAttachment(await getAuthorizedAttachment(services, actor, params.id)),
  }),
  defineRoute({
    method: 'get',
    path: '/attachments/{id}/content',
    operationId: 'downloadAttachment',
    summary: 'Download an attachment',
    access: 'member',
    params: fileParamsSchema,
    query: contentQuerySchema,
    rawResponseType: 'application/octet-stream',
    async handle({ services, actor, params, query, response }) {
      const row = await getAuthorizedAttachment(services, actor, params.id);
      const content = await readEncryptedFile(services.config, `patients/${row.patientId}`, row.id);
      await sendContent(response, row, content, query);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/centre-files',
    operationId: 'uploadCentreFile',
    summary: 'Store a drug photograph or a PDF leaflet',
    access: 'professional',
    documentedBody: UPLOAD_BODY,
    response: storedFileSchema,
    status: 201,
    async handle({ services, actor, request, response }) {
      const file = await readUploadedFile(request, response, ['image', 'pdf']);
      return storeCentreFile(services, actor.centreId, file);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/centre-files/{id}',
    operationId: 'getCentreFile',
    summary: 'Describe a file of the centre',
    access: 'member',
    params: fileParamsSchema,
    response: storedFileSchema,
    handle: ({ services, actor, params }) => getCentreFile(services, actor.centreId, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/centre-files/{id}/content',
    operationId: 'downloadCentreFile',
    summary: 'Download a file of the centre',
    access: 'member',
    params: fileParamsSchema,
    query: contentQuerySchema,
    rawResponseType: 'application/octet-stream',
    async handle({ services, actor, params, query, response }) {
      const file = await getCentreFile(services, actor.centreId, params.id);
      const content = await readEncryptedFile(
        services.config,
        `centres/${actor.centreId}`,
        file.id,
      );
      await sendContent(response, file, content, query);
    },
  }),
];
