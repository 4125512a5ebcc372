import {
  createSymptomReport,
  getConcurrentSymptomRange,
  getLocalDate,
  listActiveDrugIds,
  listSymptomAlertRequests,
  listTriageDrugs,
  resolveClientTime,
  type OperationOf,
  type SymptomReport,
  type TriageDrug,
} from '@senda/domain';
import { Prisma } from '../../generated/prisma/client';
import { ApiError } from '../../http/ApiError';
import { planWithAlerts } from '../alerts/alertPlan';
import { raiseAlerts } from '../alerts/raiseAlert';
import { getContentVersion, listPublishedContent } from '../content/publishedContent';
import { listMedications } from '../schedule/queries';
import { storeWithheldDosesSince } from '../schedule/withheldDoses';
import {
  executeStatements,
  toPatientReader,
  type PatientReader,
  type PatientStatement,
  type WritePlan,
} from '../sync/patientStatements';
import type { PatientWrite } from '../sync/patientWrite';
import { listSymptomReports } from './queries';
import { snapshotSchema } from './records';

/** The phone's list can add a drug, which only ever raises the action, but cannot hide one. */
async function loadTriageDrugs(
  { database, patient, now }: PatientReader,
  clientDrugIds: string[],
): Promise<TriageDrug[]> {
  const medications = await listMedications(database, patient.id);
  const drugIds = listActiveDrugIds(medications, getLocalDate(now, patient.timeZone));
  const drugContents = await listPublishedContent(database, patient, 'drug');
  return listTriageDrugs(drugContents, [...drugIds, ...clientDrugIds]);
}

async function evaluateReport(
  reader: PatientReader,
  { payload, occurredAt }: OperationOf<'symptom.report'>,
): Promise<SymptomReport> {
  const { database, patient, now } = reader;
  const { category, protocolVersion } = payload;
  const protocol = await getContentVersion(
    database,
    patient,
    'symptomProtocol',
    category,
    protocolVersion,
  );
  if (!protocol) {
    throw new ApiError(
      422,
      'symptom_protocol_not_found',
      'No published protocol matches category and protocolVersion',
      'payload.protocolVersion',
    );
  }
  const { time: createdAt, isTimeUncertain } = resolveClientTime(occurredAt, now);
  const { from, to } = getConcurrentSymptomRange(createdAt);
  const report = createSymptomReport({
    payload,
    createdAt,
    protocol: protocol.body,
    drugs: await loadTriageDrugs(reader, payload.activeDrugIds),
    otherReports: await listSymptomReports(database, {
      patientId: patient.id,
      category: { not: category },
      createdAt: { gte: from, lte: to },
    }),
  });
  if (!report) {
    throw new ApiError(
      422,
      'symptom_answers_invalid',
      'answers is not a complete path through the protocol',
      'payload.answers',
    );
  }
  return { ...report, receivedAt: now.toISOString(), isTimeUncertain };
}

function createReportInsert(report: SymptomReport): PatientStatement {
  const row = { ...report, snapshot: snapshotSchema.parse(report) };
  return Prisma.sql`
    INSERT INTO symptom_reports (
      patient_id, version, id, category, protocol_version, grade, action, snapshot, note,
      attachment_ids, created_at, received_at, is_time_uncertain)
    SELECT patient.id, patient.version, report.*
    FROM patient, jsonb_to_record(${JSON.stringify(row)}::jsonb) AS report(
      id uuid, category text, "protocolVersion" integer, grade integer, action text, snapshot jsonb,
      note text, "attachmentIds" uuid[], "createdAt" timestamptz, "receivedAt" timestamptz,
      "isTimeUncertain" boolean)`;
}

/** Returns null for a report with a stop rule, which may change doses that are already stored. */
export async function planReport(
  reader: PatientReader,
  operation: OperationOf<'symptom.report'>,
): Promise<WritePlan | null> {
  const report = await evaluateReport(reader, operation);
  if (report.stopRules.length > 0) {
    return null;
  }
  return planWithAlerts(reader, [createReportInsert(report)], listSymptomAlertRequests(report));
}

export async function storeReport(
  write: PatientWrite,
  operation: OperationOf<'symptom.report'>,
): Promise<void> {
  const report = await evaluateReport(toPatientReader(write), operation);
  await executeStatements(write, [createReportInsert(report)]);
  await raiseAlerts(write, listSymptomAlertRequests(report));
  if (report.stopRules.length > 0) {
    await storeWithheldDosesSince(write, new Date(report.createdAt));
  }
}
