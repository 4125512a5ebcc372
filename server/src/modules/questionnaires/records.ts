import type { AlertLevel, AnsweredItem, LocalizedText, QuestionnaireResponse } from '@senda/domain';
import type { Database } from '../../database/client';
import { toNullableInstant } from '../../database/conversions';
import type { QuestionnaireResponse as QuestionnaireResponseRow } from '../../generated/prisma/client';

export function toQuestionnaireResponse(row: QuestionnaireResponseRow): QuestionnaireResponse {
  return {
    id: row.id,
    questionnaireKey: row.questionnaireKey,
    questionnaireVersion: row.questionnaireVersion,
    title: row.title as LocalizedText,
    answers: row.answers as AnsweredItem[],
    score: row.score,
    maxScore: row.maxScore,
    bandLabel: row.bandLabel as LocalizedText | null,
    advice: row.advice as LocalizedText | null,
    alertLevel: row.alertLevel as AlertLevel | null,
    symptomKeys: row.symptomKeys,
    completedAt: row.completedAt.toISOString(),
    receivedAt: row.receivedAt.toISOString(),
    isTimeUncertain: row.isTimeUncertain,
    retractedAt: toNullableInstant(row.retractedAt),
  };
}

export async function loadQuestionnaireResponses(
  database: Database,
  ids: string[],
  patientId: string,
): Promise<QuestionnaireResponse[]> {
  const rows = await database.questionnaireResponse.findMany({
    where: { patientId, id: { in: ids } },
  });
  return rows.map(toQuestionnaireResponse);
}
