import {
  MAX_ATTACHMENTS_PER_RECORD,
  mergeSymptomAttachmentIds,
  resolveClientTime,
  type OperationOf,
} from '@senda/domain';
import { ApiError } from '../../http/ApiError';
import { retractAlertSource } from '../alerts/raiseAlert';
import { handleEach, type OperationHandlers } from '../sync/operationHandler';
import type { PatientWrite } from '../sync/patientWrite';
import { getSymptomReport } from './queries';
import { storeReport } from './reporting';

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
