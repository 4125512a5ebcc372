import { describe, expect, it } from 'vitest';
import { wellbeing } from '../../../../data/questionnaires/wellbeing';
import { formatScore } from './answers';
import { questionnaireSchema, type ScoringRule } from './schemas';
import { calculateScore, getScoreRange } from './scoring';

describe('calculateScore', () => {
  it.each<[ScoringRule, number]>([
    ['sum', 14],
    ['mean', 2.8],
    ['maximum', 4],
    ['percentage', 45],
  ])('applies the rule %s to five items of 1 to 5', (scoringRule, expectedScore) => {
    expect(calculateScore({ ...wellbeing, scoringRule }, [1, 2, 3, 4, 4])).toBe(expectedScore);
  });
});

describe('getScoreRange', () => {
  it('spans 0 to 100 for a percentage of items that start at 1', () => {
    expect(getScoreRange(wellbeing)).toEqual({ min: 0, max: 100 });
  });
});

describe('formatScore', () => {
  it.each([
    [0, '0'],
    [100, '100'],
    [2.5, '2,5'],
  ])('writes %d as %s in Spanish', (score, expectedText) => {
    expect(formatScore(score, 'es')).toBe(expectedText);
  });
});

describe('questionnaireSchema', () => {
  it('refuses an expression as the scoring rule', () => {
    expect(questionnaireSchema.safeParse({ ...wellbeing, scoringRule: 'q1 + q2' }).success).toBe(
      false,
    );
  });
});
