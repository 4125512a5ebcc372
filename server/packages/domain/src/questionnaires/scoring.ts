import { getAnswerLimit } from './answers';
import type { Questionnaire, QuestionnaireItem, ScoreBand } from './schemas';

export interface ScoreRange {
  min: number;
  max: number;
}

type ScoringDefinition = Pick<Questionnaire, 'items' | 'scoringRule'>;

const SECONDS_PER_ITEM = 15;

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function getPointRange(item: QuestionnaireItem): ScoreRange {
  if (item.kind !== 'single_choice') {
    return getAnswerLimit(item);
  }
  const points = item.options.map(option => option.points);
  return points.length > 0
    ? { min: Math.min(...points), max: Math.max(...points) }
    : { min: 0, max: 0 };
}

function listPoints(items: QuestionnaireItem[], bound: keyof ScoreRange): number[] {
  return items.filter(item => item.isScored).map(item => getPointRange(item)[bound]);
}

function applyScoringRule({ items, scoringRule }: ScoringDefinition, points: number[]): number {
  switch (scoringRule) {
    case 'sum':
      return sumValues(points);
    case 'mean':
      return points.length > 0 ? sumValues(points) / points.length : 0;
    case 'maximum':
      return Math.max(0, ...points);
    case 'percentage': {
      const minTotal = sumValues(listPoints(items, 'min'));
      const span = sumValues(listPoints(items, 'max')) - minTotal;
      return span > 0 ? Math.round(((sumValues(points) - minTotal) * 100) / span) : 0;
    }
  }
}

/** Scores the `points` of every scored item, to one decimal. */
export function calculateScore(questionnaire: ScoringDefinition, points: number[]): number {
  return Math.round(applyScoringRule(questionnaire, points) * 10) / 10;
}

export function getScoreRange(questionnaire: ScoringDefinition): ScoreRange {
  return {
    min: calculateScore(questionnaire, listPoints(questionnaire.items, 'min')),
    max: calculateScore(questionnaire, listPoints(questionnaire.items, 'max')),
  };
}

/** `bands` must be in ascending order, as publishing requires. */
export function findScoreBand(bands: ScoreBand[], score: number): ScoreBand | null {
  return bands.filter(band => score >= band.minScore).pop() ?? null;
}

export function estimateQuestionnaireMinutes({ items }: Pick<Questionnaire, 'items'>): number {
  return Math.max(1, Math.round((items.length * SECONDS_PER_ITEM) / 60));
}
