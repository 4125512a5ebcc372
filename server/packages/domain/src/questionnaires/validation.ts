import { createIssueIf, checkRequiredText, isSameText } from '../sync/contentIssues';
import type { ContentIssue } from '../sync/definitions';
import { getAnswerLimit, type NumericQuestionnaireItem } from './answers';
import type { Questionnaire, QuestionnaireItem, QuestionnaireItemOf } from './schemas';
import { getScoreRange } from './scoring';

/** The phone shows one button a step. */
const MAX_SCALE_STEPS = 11;
/** The starter item that asks about fever, chills, chest pain, bleeding and breathlessness. */
const WARNING_SIGNS_ITEM_ID = 'warning_signs';

function checkUniqueIds(entries: { id: string }[], path: string): ContentIssue[] {
  return createIssueIf(
    new Set(entries.map(({ id }) => id)).size < entries.length,
    'duplicate_id',
    path,
  );
}

function checkOptions(
  { options }: QuestionnaireItemOf<'single_choice'>,
  path: string,
): ContentIssue[] {
  return [
    ...createIssueIf(options.length < 2, 'too_few_options', `${path}.options`),
    ...checkUniqueIds(options, `${path}.options`),
    ...options.flatMap((option, index) =>
      checkRequiredText(option.text, `${path}.options.${index}.text`),
    ),
  ];
}

function checkRange(item: NumericQuestionnaireItem, path: string): ContentIssue[] {
  const { min, max } = getAnswerLimit(item);
  return [
    ...createIssueIf(min >= max, 'empty_range', `${path}.max`),
    ...item.triggers.flatMap(({ value }, index) =>
      createIssueIf(
        value < min || value > max,
        'trigger_out_of_range',
        `${path}.triggers.${index}.value`,
      ),
    ),
  ];
}

function checkAnswerDefinition(item: QuestionnaireItem, path: string): ContentIssue[] {
  switch (item.kind) {
    case 'single_choice':
      return checkOptions(item, path);
    case 'scale':
      return [
        ...checkRange(item, path),
        ...createIssueIf(item.max - item.min >= MAX_SCALE_STEPS, 'scale_too_long', `${path}.max`),
        ...checkRequiredText(item.minLabel, `${path}.minLabel`),
        ...checkRequiredText(item.maxLabel, `${path}.maxLabel`),
      ];
    case 'number':
    case 'pain':
      return checkRange(item, path);
  }
}

function checkBands(questionnaire: Questionnaire): ContentIssue[] {
  const { min, max } = getScoreRange(questionnaire);
  return questionnaire.bands.flatMap((band, index, bands) => {
    const path = `bands.${index}`;
    const previousBand = bands[index - 1];
    return [
      ...checkRequiredText(band.label, `${path}.label`),
      ...checkRequiredText(band.advice, `${path}.advice`),
      ...createIssueIf(band.minScore > max, 'band_unreachable', `${path}.minScore`),
      ...(previousBand
        ? createIssueIf(
            band.minScore <= previousBand.minScore,
            'band_out_of_order',
            `${path}.minScore`,
          )
        : createIssueIf(band.minScore > min, 'lowest_score_uncovered', `${path}.minScore`)),
    ];
  });
}

function checkWarningSigns(
  items: QuestionnaireItem[],
  starterItems: QuestionnaireItem[],
): ContentIssue[] {
  const starterItem = starterItems.find(({ id }) => id === WARNING_SIGNS_ITEM_ID);
  if (starterItem?.kind !== 'single_choice') {
    return [];
  }
  const [item] = items;
  if (item?.id !== starterItem.id || item.kind !== 'single_choice') {
    return [{ code: 'warning_signs_not_first', path: 'items' }];
  }
  const isIntact =
    isSameText(item.text, starterItem.text) &&
    item.options.length === starterItem.options.length &&
    starterItem.options.every(({ text, alertLevel }) =>
      item.options.some(
        option =>
          isSameText(option.text, text) && (alertLevel !== 'red' || option.alertLevel === 'red'),
      ),
    );
  return createIssueIf(!isIntact, 'warning_signs_changed', 'items.0');
}

export function findQuestionnaireIssues(
  questionnaire: Questionnaire,
  starterQuestionnaire: Questionnaire | null = null,
): ContentIssue[] {
  const { items, bands, alertAdvice } = questionnaire;
  return [
    ...checkRequiredText(questionnaire.title, 'title'),
    ...checkRequiredText(questionnaire.description, 'description'),
    ...createIssueIf(!items.some(item => item.isScored), 'no_scored_item', 'items'),
    ...checkUniqueIds(items, 'items'),
    ...checkWarningSigns(items, starterQuestionnaire?.items ?? []),
    ...items.flatMap((item, index) => [
      ...checkRequiredText(item.text, `items.${index}.text`),
      ...checkAnswerDefinition(item, `items.${index}`),
    ]),
    ...createIssueIf(bands.length === 0, 'no_band', 'bands'),
    ...checkBands(questionnaire),
    ...checkRequiredText(alertAdvice.amber, 'alertAdvice.amber'),
    ...checkRequiredText(alertAdvice.red, 'alertAdvice.red'),
  ];
}
