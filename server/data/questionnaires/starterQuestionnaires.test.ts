import type { QuestionnaireOutcome } from '@senda/domain';
import { describe, expect, it } from 'vitest';
import { starterQuestionnaires } from '.';
import { STARTER_SYMPTOM_PROTOCOLS } from '../symptomProtocols';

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
