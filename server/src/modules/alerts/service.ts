import type { AlertClosure } from '@senda/domain';
import { createLockedError } from '../../access/accessLevels';
import type { ProfessionalActor } from '../../access/actor';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import { changePatientStatus } from '../patients/patientChanges';
import { lockStaffing } from '../staff/staffing';
import { closeSymptomReports } from '../symptoms/reportStatus';
import type { PatientWrite } from '../sync/patientWrite';

async function requireOpenAlert(
  write: PatientWrite,
  alertId: string,
): Promise<{ isRecordLocked: boolean }> {
  const alert = await write.transaction.alert.findFirst({
    where: { id: alertId, patientId: write.patient.id },
    include: { patient: { select: { deletionRequestedAt: true } } },
  });
  if (!alert) {
    throw createNotFoundError('alertId');
  }
  if (alert.status === 'closed') {
    throw new ApiError(409, 'alert_closed', 'The alert is already closed', 'alertId');
  }
  const isRecordLocked = alert.patient.deletionRequestedAt !== null;
  if (isRecordLocked && alert.level !== 'red') {
    throw createLockedError();
  }
  return { isRecordLocked };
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
    // A concurrent removal would leave the alert, and its silenced alarm, with a former member.
    await lockStaffing(write.transaction, write.patient.centreId);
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

/** Also closes a symptom alert's reports, so that no stop rule stays in force without an owner. */
export async function closeAlert(
  write: PatientWrite,
  alertId: string,
  professional: Pick<ProfessionalActor, 'professionalId' | 'name'>,
  closure: AlertClosure,
): Promise<void> {
  const { transaction, now, version } = write;
  const { isRecordLocked } = await requireOpenAlert(write, alertId);
  const occurrences = await transaction.alertOccurrence.updateManyAndReturn({
    where: { alertId },
    data: { closedAt: now, version },
    select: { sourceId: true },
  });
  if (occurrences.length !== closure.occurrenceCount) {
    throw new ApiError(
      409,
      'alert_changed',
      `The alert now has ${occurrences.length} occurrences`,
      'occurrenceCount',
    );
  }
  const { sourceType } = await transaction.alert.update({
    where: { id: alertId },
    data: {
      status: 'closed',
      closedAt: now,
      closedById: professional.professionalId,
      outcome: closure.outcome,
      closingNote: closure.note,
    },
  });
  await markAlertsSeen(write, { alertId });
  if (isRecordLocked) {
    return;
  }
  if (sourceType === 'symptom') {
    const reportIds = occurrences.map(occurrence => occurrence.sourceId);
    await closeSymptomReports(write, { ...closure, reportIds, professional });
  }
  // On the ward the staff give the doses, so a reminder could double one.
  if (
    closure.outcome === 'admitted' &&
    closure.pausesFollowUp &&
    write.patient.status === 'active'
  ) {
    await changePatientStatus(write, { status: 'paused' });
  }
}
