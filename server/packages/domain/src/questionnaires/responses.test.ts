import { describe, expect, it } from 'vitest';
import { weeklyCheckIn } from '../../../../data/questionnaires/weeklyCheckIn';
import { createQuestionnaireAlert, createQuestionnaireResponse } from './responses';
import type { QuestionnaireResponse } from './schemas';
import { buildCheckInPayload, SYMPTOM_FREE_ANSWERS, type AnswersByItemId } from './test/factories';

const NOW = new Date('2027-01-12T09:00:00.000Z');

function submitAnswers(answers: AnswersByItemId): QuestionnaireResponse | null {
  const operation = { payload: buildCheckInPayload(answers), occurredAt: NOW.toISOString() };
  return createQuestionnaireResponse(operation, weeklyCheckIn, NOW);
}

function submitCheckIn(overrides: AnswersByItemId): QuestionnaireResponse | null {
  return submitAnswers({ ...SYMPTOM_FREE_ANSWERS, ...overrides });
}

describe('createQuestionnaireResponse', () => {
  it('sums the points of the scored items only', () => {
    expect(submitCheckIn({ nausea: 'mild', tiredness: 2, pain: 3, extra_stools: 1 })).toMatchObject(
      {
        score: 6,
        maxScore: 23,
      },
    );
  });

  it.each([
    [5, 'Few symptoms'],
    [6, 'Some symptoms'],
  ])('puts a score of %d in the band "%s"', (pain, expectedLabel) => {
    expect(submitCheckIn({ pain })?.bandLabel?.en).toBe(expectedLabel);
  });

  it('takes the alert level of the score band', () => {
    const response = submitCheckIn({
      nausea: 'moderate',
      mouth: 'moderate',
      tiredness: 2,
      pain: 6,
    });

    expect(response?.alertLevel).toBe('amber');
  });

  it('replaces reassuring band advice when one answer raises an alert', () => {
    expect(submitCheckIn({ extra_stools: 4 })).toMatchObject({
      alertLevel: 'amber',
      advice: weeklyCheckIn.alertAdvice.amber,
    });
  });

  it('offers each matching symptom once', () => {
    expect(submitCheckIn({ nausea: 'moderate', extra_stools: 5 })?.symptomKeys).toEqual([
      'nausea',
      'diarrhoea',
    ]);
  });

  it.each([
    [6, null],
    [7, 'amber'],
  ])(
    'gives a pain of %d the level %s although the item has no such trigger',
    (pain, expectedLevel) => {
      expect(submitCheckIn({ pain })?.alertLevel).toBe(expectedLevel);
    },
  );

  it('accepts a response that a red answer ended, without a score', () => {
    expect(submitAnswers({ warning_signs: 'yes' })).toMatchObject({
      score: null,
      alertLevel: 'red',
      advice: weeklyCheckIn.alertAdvice.red,
    });
  });

  it('refuses an incomplete response without a red answer', () => {
    expect(submitAnswers({ warning_signs: 'no' })).toBeNull();
  });

  it.each<AnswersByItemId>([
    { pain: 11 },
    { pain: 2.5 },
    { pain: 'none' },
    { nausea: 'unknown' },
    { nausea: 1 },
    { unknown_item: 1 },
  ])('refuses the impossible answer %o', overrides => {
    expect(submitCheckIn(overrides)).toBeNull();
  });
});

describe('createQuestionnaireAlert', () => {
  it('quotes the answer that raised the alert', () => {
    const response = submitCheckIn({ mouth: 'severe' });

    expect(response && createQuestionnaireAlert(response, weeklyCheckIn)).toMatchObject({
      title: { en: 'Weekly check-in: 3 of 23' },
      detail: { en: 'Has your mouth been sore? It hurts too much to eat' },
    });
  });
});
