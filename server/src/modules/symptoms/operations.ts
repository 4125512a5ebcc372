import {
  createSymptomReport,
  getConcurrentSymptomRange,
  getLocalDate,
  listActiveDrugIds,
  listSymptomAlertRequests,
  listTriageDrugs,
  MAX_ATTACHMENTS_PER_RECORD,
  mergeSymptomAttachmentIds,
  resolveClientTime,
  type OperationOf,
  type SymptomReport,
  type SymptomReportPayload,
  type TriageDrug,
} from '@senda/domain';
import { ApiError } from '../../http/ApiError';
import { raiseAlert, retractAlertSource } from '../alerts/raiseAlert';
import { getContentVersion, listPublishedContent } from '../content/publishedContent';
import { listMedications } from '../schedule/queries';
import { storeWithheldDosesSince } from '../schedule/withheldDoses';
import { handleEach, type OperationHandlers } from '../sync/operationHandler';
import type { PatientWrite } from '../sync/patientWrite';
import { getSymptomReport, listSymptomReports } from './queries';
import { snapshotSchema } from './records';

/** The phone's list can add a drug, which only ever raises the action, but cannot hide one. */
async function loadTriageDrugs(
  write: PatientWrite,
  clientDrugIds: string[],
): Promise<TriageDrug[]> {
  const { transaction, patient, now } = write;
  const medications = await listMedications(transaction, patient.id);
  const drugIds = listActiveDrugIds(medications, getLocalDate(now, patient.timeZone));
  const drugContents = await listPublishedContent(transaction, patient, 'drug');
  return listTriageDrugs(drugContents, [...drugIds, ...clientDrugIds]);
}

async function evaluatePayload(
  write: PatientWrite,
  payload: SymptomReportPayload,
  createdAt: string,
): Promise<SymptomReport> {
  const { transaction, patient } = write;
  const { category, protocolVersion } = payload;
  const protocol = await getContentVersion(
    transaction,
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
  const { from, to } = getConcurrentSymptomRange(createdAt);
  const report = createSymptomReport({
    payload,
    createdAt,
    protocol: protocol.body,
    drugs: await loadTriageDrugs(write, payload.activeDrugIds),
    otherReports: await listSymptomReports(transaction, {
      patientId: patient.id,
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
  return report;
}

async function storeReport(
  write: PatientWrite,
  operation: OperationOf<'symptom.report'>,
): Promise<void> {
  const { time: createdAt, isTimeUncertain } = resolveClientTime(operation.occurredAt, write.now);
  const report = await evaluatePayload(write, operation.payload, createdAt);
  await write.transaction.symptomReport.create({
    data: {
      id: report.id,
      patientId: write.patient.id,
      version: write.version,
      category: report.category,
      protocolVersion: report.protocolVersion,
      grade: report.grade,
      action: report.action,
      snapshot: snapshotSchema.parse(report),
      note: report.note,
      attachmentIds: report.attachmentIds,
      createdAt,
      receivedAt: write.now,
      isTimeUncertain,
    },
  });
  for (const request of listSymptomAlertRequests(report)) {
    await raiseAlert(write, request);
  }
  if (report.stopRules.length > 0) {
    await storeWithheldDosesSince(write, new Date(createdAt));
  }
}

/** Also accepted for a closed report: the phone may have been offline when it was closed. */
async function addAttachments(
  write: PatientWrite,
  { payload }: OperationOf<'symptom.attach'>,
): Promise<void> {
  const report = await getSymptomReport(write.transaction, write.patient.id, payload.reportId);
  const attachmentIds = mergeSymptomAttachmentIds(report.attachmentIds, payload.attachmentIds);
  if (!attachmentIds) {
    throw new ApiError(
      422,
      'too_many_attachments',
      `A report holds at most ${MAX_ATTACHMENTS_PER_RECORD} attachments`,
      'payload.attachmentIds',
    );
  }
  await write.transaction.symptomReport.update({
    where: { id: report.id },
    data: { attachmentIds, version: write.version },
  });
}

async function retractReport(
  write: PatientWrite,
  operation: OperationOf<'symptom.retract'>,
): Promise<void> {
  const report = await getSymptomReport(
    write.transaction,
    write.patient.id,
    operation.payload.reportId,
  );
  const retractedAt = report.retractedAt ?? resolveClientTime(operation.occurredAt, write.now).time;
  await write.transaction.symptomReport.update({
    where: { id: report.id },
    data: { retractedAt, version: write.version },
  });
  await retractAlertSource(write, report.id);
}

export const symptomOperationHandlers = {
  'symptom.report': handleEach(storeReport),
  'symptom.attach': handleEach(addAttachments),
  'symptom.retract': handleEach(retractReport),
} satisfies OperationHandlers;
