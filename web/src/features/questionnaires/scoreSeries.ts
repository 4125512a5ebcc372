import type { QuestionnaireResponse } from '@senda/domain';

export type ScoredResponse = QuestionnaireResponse & { score: number };

export interface ScoreSeries {
  id: string;
  latest: ScoredResponse;
  /** Oldest first. */
  responses: ScoredResponse[];
}

function isScored(response: QuestionnaireResponse): response is ScoredResponse {
  return response.score !== null && response.retractedAt === null;
}

/**
 * Groups responses, given newest first, into comparable series. A version with another maximum
 * score starts a series of its own, so that an edit of the questions never looks like a trend.
 */
export function groupScoreSeries(responses: QuestionnaireResponse[]): ScoreSeries[] {
  const seriesById = new Map<string, ScoreSeries>();
  for (const response of responses.filter(isScored)) {
    const id = `${response.questionnaireKey}/${response.maxScore}`;
    const series = seriesById.get(id) ?? { id, latest: response, responses: [] };
    series.responses.unshift(response);
    seriesById.set(id, series);
  }
  return [...seriesById.values()];
}
