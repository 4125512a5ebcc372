import { randomUUID } from 'node:crypto';
import { MINUTE_MS, type AlertLevel, type AlertRequest } from '@senda/domain';
import { toNullableJson } from '../../database/conversions';
import { Prisma } from '../../generated/prisma/client';
import { createNotFoundError } from '../../http/ApiError';
import type { PatientReader, PatientStatement, WritePlan } from '../sync/patientStatements';
import { RECIPIENT_COLUMNS } from '../sync/patientWrite';

interface AlertContext {
  careTeamUserIds: string[];
  dueMinutes: Record<AlertLevel, number>;
  isAlreadyRaised: boolean;
  /** The open amber alert of the request's cause. */
  openAmber: { id: string; severity: number; isSourceRetracted: boolean } | null;
}

async function loadAlertContext(
  { runQuery, patient }: PatientReader,
  { sourceId, cause, level }: AlertRequest,
): Promise<AlertContext> {
  const [context] = await runQuery<AlertContext>(Prisma.sql`
    SELECT ${RECIPIENT_COLUMNS},
      json_build_object(
        'red', c.red_alert_due_minutes, 'amber', c.amber_alert_due_minutes) AS "dueMinutes",
      EXISTS (
        SELECT FROM alert_occurrences
        WHERE patient_id = p.id AND source_id = ${sourceId}::uuid AND cause = ${cause}
          AND level = ${level}::alert_level AND retracted_at IS NULL) AS "isAlreadyRaised",
      (
        SELECT json_build_object('id', a.id, 'severity', a.severity, 'isSourceRetracted', NOT EXISTS (
          SELECT FROM alert_occurrences
          WHERE alert_id = a.id AND source_id = a.source_id AND retracted_at IS NULL))
        FROM alerts a
        WHERE a.patient_id = p.id AND a.status = 'open' AND a.level = 'amber' AND a.cause = ${cause}
        LIMIT 1) AS "openAmber"
    FROM patients p JOIN centres c ON c.id = p.centre_id
    WHERE p.id = ${patient.id}::uuid`);
  if (!context) {
    throw createNotFoundError('patientId');
  }
  return context;
}

function createAlertInsert(
  alertId: string,
  { sourceType, sourceId, level, cause, severity = 0, title, detail }: AlertRequest,
  raisedAt: Date,
  dueAt: Date,
): PatientStatement {
  return Prisma.sql`
    INSERT INTO alerts (
      patient_id, id, source_type, source_id, level, cause, severity, title, detail, raised_at, due_at)
    SELECT patient.id, ${alertId}::uuid, ${sourceType}, ${sourceId}::uuid, ${level}::alert_level,
      ${cause}, ${severity}::float8, ${JSON.stringify(title)}::jsonb, ${toNullableJson(detail)}::jsonb,
      ${raisedAt.toISOString()}::timestamptz, ${dueAt.toISOString()}::timestamptz
    FROM patient`;
}

function createSourceUpdate(
  alertId: string,
  { sourceId, severity = 0, title, detail }: AlertRequest,
): PatientStatement {
  return Prisma.sql`
    UPDATE alerts SET source_id = ${sourceId}::uuid, severity = ${severity}::float8,
      title = ${JSON.stringify(title)}::jsonb, detail = ${toNullableJson(detail)}::jsonb
    FROM patient WHERE alerts.patient_id = patient.id AND alerts.id = ${alertId}::uuid`;
}

function createOccurrenceInsert(
  alertId: string,
  { sourceId, cause, level, title }: AlertRequest,
  raisedAt: Date,
): PatientStatement {
  return Prisma.sql`
    INSERT INTO alert_occurrences (
      patient_id, version, id, alert_id, source_id, cause, level, title, raised_at)
    SELECT patient.id, patient.version, ${randomUUID()}::uuid, ${alertId}::uuid, ${sourceId}::uuid,
      ${cause}, ${level}::alert_level, ${JSON.stringify(title)}::jsonb,
      ${raisedAt.toISOString()}::timestamptz
    FROM patient`;
}

function createNotification(alertId: string, level: AlertLevel): WritePlan['emitEvent'] {
  return (realtime, { id: patientId, careTeamUserIds }) =>
    realtime.toUsers(careTeamUserIds).emit('alert:new', { alertId, patientId, level });
}

function planNewAlert(request: AlertRequest, context: AlertContext, now: Date): WritePlan {
  const alertId = randomUUID();
  // A discharged patient may have no care team, and administrators see only overdue alerts.
  const dueMinutes = context.careTeamUserIds.length === 0 ? 0 : context.dueMinutes[request.level];
  const dueAt = new Date(now.getTime() + dueMinutes * MINUTE_MS);
  return {
    statements: [
      createAlertInsert(alertId, request, now, dueAt),
      createOccurrenceInsert(alertId, request, now),
    ],
    emitEvent: createNotification(alertId, request.level),
  };
}

function planRepeatedAmber(
  request: AlertRequest,
  alert: NonNullable<AlertContext['openAmber']>,
  now: Date,
): WritePlan {
  const { severity = 0, level } = request;
  // A retracted entry has no severity, so that a typing error cannot hide the true entries after it.
  const storedSeverity = alert.isSourceRetracted ? -Infinity : alert.severity;
  return {
    statements: [
      createOccurrenceInsert(alert.id, request, now),
      ...(severity >= storedSeverity ? [createSourceUpdate(alert.id, request)] : []),
    ],
    emitEvent: severity > storedSeverity ? createNotification(alert.id, level) : undefined,
  };
}

/**
 * Plans an alert, once for a source, cause and level, unless the source was retracted since.
 * Every red is an alert of its own.
 * An amber joins the open amber of its cause, and notifies the team again only when it is worse.
 */
export async function planAlert(reader: PatientReader, request: AlertRequest): Promise<WritePlan> {
  const context = await loadAlertContext(reader, request);
  if (context.isAlreadyRaised) {
    return { statements: [] };
  }
  return request.level === 'amber' && context.openAmber
    ? planRepeatedAmber(request, context.openAmber, reader.now)
    : planNewAlert(request, context, reader.now);
}

export async function planWithAlert(
  reader: PatientReader,
  statements: PatientStatement[],
  request: AlertRequest | null | undefined,
): Promise<WritePlan> {
  const alertPlan = request ? await planAlert(reader, request) : { statements: [] };
  return { ...alertPlan, statements: [...statements, ...alertPlan.statements] };
}

/** Returns null for several requests, because one may have to join the alert of another. */
export async function planWithAlerts(
  reader: PatientReader,
  statements: PatientStatement[],
  requests: AlertRequest[],
): Promise<WritePlan | null> {
  return requests.length > 1 ? null : planWithAlert(reader, statements, requests[0]);
}
