import { getCompletionRange, toResponseCompletion, type OperationOf } from '@senda/domain';
import { createNotFoundError } from '../../http/ApiError';
import { retractAlertSource } from '../alerts/raiseAlert';
import { reopenTask } from '../schedule/taskCompletion';
import type { PatientWrite } from '../sync/patientWrite';
import { loadQuestionnaireResponses, toQuestionnaireResponse } from './records';

export async function retractQuestionnaireResponse(
  write: PatientWrite,
  { payload }: OperationOf<'questionnaire.retract'>,
): Promise<void> {
  const { transaction, patient, version, now } = write;
  const [response] = await loadQuestionnaireResponses(
    transaction,
    [payload.responseId],
    patient.id,
  );
  if (!response) {
    throw createNotFoundError('payload.responseId');
  }
  if (response.retractedAt) {
    return;
  }
  await transaction.questionnaireResponse.update({
    where: { patientId_id: { patientId: patient.id, id: response.id } },
    data: { retractedAt: now, version },
  });
  await retractAlertSource(write, response.id);

  const { from, to } = getCompletionRange(response.completedAt);
  const remainingRows = await transaction.questionnaireResponse.findMany({
    where: {
      patientId: patient.id,
      questionnaireKey: response.questionnaireKey,
      completedAt: { gte: from, lt: to },
      retractedAt: null,
    },
    orderBy: { completedAt: 'asc' },
  });
  await reopenTask(
    write,
    toResponseCompletion(response),
    remainingRows.map(toQuestionnaireResponse).map(toResponseCompletion),
  );
}
