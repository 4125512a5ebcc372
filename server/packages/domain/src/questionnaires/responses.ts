import type { AlertRequest } from '../alerts';
import { createLocalizedText, resolveClientTime, type Language } from '../common';
import type { TaskCompletion } from '../schedule/assignments';
import {
  evaluateAnswer,
  formatScoreOutOf,
  getHighestAlertLevel,
  type EvaluatedAnswer,
} from './answers';
import type {
  Questionnaire,
  QuestionnaireAnswer,
  QuestionnaireItem,
  QuestionnaireResponse,
  SubmitQuestionnairePayload,
} from './schemas';
import { calculateScore, findScoreBand, getScoreRange } from './scoring';

interface EvaluatedItem extends EvaluatedAnswer {
  item: QuestionnaireItem;
  value: QuestionnaireAnswer['value'];
}

function evaluateItems(
  items: QuestionnaireItem[],
  answers: QuestionnaireAnswer[],
): EvaluatedItem[] {
  return items.flatMap(item => {
    const answer = answers.find(({ itemId }) => itemId === item.id);
    const evaluation = answer && evaluateAnswer(item, answer.value);
    return answer && evaluation ? [{ ...evaluation, item, value: answer.value }] : [];
  });
}

/**
 * Scores raw answers. Returns null when one is impossible, repeated or for an unknown item, or when
 * one is missing although no red answer ended the questionnaire.
 */
export function createQuestionnaireResponse(
  { payload, occurredAt }: { payload: SubmitQuestionnairePayload; occurredAt: string },
  questionnaire: Questionnaire,
  now: Date,
): QuestionnaireResponse | null {
  const evaluatedItems = evaluateItems(questionnaire.items, payload.answers);
  const answerOutcomes = evaluatedItems.flatMap(({ outcomes }) => outcomes);
  const isComplete = evaluatedItems.length === questionnaire.items.length;
  const isUrgent = getHighestAlertLevel(answerOutcomes) === 'red';
  if (evaluatedItems.length !== payload.answers.length || !(isComplete || isUrgent)) {
    return null;
  }

  const points = evaluatedItems.filter(({ item }) => item.isScored).map(answer => answer.points);
  const score = isComplete ? calculateScore(questionnaire, points) : null;
  const band = score === null ? null : findScoreBand(questionnaire.bands, score);
  const outcomes = band ? [...answerOutcomes, band] : answerOutcomes;
  const alertLevel = getHighestAlertLevel(outcomes);
  const isRaisedByAnswer = alertLevel !== null && alertLevel !== band?.alertLevel;
  const { time, isTimeUncertain } = resolveClientTime(occurredAt, now);
  return {
    id: payload.id,
    questionnaireKey: payload.questionnaireKey,
    questionnaireVersion: payload.questionnaireVersion,
    title: questionnaire.title,
    answers: evaluatedItems.map(answer => ({
      itemId: answer.item.id,
      value: answer.value,
      question: answer.item.text,
      answer: answer.text,
      alertLevel: getHighestAlertLevel(answer.outcomes),
    })),
    score,
    maxScore: getScoreRange(questionnaire).max,
    bandLabel: band?.label ?? null,
    advice: isRaisedByAnswer ? questionnaire.alertAdvice[alertLevel] : (band?.advice ?? null),
    alertLevel,
    symptomKeys: [...new Set(outcomes.flatMap(({ symptomKey }) => symptomKey ?? []))],
    completedAt: time,
    receivedAt: null,
    isTimeUncertain,
    retractedAt: null,
  };
}

/** Returns `Weekly check-in: 7 of 28`, or the title alone for a response without a score. */
export function formatResponseTitle(response: QuestionnaireResponse, language: Language): string {
  const { title, score, maxScore } = response;
  return score === null
    ? title[language]
    : `${title[language]}: ${formatScoreOutOf(score, maxScore, language)}`;
}

/** One more alerting answer outranks any score, which adds 0 to 100. */
function calculateSeverity(response: QuestionnaireResponse, isHigherScoreBetter: boolean): number {
  const scoreRatio = response.maxScore > 0 ? (response.score ?? 0) / response.maxScore : 0;
  const alertingAnswerCount = response.answers.filter(answer => answer.alertLevel).length;
  const burdenRatio = isHigherScoreBetter ? 1 - scoreRatio : scoreRatio;
  return alertingAnswerCount * 1000 + Math.round(burdenRatio * 100);
}

export function createQuestionnaireAlert(
  response: QuestionnaireResponse,
  questionnaire: Questionnaire,
): AlertRequest | null {
  if (!response.alertLevel) {
    return null;
  }
  const alertingAnswers = response.answers.filter(answer => answer.alertLevel);
  const answerSummary = createLocalizedText(language =>
    alertingAnswers
      .map(({ question, answer }) => `${question[language]} ${answer[language]}`)
      .join(' · '),
  );
  return {
    sourceType: 'questionnaire',
    sourceId: response.id,
    level: response.alertLevel,
    cause: `questionnaire:${response.questionnaireKey}`,
    severity: calculateSeverity(response, questionnaire.isHigherScoreBetter),
    title: createLocalizedText(language => formatResponseTitle(response, language)),
    detail: alertingAnswers.length > 0 ? answerSummary : (response.bandLabel ?? undefined),
  };
}

export function toResponseCompletion({
  questionnaireKey,
  completedAt,
}: QuestionnaireResponse): TaskCompletion {
  return { kind: 'questionnaire', refId: questionnaireKey, completedAt };
}
