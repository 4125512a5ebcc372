import {
  createQuestionnaireAlert,
  createQuestionnaireResponse,
  getCompletionRange,
  toResponseCompletion,
  type OperationOf,
} from '@senda/domain';
import { Prisma } from '../../generated/prisma/client';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import { raiseAlert, retractAlertSource } from '../alerts/raiseAlert';
import { getContentVersion } from '../content/publishedContent';
import { completeTasks, reopenTask } from '../schedule/taskCompletion';
import type { PatientWrite } from '../sync/patientWrite';
import { loadQuestionnaireResponses, toQuestionnaireResponse } from './records';

/** Scores the raw answers by the version that the patient answered. */
export async function submitQuestionnaire(
  write: PatientWrite,
  operation: OperationOf<'questionnaire.submit'>,
): Promise<void> {
  const { transaction, patient, version, now } = write;
  const { questionnaireKey, questionnaireVersion } = operation.payload;
  const content = await getContentVersion(
    transaction,
    patient,
    'questionnaire',
    questionnaireKey,
    questionnaireVersion,
  );
  if (!content) {
    throw createNotFoundError('payload.questionnaireVersion');
  }
  const response = createQuestionnaireResponse(operation, content.body, now);
  if (!response) {
    const message = `payload.answers do not fit version ${questionnaireVersion} of the questionnaire`;
    throw new ApiError(422, 'questionnaire_answers_invalid', message, 'payload.answers');
  }

  await transaction.questionnaireResponse.create({
    data: {
      ...response,
      patientId: patient.id,
      version,
      receivedAt: now,
      bandLabel: response.bandLabel ?? Prisma.DbNull,
      advice: response.advice ?? Prisma.DbNull,
    },
  });
  const alert = createQuestionnaireAlert(response, content.body);
  if (alert) {
    await raiseAlert(write, alert);
  }
  await completeTasks(write, [toResponseCompletion(response)]);
}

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
