import { describe, expect, it } from 'vitest';
import { starterQuestionnaires } from '../../../../data/questionnaires';
import {
  questionnaireSchema,
  type Questionnaire,
  type QuestionnaireItemOf,
  type ScoreBand,
} from './schemas';
import { findQuestionnaireIssues } from './validation';

const TEXT = { en: 'Text', es: 'Texto' };
const BAND: ScoreBand = {
  minScore: 0,
  label: TEXT,
  advice: TEXT,
  alertLevel: null,
  symptomKey: null,
};
const SCALE_ITEM: QuestionnaireItemOf<'scale'> = {
  id: 'sleep',
  kind: 'scale',
  text: TEXT,
  isScored: true,
  min: 0,
  max: 4,
  minLabel: TEXT,
  maxLabel: TEXT,
  triggers: [],
};
const QUESTIONNAIRE: Questionnaire = {
  ...starterQuestionnaires.adherence,
  items: [SCALE_ITEM],
  bands: [BAND],
};

describe('findQuestionnaireIssues', () => {
  it.each(Object.entries(starterQuestionnaires))(
    'accepts the starter %s',
    (_key, questionnaire) => {
      expect(findQuestionnaireIssues(questionnaireSchema.parse(questionnaire))).toEqual([]);
    },
  );

  it.each<[string, string, Partial<Questionnaire>]>([
    ['missing_translation', 'title', { title: { en: 'Title', es: '' } }],
    ['no_scored_item', 'items', { items: [{ ...SCALE_ITEM, isScored: false }] }],
    ['duplicate_id', 'items', { items: [SCALE_ITEM, SCALE_ITEM] }],
    ['empty_range', 'items.0.max', { items: [{ ...SCALE_ITEM, max: 0 }] }],
    ['scale_too_long', 'items.0.max', { items: [{ ...SCALE_ITEM, max: 11 }] }],
    [
      'too_few_options',
      'items.0.options',
      { items: [{ ...SCALE_ITEM, kind: 'single_choice', options: [] }] },
    ],
    [
      'trigger_out_of_range',
      'items.0.triggers.0.value',
      {
        items: [
          {
            ...SCALE_ITEM,
            triggers: [{ comparison: 'at_least', value: 5, alertLevel: 'red', symptomKey: null }],
          },
        ],
      },
    ],
    ['no_band', 'bands', { bands: [] }],
    ['lowest_score_uncovered', 'bands.0.minScore', { bands: [{ ...BAND, minScore: 1 }] }],
    ['band_out_of_order', 'bands.1.minScore', { bands: [BAND, BAND] }],
    ['band_unreachable', 'bands.1.minScore', { bands: [BAND, { ...BAND, minScore: 5 }] }],
  ])('reports %s at %s', (code, path, overrides) => {
    expect(findQuestionnaireIssues({ ...QUESTIONNAIRE, ...overrides })).toEqual([{ code, path }]);
  });
});
