import type { QuestionnaireResponse } from '@senda/domain';
import { describe, expect, it } from 'vitest';
import { groupScoreSeries } from './scoreSeries';

function listScores(overrides: Partial<QuestionnaireResponse>[]): number[][] {
  const defaults = { questionnaireKey: 'wellbeing', maxScore: 100, retractedAt: null };
  const responses = overrides.map(fields => ({ ...defaults, ...fields }) as QuestionnaireResponse);
  return groupScoreSeries(responses).map(series => series.responses.map(({ score }) => score));
}

describe('groupScoreSeries', () => {
  it('orders each questionnaire oldest first', () => {
    expect(
      listScores([{ score: 70 }, { score: 2, questionnaireKey: 'adherence' }, { score: 0 }]),
    ).toEqual([[0, 70], [2]]);
  });

  it('separates versions whose scores are not comparable', () => {
    expect(listScores([{ score: 70 }, { score: 18, maxScore: 25 }])).toEqual([[70], [18]]);
  });

  it('leaves out retracted and unscored responses', () => {
    expect(
      listScores([{ score: null }, { score: 40, retractedAt: '2027-01-12T07:00:00.000Z' }]),
    ).toEqual([]);
  });
});
