import type { LocalizedText } from '@senda/domain';
import type { ProfessionalActor } from '../../access/actor';
import type { Database } from '../../database/client';
import type { Page } from '../../database/paging';
import type { Prisma } from '../../generated/prisma/client';
import { loadDrugCatalog } from '../drugs/drugCatalog';
import { listTreatmentSummaries } from '../schedule/treatmentSummaries';
import { COLLEAGUE_SELECTION } from '../staff/queries';
import { toPatientDetails } from './patientDetails';
import { findPatientIds } from './patientListPaging';
import type { PatientListItem, PatientListQuery } from './schemas';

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
  const catalog = await loadDrugCatalog(database, actor);
  const [treatmentSummaries, unreadGroups] = await Promise.all([
    listTreatmentSummaries(database, rows, now, catalog),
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
