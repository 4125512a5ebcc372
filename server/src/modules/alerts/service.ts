import type { AlertClosure } from '@senda/domain';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import type { PatientWrite } from '../sync/patientWrite';

async function requireOpenAlert(write: PatientWrite, alertId: string): Promise<void> {
  const alert = await write.transaction.alert.findFirst({
    where: { id: alertId, patientId: write.patient.id },
  });
  if (!alert) {
    throw createNotFoundError('alertId');
  }
  if (alert.status === 'closed') {
    throw new ApiError(409, 'alert_closed', 'The alert is already closed', 'alertId');
  }
}

/** Tells the patient's phone that the team has seen an alert, or the alerts of one record. */
export async function markAlertsSeen(
  write: PatientWrite,
  filter: { alertId: string } | { sourceId: string },
): Promise<void> {
  await write.transaction.alertOccurrence.updateMany({
    where: { ...filter, patientId: write.patient.id, seenAt: null },
    data: { seenAt: write.now, version: write.version },
  });
}

export async function assignAlert(
  write: PatientWrite,
  alertId: string,
  assigneeId: string | null,
): Promise<void> {
  await requireOpenAlert(write, alertId);
  if (assigneeId) {
    const linkCount = await write.transaction.careLink.count({
      where: {
        patientId: write.patient.id,
        professional: { id: assigneeId, deactivatedAt: null, userId: { not: null } },
      },
    });
    if (linkCount === 0) {
      throw new ApiError(
        422,
        'assignee_not_in_care_team',
        'assigneeId is not an active member of the care team',
        'assigneeId',
      );
    }
  }
  await write.transaction.alert.update({ where: { id: alertId }, data: { assigneeId } });
  await markAlertsSeen(write, { alertId });
}

export async function closeAlert(
  write: PatientWrite,
  alertId: string,
  professionalId: string,
  closure: AlertClosure,
): Promise<void> {
  const { transaction, now, version } = write;
  await requireOpenAlert(write, alertId);
  const { count } = await transaction.alertOccurrence.updateMany({
    where: { alertId },
    data: { closedAt: now, version },
  });
  if (count !== closure.occurrenceCount) {
    throw new ApiError(
      409,
      'alert_changed',
      `The alert now has ${count} occurrences`,
      'occurrenceCount',
    );
  }
  await transaction.alert.update({
    where: { id: alertId },
    data: {
      status: 'closed',
      closedAt: now,
      closedById: professionalId,
      outcome: closure.outcome,
      closingNote: closure.note,
    },
  });
  await markAlertsSeen(write, { alertId });
}
