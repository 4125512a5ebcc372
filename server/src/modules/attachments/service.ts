import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  MAX_ATTACHMENTS_PER_RECORD,
  type Attachment,
  type StoredFile,
} from '@senda/domain';
import type { Actor } from '../../access/actor';
import type { Attachment as AttachmentRow } from '../../generated/prisma/client';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import type { Services } from '../../services';
import { authorizePatientRequest } from '../patientRecord/requestedPatient';
import { writePatientData, type PatientWrite } from '../sync/patientWrite';
import { writeEncryptedFile } from './fileStore';
import { toAttachment, toStoredFile } from './records';
import type { UploadedFile } from './uploadedFile';

/** Bounds the disk space that one account can take. */
export const MAX_ATTACHMENTS_PER_DAY = 100;

type AttachmentIdentity = Pick<Attachment, 'id' | 'parentType' | 'parentId'>;

async function requireAttachmentQuota(
  { transaction, patient, now }: PatientWrite,
  parentId: string,
): Promise<void> {
  const patientId = patient.id;
  if (
    (await transaction.attachment.count({ where: { patientId, parentId } })) >=
    MAX_ATTACHMENTS_PER_RECORD
  ) {
    throw new ApiError(
      409,
      'too_many_attachments',
      `parentId already has ${MAX_ATTACHMENTS_PER_RECORD} attachments`,
      'parentId',
    );
  }
  const createdAt = { gt: new Date(now.getTime() - DAY_MS) };
  if (
    (await transaction.attachment.count({ where: { patientId, createdAt } })) >=
    MAX_ATTACHMENTS_PER_DAY
  ) {
    throw new ApiError(
      409,
      'daily_attachment_limit',
      `The patient has ${MAX_ATTACHMENTS_PER_DAY} attachments from the last 24 h`,
      'file',
    );
  }
}

/** A replay of `identity.id` returns the stored attachment and changes nothing. */
export function storeAttachment(
  services: Services,
  patientId: string,
  identity: AttachmentIdentity,
  file: UploadedFile,
): Promise<Attachment> {
  return writePatientData(services, patientId, async write => {
    const { transaction, version, now } = write;
    const storedRow = await transaction.attachment.findUnique({ where: { id: identity.id } });
    if (storedRow?.patientId === patientId) {
      return toAttachment(storedRow);
    }
    if (storedRow) {
      throw new ApiError(409, 'attachment_id_taken', 'id belongs to another attachment', 'id');
    }
    await requireAttachmentQuota(write, identity.parentId);
    const row = await transaction.attachment.create({
      data: { ...identity, ...file.metadata, patientId, version, createdAt: now },
    });
    // Written under the patient's row lock, so that an erasure cannot miss the file.
    await writeEncryptedFile(services.config, `patients/${patientId}`, row.id, file.content);
    return toAttachment(row);
  });
}

export async function getAuthorizedAttachment(
  services: Services,
  actor: Actor,
  id: string,
): Promise<AttachmentRow> {
  const row = await services.prisma.attachment.findUnique({ where: { id } });
  if (!row) {
    // The same answer as for another team's attachment.
    throw createNotFoundError('patientId');
  }
  await authorizePatientRequest(services, actor, {
    action: 'getAttachment',
    isWrite: false,
    patientId: row.patientId,
  });
  return row;
}

export async function storeCentreFile(
  services: Services,
  centreId: string,
  file: UploadedFile,
): Promise<StoredFile> {
  const id = randomUUID();
  await writeEncryptedFile(services.config, `centres/${centreId}`, id, file.content);
  const data = { ...file.metadata, id, centreId, createdAt: services.clock.now() };
  return toStoredFile(await services.prisma.centreFile.create({ data }));
}

export async function getCentreFile(
  services: Services,
  centreId: string,
  id: string,
): Promise<StoredFile> {
  const row = await services.prisma.centreFile.findUnique({ where: { id, centreId } });
  if (!row) {
    throw createNotFoundError('id');
  }
  return toStoredFile(row);
}
