import { findQuestionnaireIssues, type QuestionnaireOutcome } from '@senda/domain';
import { describe, expect, it } from 'vitest';
import { starterQuestionnaires } from '.';
import { STARTER_SYMPTOM_PROTOCOLS } from '../symptomProtocols';
import { weeklyCheckIn } from './weeklyCheckIn';

describe.each(Object.entries(starterQuestionnaires))(
  'the starter questionnaire %s',
  (_key, { items, bands, isValidated }) => {
    it('offers only symptoms that have a starter protocol', () => {
      const outcomes = items.flatMap((item): QuestionnaireOutcome[] =>
        item.kind === 'single_choice' ? item.options : item.triggers,
      );
      const symptomKeys = [...outcomes, ...bands].flatMap(({ symptomKey }) => symptomKey ?? []);

      expect(STARTER_SYMPTOM_PROTOCOLS.map(({ key }) => key)).toEqual(
        expect.arrayContaining(symptomKeys),
      );
    });

    it('is marked as not validated', () => {
      expect(isValidated).toBe(false);
    });
  },
);

describe('the warning signs of the weekly check-in', () => {
  it('pass the validator unchanged', () => {
    expect(findQuestionnaireIssues(weeklyCheckIn, weeklyCheckIn)).toEqual([]);
  });

  it('cannot be removed', () => {
    const questionnaire = { ...weeklyCheckIn, items: weeklyCheckIn.items.slice(1) };

    expect(findQuestionnaireIssues(questionnaire, weeklyCheckIn)).toEqual([
      { code: 'warning_signs_not_first', path: 'items' },
    ]);
  });

  it('cannot raise less than a red alert', () => {
    const questionnaire = structuredClone(weeklyCheckIn);
    questionnaire.items[0].options[1].alertLevel = 'amber';

    expect(findQuestionnaireIssues(questionnaire, weeklyCheckIn)).toEqual([
      { code: 'warning_signs_changed', path: 'items.0' },
    ]);
  });
});
