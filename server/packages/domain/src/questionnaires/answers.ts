import type { AlertLevel } from '../alerts';
import { createLocalizedText, formatDecimal, type Language, type LocalizedText } from '../common';
import { DEFAULT_THRESHOLDS, MEASUREMENT_LIMITS, type MeasurementLimit } from '../measurements';
import type {
  AnswerTrigger,
  QuestionnaireAnswer,
  QuestionnaireItem,
  QuestionnaireItemOf,
  QuestionnaireOutcome,
} from './schemas';

export type NumericQuestionnaireItem = QuestionnaireItemOf<'scale' | 'number' | 'pain'>;

export interface EvaluatedAnswer {
  points: number;
  text: LocalizedText;
  outcomes: QuestionnaireOutcome[];
}

const SCALE_SEPARATOR: LocalizedText = { en: 'of', es: 'de' };

/** Applies to every pain item, so that no questionnaire is laxer than a pain measurement. */
const SEVERE_PAIN_TRIGGER: AnswerTrigger = {
  comparison: 'at_least',
  value: DEFAULT_THRESHOLDS.severePainFrom,
  alertLevel: 'amber',
  symptomKey: null,
};

export function getAnswerLimit(item: NumericQuestionnaireItem): MeasurementLimit {
  if (item.kind === 'pain') {
    return MEASUREMENT_LIMITS.pain;
  }
  return { min: item.min, max: item.max, isInteger: item.kind === 'scale' || item.isInteger };
}

/** Writes two decimals at most and no trailing zero. */
export function formatScore(score: number, language: Language): string {
  return formatDecimal(score, language, 2).replace(/[.,]00$|0$/, '');
}

/** Returns `7 of 28`. */
export function formatScoreOutOf(score: number, maxScore: number, language: Language): string {
  const separator = SCALE_SEPARATOR[language];
  return `${formatScore(score, language)} ${separator} ${formatScore(maxScore, language)}`;
}

export function getHighestAlertLevel(
  outcomes: { alertLevel: AlertLevel | null }[],
): AlertLevel | null {
  const levels = outcomes.map(outcome => outcome.alertLevel);
  if (levels.includes('red')) {
    return 'red';
  }
  return levels.includes('amber') ? 'amber' : null;
}

function evaluateNumber(item: NumericQuestionnaireItem, value: number): EvaluatedAnswer | null {
  const { min, max, isInteger } = getAnswerLimit(item);
  if (value < min || value > max || (isInteger && !Number.isInteger(value))) {
    return null;
  }
  const triggers = item.kind === 'pain' ? [...item.triggers, SEVERE_PAIN_TRIGGER] : item.triggers;
  return {
    points: value,
    text: createLocalizedText(language =>
      item.kind === 'number'
        ? `${formatScore(value, language)} ${item.unit[language]}`.trimEnd()
        : formatScoreOutOf(value, max, language),
    ),
    outcomes: triggers.filter(trigger =>
      trigger.comparison === 'at_least' ? value >= trigger.value : value <= trigger.value,
    ),
  };
}

/** Returns null when `value` is not a possible answer to `item`. */
export function evaluateAnswer(
  item: QuestionnaireItem,
  value: QuestionnaireAnswer['value'],
): EvaluatedAnswer | null {
  if (item.kind !== 'single_choice') {
    return typeof value === 'number' ? evaluateNumber(item, value) : null;
  }
  const option = item.options.find(({ id }) => id === value);
  return option ? { points: option.points, text: option.text, outcomes: [option] } : null;
}

/** A red answer ends the questionnaire: the patient must telephone, not answer more questions. */
export function isUrgentAnswer(
  item: QuestionnaireItem,
  value: QuestionnaireAnswer['value'],
): boolean {
  return getHighestAlertLevel(evaluateAnswer(item, value)?.outcomes ?? []) === 'red';
}
