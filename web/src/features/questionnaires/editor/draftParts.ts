import {
  createEmptyText,
  type AnswerTrigger,
  type Questionnaire,
  type QuestionnaireItem,
  type QuestionnaireItemKind,
  type QuestionnaireOption,
  type ScoreBand,
} from '@senda/domain';

const NO_OUTCOME = { alertLevel: null, symptomKey: null };

function findUnusedId(prefix: string, entries: { id: string }[]): string {
  let number = entries.length + 1;
  while (entries.some(({ id }) => id === `${prefix}_${number}`)) {
    number += 1;
  }
  return `${prefix}_${number}`;
}

export function createOption(options: QuestionnaireOption[]): QuestionnaireOption {
  return {
    ...NO_OUTCOME,
    id: findUnusedId('option', options),
    text: createEmptyText(),
    points: options.length,
  };
}

export function createItem(
  kind: QuestionnaireItemKind,
  items: QuestionnaireItem[],
): QuestionnaireItem {
  const base = { id: findUnusedId('question', items), text: createEmptyText(), isScored: true };
  switch (kind) {
    case 'single_choice': {
      const firstOption = createOption([]);
      return { ...base, kind, options: [firstOption, createOption([firstOption])] };
    }
    case 'scale':
      return {
        ...base,
        kind,
        min: 0,
        max: 4,
        minLabel: createEmptyText(),
        maxLabel: createEmptyText(),
        triggers: [],
      };
    case 'number':
      return {
        ...base,
        kind,
        isScored: false,
        min: 0,
        max: 100,
        isInteger: true,
        unit: createEmptyText(),
        triggers: [],
      };
    case 'pain':
      return { ...base, kind, triggers: [] };
  }
}

export function createTrigger(value: number): AnswerTrigger {
  return { ...NO_OUTCOME, comparison: 'at_least', value, alertLevel: 'amber' };
}

export function createBand(bands: ScoreBand[]): ScoreBand {
  const minScore = Number(bands.at(-1)?.minScore ?? -1) + 1;
  return { ...NO_OUTCOME, minScore, label: createEmptyText(), advice: createEmptyText() };
}

export function createQuestionnaire(englishTitle: string): Questionnaire {
  return {
    title: { en: englishTitle, es: '' },
    description: createEmptyText(),
    isValidated: false,
    scoringRule: 'sum',
    isHigherScoreBetter: false,
    items: [],
    bands: [createBand([])],
    alertAdvice: { amber: createEmptyText(), red: createEmptyText() },
  };
}
