import type { LocalizedText } from '@senda/domain';
import type { ProfessionalActor } from '../../access/actor';
import type { Database } from '../../database/client';
import type { Page } from '../../database/paging';
import type { Prisma } from '../../generated/prisma/client';
import { listTreatmentSummaries } from '../schedule/treatmentSummaries';
import { COLLEAGUE_SELECTION } from '../staff/queries';
import { toPatientDetails } from './patientDetails';
import { createAccessCondition, findPatientIds, IS_IN_FOLLOW_UP } from './patientListPaging';
import type { PatientCounts, PatientListItem, PatientListQuery } from './schemas';

const OPEN_ALERT_QUERY = {
  where: { status: 'open' },
  orderBy: [{ level: 'desc' }, { dueAt: 'asc' }, { id: 'asc' }],
  select: {
    id: true,
    level: true,
    title: true,
    raisedAt: true,
    dueAt: true,
    assignee: { select: COLLEAGUE_SELECTION },
  },
} satisfies Prisma.AlertFindManyArgs;

function toAlertSummary(
  alert: Prisma.AlertGetPayload<typeof OPEN_ALERT_QUERY>,
): PatientListItem['mostUrgentAlert'] {
  return {
    ...alert,
    title: alert.title as LocalizedText,
    raisedAt: alert.raisedAt.toISOString(),
    dueAt: alert.dueAt.toISOString(),
  };
}

/** Pages first and then summarises that page only, so its cost does not follow the centre's size. */
export async function listPatients(
  database: Database,
  actor: ProfessionalActor,
  query: PatientListQuery,
  now: Date,
): Promise<Page<PatientListItem>> {
  const { items: patientIds, hasMore } = await findPatientIds(database, actor, query, now);
  const rows = await database.patient.findMany({
    where: { id: { in: patientIds } },
    include: { alerts: OPEN_ALERT_QUERY },
  });
  rows.sort((first, second) => patientIds.indexOf(first.id) - patientIds.indexOf(second.id));
  const [treatmentSummaries, unreadGroups] = await Promise.all([
    listTreatmentSummaries(database, rows, now),
    database.message.groupBy({
      by: 'patientId',
      where: { patientId: { in: patientIds }, senderRole: 'patient', readAt: null },
      _count: true,
    }),
  ]);

  const items = rows.map((row): PatientListItem => {
    const { id, ...details } = toPatientDetails(row, now);
    const treatmentSummary = treatmentSummaries.get(id);
    if (!treatmentSummary) {
      throw new Error(`listTreatmentSummaries returned no summary for patient ${id}`);
    }
    return {
      id,
      name: details.name,
      recordNumber: details.recordNumber,
      birthDate: details.birthDate,
      phone: details.phone,
      status: details.status,
      isActivated: details.isActivated,
      lastSyncAt: details.lastSyncAt,
      isSyncOverdue: details.isSyncOverdue,
      ...treatmentSummary,
      openAlertCount: row.alerts.length,
      mostUrgentAlert: row.alerts[0] ? toAlertSummary(row.alerts[0]) : null,
      unreadMessageCount: unreadGroups.find(group => group.patientId === id)?._count ?? 0,
    };
  });
  return { items, hasMore };
}

export async function countPatients(
  database: Database,
  actor: ProfessionalActor,
): Promise<PatientCounts> {
  const hasAccess = createAccessCondition(actor);
  const [counts] = await database.$queryRaw<[PatientCounts]>`
    SELECT * FROM
      (SELECT count(*)::int AS "patientCount"
        FROM patients p WHERE ${hasAccess} AND ${IS_IN_FOLLOW_UP}) patients,
      (SELECT count(DISTINCT p.id)::int AS "patientWithAlertsCount",
          count(*) FILTER (WHERE a.level = 'red')::int AS "redAlertCount",
          count(*) FILTER (WHERE a.level = 'amber')::int AS "amberAlertCount"
        FROM alerts a JOIN patients p ON p.id = a.patient_id
        WHERE a.status = 'open' AND ${hasAccess}) alerts,
      (SELECT count(DISTINCT p.id)::int AS "patientWithUnreadCount",
          count(*)::int AS "unreadMessageCount"
        FROM messages m JOIN patients p ON p.id = m.patient_id
        WHERE m.sender_role = 'patient' AND m.read_at IS NULL AND ${hasAccess}) messages,
      (SELECT count(*)::int AS "unseenChangeCount"
        FROM medication_changes c JOIN patients p ON p.id = c.patient_id
        WHERE c.acknowledged_at IS NULL AND p.status <> 'discharged' AND ${hasAccess}) changes`;
  return counts;
}
