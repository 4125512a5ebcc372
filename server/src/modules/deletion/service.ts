import { getDeletionDeadline } from '@senda/domain';
import type { PatientActor, ProfessionalActor } from '../../access/actor';
import type { Database } from '../../database/client';
import { toNullableInstant } from '../../database/conversions';
import type { DeletionRequest as DeletionRequestRow } from '../../generated/prisma/client';
import { createNotFoundError } from '../../http/ApiError';
import type { Services } from '../../services';
import { deleteOwnerFiles } from '../attachments/fileStore';
import { writePatientData, type PatientWrite } from '../sync/patientWrite';
import type { DeletionQueue, DeletionReceipt, DeletionRequest } from './schemas';

const MAX_CONFIRMED_REQUESTS = 50;

function toDeletionReceipt({ requestedAt }: DeletionRequestRow): DeletionReceipt {
  return { requestedAt: requestedAt.toISOString(), deadlineAt: getDeletionDeadline(requestedAt) };
}

function toDeletionRequest(
  row: DeletionRequestRow,
  patient: DeletionRequest['patient'],
): DeletionRequest {
  return {
    id: row.id,
    ...toDeletionReceipt(row),
    patient,
    openRedAlertCount: row.openRedAlertCount,
    openAmberAlertCount: row.openAmberAlertCount,
    confirmedAt: toNullableInstant(row.confirmedAt),
    confirmedByName: row.confirmedByName,
  };
}

/** Prompts the administrators outside the care team to reload their queue. */
async function notifyAdministrators({
  services,
  transaction,
  patient,
  afterCommit,
}: PatientWrite): Promise<void> {
  const administrators = await transaction.professional.findMany({
    where: {
      centreId: patient.centreId,
      isAdministrator: true,
      deactivatedAt: null,
      userId: { notIn: patient.careTeamUserIds },
    },
  });
  const userIds = administrators.flatMap(administrator => administrator.userId ?? []);
  afterCommit(() =>
    services.realtime.toUsers(userIds).emit('patient:changed', { patientId: patient.id }),
  );
}

/** Locks the patient's record at once. */
export function requestDeletion(
  services: Services,
  { patientId, centreId }: PatientActor,
): Promise<DeletionReceipt> {
  return writePatientData(services, patientId, async write => {
    const { transaction, now } = write;
    const openAlerts = await transaction.alert.findMany({
      where: { patientId, status: 'open' },
      select: { level: true },
    });
    // A repeated request keeps the first one's deadline.
    const row = await transaction.deletionRequest.upsert({
      where: { patientId },
      update: {},
      create: {
        centreId,
        patientId,
        requestedAt: now,
        openRedAlertCount: openAlerts.filter(alert => alert.level === 'red').length,
        openAmberAlertCount: openAlerts.filter(alert => alert.level === 'amber').length,
      },
    });
    await transaction.patient.update({
      where: { id: patientId },
      data: { deletionRequestedAt: row.requestedAt },
    });
    await notifyAdministrators(write);
    return toDeletionReceipt(row);
  });
}

export async function getDeletionQueue(
  database: Database,
  centreId: string,
): Promise<DeletionQueue> {
  const pendingRows = await database.deletionRequest.findMany({
    where: { centreId, confirmedAt: null },
    orderBy: { requestedAt: 'asc' },
  });
  const confirmedRows = await database.deletionRequest.findMany({
    where: { centreId, confirmedAt: { not: null } },
    orderBy: { confirmedAt: 'desc' },
    take: MAX_CONFIRMED_REQUESTS,
  });
  const patients = await database.patient.findMany({
    where: { id: { in: pendingRows.flatMap(row => row.patientId ?? []) } },
    select: { id: true, name: true, recordNumber: true, phone: true },
  });
  const patientsById = new Map<string | null, DeletionRequest['patient']>(
    patients.map(({ id, ...patient }) => [id, patient]),
  );
  return {
    pending: pendingRows.map(row =>
      toDeletionRequest(row, patientsById.get(row.patientId) ?? null),
    ),
    confirmed: confirmedRows.map(row => toDeletionRequest(row, null)),
  };
}

/** Deletes the requesting patient's rows, files and account. A repeat changes nothing. */
export async function confirmDeletion(
  services: Services,
  administrator: ProfessionalActor,
  requestId: string,
): Promise<void> {
  const request = await services.prisma.deletionRequest.findUnique({
    where: { id: requestId, centreId: administrator.centreId },
  });
  if (!request) {
    throw createNotFoundError('requestId');
  }
  if (request.patientId === null) {
    return;
  }
  await writePatientData(services, request.patientId, async write => {
    const { transaction, patient, now, afterCommit } = write;
    await transaction.deletionRequest.update({
      where: { id: requestId },
      data: { confirmedAt: now, confirmedByName: administrator.name },
    });
    // Foreign keys cascade to every patient table, and clear patient_id in the audit log.
    await transaction.patient.delete({ where: { id: patient.id } });
    if (patient.userId !== null) {
      const sessions = await transaction.session.findMany({ where: { userId: patient.userId } });
      await transaction.user.delete({ where: { id: patient.userId } });
      afterCommit(() => services.realtime.disconnectSessions(sessions.map(session => session.id)));
    }
    await notifyAdministrators(write);
    // Before the commit: after a failure the request is still pending, and can be confirmed again.
    await deleteOwnerFiles(services.config, `patients/${patient.id}`);
  });
}
