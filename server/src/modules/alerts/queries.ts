import {
  findActiveStopRules,
  type AlertOutcome,
  type AlertSourceType,
  type LocalizedText,
  type SymptomReport,
} from '@senda/domain';
import type { ProfessionalActor } from '../../access/actor';
import type { Database } from '../../database/client';
import { toLocalDate, toNullableInstant } from '../../database/conversions';
import { toPage, type Page } from '../../database/paging';
import type { Prisma } from '../../generated/prisma/client';
import { createNotFoundError } from '../../http/ApiError';
import { listSymptomReports } from '../symptoms/queries';
import { redactAlert, VISIBLE_ALERT } from './lockedRecord';
import type { Alert, AlertCounts, OverdueAlert } from './schemas';

interface PageQuery {
  limit: number;
  offset: number;
}

const ownerSelection = { select: { id: true, name: true, role: true } } as const;

const alertRelations = {
  patient: {
    select: {
      id: true,
      name: true,
      recordNumber: true,
      birthDate: true,
      phone: true,
      deletionRequestedAt: true,
    },
  },
  assignee: ownerSelection,
  closedBy: ownerSelection,
  occurrences: { orderBy: [{ raisedAt: 'asc' }, { version: 'asc' }] },
} satisfies Prisma.AlertInclude;

/** Overdue alerts lead their level, but no amber precedes a red. */
const URGENCY_ORDER: Prisma.AlertOrderByWithRelationInput[] = [
  { level: 'desc' },
  { dueAt: 'asc' },
  { id: 'asc' },
];
const CLOSURE_ORDER: Prisma.AlertOrderByWithRelationInput[] = [{ closedAt: 'desc' }, { id: 'asc' }];

type AlertRow = Prisma.AlertGetPayload<{ include: typeof alertRelations }>;

function toAlert(row: AlertRow, unclosedReports: SymptomReport[]): Alert {
  const reports = unclosedReports.filter(report =>
    row.occurrences.some(occurrence => occurrence.sourceId === report.id),
  );
  const { deletionRequestedAt, ...patient } = row.patient;
  const alert: Alert = {
    id: row.id,
    patient: { ...patient, birthDate: toLocalDate(patient.birthDate) },
    sourceType: row.sourceType as AlertSourceType,
    sourceId: row.sourceId,
    cause: row.cause,
    level: row.level,
    status: row.status,
    title: row.title as LocalizedText,
    detail: row.detail as LocalizedText | null,
    raisedAt: row.raisedAt.toISOString(),
    dueAt: row.dueAt.toISOString(),
    assignee: row.assignee,
    closedAt: toNullableInstant(row.closedAt),
    closedBy: row.closedBy,
    outcome: row.outcome as AlertOutcome | null,
    closingNote: row.closingNote,
    stopRuleDrugNames: findActiveStopRules(reports).map(rule => rule.drugName),
    occurrences: row.occurrences.map(occurrence => ({
      sourceId: occurrence.sourceId,
      title: occurrence.title as LocalizedText,
      raisedAt: occurrence.raisedAt.toISOString(),
      retractedAt: toNullableInstant(occurrence.retractedAt),
    })),
  };
  return deletionRequestedAt ? redactAlert(alert) : alert;
}

async function listUnclosedReports(database: Database, rows: AlertRow[]): Promise<SymptomReport[]> {
  const reportIds = rows
    .filter(row => row.sourceType === 'symptom')
    .flatMap(row => row.occurrences.map(occurrence => occurrence.sourceId));
  return reportIds.length === 0
    ? []
    : listSymptomReports(database, { id: { in: reportIds }, closedAt: null });
}

export async function getAlert(
  database: Database,
  patientId: string,
  alertId: string,
): Promise<Alert> {
  const row = await database.alert.findFirst({
    where: { id: alertId, patientId },
    include: alertRelations,
  });
  if (!row) {
    throw createNotFoundError('alertId');
  }
  return toAlert(row, await listUnclosedReports(database, [row]));
}

export async function listAlerts(
  database: Database,
  filter: Prisma.AlertWhereInput,
  page: PageQuery,
): Promise<Page<Alert>> {
  const where = { ...filter, AND: VISIBLE_ALERT };
  const orderBy = where.status === 'closed' ? CLOSURE_ORDER : URGENCY_ORDER;
  const rows = await database.alert.findMany({
    where,
    orderBy,
    include: alertRelations,
    take: page.limit + 1,
    skip: page.offset,
  });
  const reports = await listUnclosedReports(database, rows);
  const alerts = rows.map(row => toAlert(row, reports));
  return toPage(alerts, page.limit);
}

function createOverdueFilter(centreId: string, now: Date): Prisma.AlertWhereInput {
  return { status: 'open', dueAt: { lt: now }, patient: { centreId }, AND: VISIBLE_ALERT };
}

export async function countOpenAlerts(
  database: Database,
  { professionalId, centreId, isAdministrator }: ProfessionalActor,
  now: Date,
): Promise<AlertCounts> {
  const [counts] = await database.$queryRaw<[Omit<AlertCounts, 'centreOverdueCount'>]>`
    SELECT count(*) FILTER (WHERE a.level = 'red')::int AS "redCount",
      count(*) FILTER (WHERE a.level = 'amber')::int AS "amberCount",
      count(*) FILTER (WHERE a.due_at < ${now})::int AS "overdueCount",
      count(*) FILTER (WHERE a.level = 'red' AND a.assignee_id IS NULL)::int AS "unassignedRedCount",
      coalesce(array_agg(a.id::text) FILTER (WHERE a.level = 'red'), '{}') AS "redAlertIds"
    FROM alerts a
    JOIN care_links l ON l.patient_id = a.patient_id AND l.professional_id = ${professionalId}::uuid
    JOIN patients p ON p.id = a.patient_id
    WHERE a.status = 'open' AND (a.level = 'red' OR p.deletion_requested_at IS NULL)`;
  const centreOverdueCount = isAdministrator
    ? await database.alert.count({ where: createOverdueFilter(centreId, now) })
    : 0;
  return { ...counts, centreOverdueCount };
}

export async function listOverdueAlerts(
  database: Database,
  centreId: string,
  now: Date,
  page: PageQuery,
): Promise<{ items: OverdueAlert[]; totalCount: number }> {
  const where = createOverdueFilter(centreId, now);
  const careLinks = {
    where: { professional: { deactivatedAt: null } },
    select: { professional: ownerSelection },
  };
  const rows = await database.alert.findMany({
    where,
    orderBy: URGENCY_ORDER,
    take: page.limit,
    skip: page.offset,
    include: { assignee: ownerSelection, patient: { include: { careLinks } } },
  });
  const items = rows.map(({ patient, ...row }) => ({
    id: row.id,
    patient: { id: patient.id, name: patient.name, recordNumber: patient.recordNumber },
    level: row.level,
    raisedAt: row.raisedAt.toISOString(),
    dueAt: row.dueAt.toISOString(),
    assignee: row.assignee,
    careTeam: patient.careLinks.map(link => link.professional),
  }));
  return { items, totalCount: await database.alert.count({ where }) };
}
