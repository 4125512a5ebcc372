import { MINUTE_MS, type AlertRequest } from '@senda/domain';
import { Prisma } from '../../generated/prisma/client';
import type { PatientWrite } from '../sync/patientWrite';

async function createAlert(write: PatientWrite, request: AlertRequest): Promise<string> {
  const { transaction, patient, now } = write;
  const { sourceType, sourceId, level, cause, severity = 0, title, detail } = request;
  const centre = await transaction.centre.findUniqueOrThrow({
    where: { id: patient.centreId },
    select: { redAlertDueMinutes: true, amberAlertDueMinutes: true },
  });
  const dueMinutes = level === 'red' ? centre.redAlertDueMinutes : centre.amberAlertDueMinutes;
  // A discharged patient may have no care team, and administrators see only overdue alerts.
  const dueAt =
    patient.careTeamUserIds.length === 0 ? now : new Date(now.getTime() + dueMinutes * MINUTE_MS);
  const alert = await transaction.alert.create({
    data: {
      patientId: patient.id,
      sourceType,
      sourceId,
      level,
      cause,
      severity,
      title,
      detail,
      raisedAt: now,
      dueAt,
    },
    select: { id: true },
  });
  return alert.id;
}

/** A retracted entry has no severity, so that a typing error cannot hide the true entries after it. */
async function findOpenAmberAlert(
  { transaction, patient }: PatientWrite,
  cause: string,
): Promise<{ id: string; severity: number } | null> {
  const alert = await transaction.alert.findFirst({
    where: { patientId: patient.id, status: 'open', cause, level: 'amber' },
    include: { occurrences: { where: { retractedAt: null }, select: { sourceId: true } } },
  });
  if (!alert) {
    return null;
  }
  const isSourceRetracted = alert.occurrences.every(({ sourceId }) => sourceId !== alert.sourceId);
  return { id: alert.id, severity: isSourceRetracted ? -Infinity : alert.severity };
}

/**
 * Raises an alert, once for a source, cause and level, unless the source was retracted since.
 * Every red is an alert of its own.
 * An amber joins the open amber of its cause, and notifies the team again only when it is worse.
 */
export async function raiseAlert(write: PatientWrite, request: AlertRequest): Promise<void> {
  const { transaction, patient, version, now } = write;
  const { sourceId, level, cause, severity = 0, title, detail } = request;
  const occurrenceKey = { patientId: patient.id, sourceId, cause, level };
  const occurrenceCount = await transaction.alertOccurrence.count({
    where: { ...occurrenceKey, retractedAt: null },
  });
  if (occurrenceCount > 0) {
    return;
  }

  const openAlert = level === 'amber' ? await findOpenAmberAlert(write, cause) : null;
  const alertId = openAlert?.id ?? (await createAlert(write, request));
  await transaction.alertOccurrence.createMany({
    data: { ...occurrenceKey, alertId, version, title, raisedAt: now },
  });

  if (openAlert && severity >= openAlert.severity) {
    await transaction.alert.update({
      where: { id: alertId },
      data: { sourceId, severity, title, detail: detail ?? Prisma.DbNull },
    });
  }
  if (!openAlert || severity > openAlert.severity) {
    write.afterCommit(() =>
      write.services.realtime
        .toUsers(patient.careTeamUserIds)
        .emit('alert:new', { alertId, patientId: patient.id, level }),
    );
  }
}

/** Annotates the alerts of a retracted record. They stay open until a professional closes them. */
export async function retractAlertSource(write: PatientWrite, sourceId: string): Promise<void> {
  await write.transaction.alertOccurrence.updateMany({
    where: { patientId: write.patient.id, sourceId, retractedAt: null },
    data: { retractedAt: write.now },
  });
}
