import {
  createQuestionnaireAlert,
  createQuestionnaireResponse,
  toResponseCompletion,
  type OperationOf,
  type QuestionnaireResponse,
} from '@senda/domain';
import { Prisma } from '../../generated/prisma/client';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import { planWithAlert } from '../alerts/alertPlan';
import { getContentVersion } from '../content/publishedContent';
import { planTaskCompletions } from '../schedule/taskCompletion';
import {
  executePlan,
  toPatientReader,
  type PatientReader,
  type PatientStatement,
  type WritePlan,
} from '../sync/patientStatements';
import type { PatientWrite } from '../sync/patientWrite';

function createResponseInsert(response: QuestionnaireResponse, receivedAt: Date): PatientStatement {
  return Prisma.sql`
    INSERT INTO questionnaire_responses (
      patient_id, version, received_at, id, questionnaire_key, questionnaire_version, title, answers,
      score, max_score, band_label, advice, alert_level, symptom_keys, completed_at, is_time_uncertain)
    SELECT patient.id, patient.version, ${receivedAt.toISOString()}::timestamptz, response.*
    FROM patient, jsonb_to_record(${JSON.stringify(response)}::jsonb) AS response(
      id uuid, "questionnaireKey" text, "questionnaireVersion" integer, title jsonb, answers jsonb,
      score float8, "maxScore" float8, "bandLabel" jsonb, advice jsonb, "alertLevel" text,
      "symptomKeys" text[], "completedAt" timestamptz, "isTimeUncertain" boolean)`;
}

/** Scores the raw answers by the version that the patient answered. */
export async function planSubmission(
  reader: PatientReader,
  operation: OperationOf<'questionnaire.submit'>,
): Promise<WritePlan> {
  const { database, patient, now } = reader;
  const { questionnaireKey, questionnaireVersion } = operation.payload;
  const content = await getContentVersion(
    database,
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
  const statements = [
    createResponseInsert(response, now),
    ...(await planTaskCompletions(reader, [toResponseCompletion(response)])),
  ];
  return planWithAlert(reader, statements, createQuestionnaireAlert(response, content.body));
}

export async function storeSubmission(
  write: PatientWrite,
  operation: OperationOf<'questionnaire.submit'>,
): Promise<void> {
  await executePlan(write, await planSubmission(toPatientReader(write), operation));
}
