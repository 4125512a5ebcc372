import { findMissingLanguages, type LocalizedText } from '../common';
import type { ContentIssue } from '../sync/definitions';
import { getAnswerLimit, type NumericQuestionnaireItem } from './answers';
import type { Questionnaire, QuestionnaireItem, QuestionnaireItemOf } from './schemas';
import { getScoreRange } from './scoring';

/** The phone shows one button a step. */
const MAX_SCALE_STEPS = 11;

function reportIf(isBroken: boolean, code: string, path: string): ContentIssue[] {
  return isBroken ? [{ code, path }] : [];
}

function checkText(text: LocalizedText, path: string): ContentIssue[] {
  return reportIf(findMissingLanguages(text).length > 0, 'missing_translation', path);
}

function checkUniqueIds(entries: { id: string }[], path: string): ContentIssue[] {
  return reportIf(new Set(entries.map(({ id }) => id)).size < entries.length, 'duplicate_id', path);
}

function checkOptions(
  { options }: QuestionnaireItemOf<'single_choice'>,
  path: string,
): ContentIssue[] {
  return [
    ...reportIf(options.length < 2, 'too_few_options', `${path}.options`),
    ...checkUniqueIds(options, `${path}.options`),
    ...options.flatMap((option, index) => checkText(option.text, `${path}.options.${index}.text`)),
  ];
}

function checkRange(item: NumericQuestionnaireItem, path: string): ContentIssue[] {
  const { min, max } = getAnswerLimit(item);
  return [
    ...reportIf(min >= max, 'empty_range', `${path}.max`),
    ...item.triggers.flatMap(({ value }, index) =>
      reportIf(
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
        ...reportIf(item.max - item.min >= MAX_SCALE_STEPS, 'scale_too_long', `${path}.max`),
        ...checkText(item.minLabel, `${path}.minLabel`),
        ...checkText(item.maxLabel, `${path}.maxLabel`),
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
      ...checkText(band.label, `${path}.label`),
      ...checkText(band.advice, `${path}.advice`),
      ...reportIf(band.minScore > max, 'band_unreachable', `${path}.minScore`),
      ...(previousBand
        ? reportIf(band.minScore <= previousBand.minScore, 'band_out_of_order', `${path}.minScore`)
        : reportIf(band.minScore > min, 'lowest_score_uncovered', `${path}.minScore`)),
    ];
  });
}

export function findQuestionnaireIssues(questionnaire: Questionnaire): ContentIssue[] {
  const { items, bands, alertAdvice } = questionnaire;
  return [
    ...checkText(questionnaire.title, 'title'),
    ...checkText(questionnaire.description, 'description'),
    ...reportIf(!items.some(item => item.isScored), 'no_scored_item', 'items'),
    ...checkUniqueIds(items, 'items'),
    ...items.flatMap((item, index) => [
      ...checkText(item.text, `items.${index}.text`),
      ...checkAnswerDefinition(item, `items.${index}`),
    ]),
    ...reportIf(bands.length === 0, 'no_band', 'bands'),
    ...checkBands(questionnaire),
    ...checkText(alertAdvice.amber, 'alertAdvice.amber'),
    ...checkText(alertAdvice.red, 'alertAdvice.red'),
  ];
}
