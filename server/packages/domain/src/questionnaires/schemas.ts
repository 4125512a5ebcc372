import { z } from 'zod';
import { alertLevelSchema } from '../alerts';
import {
  contentKeySchema,
  instantSchema,
  localizedTextSchema,
  uuidSchema,
  versionNumberSchema,
} from '../common';

export const MAX_QUESTIONNAIRE_ITEMS = 50;
export const MAX_QUESTIONNAIRE_OPTIONS = 10;
export const MAX_ANSWER_TRIGGERS = 4;
export const MAX_SCORE_BANDS = 8;
const MAX_ANSWER_VALUE = 100_000;

const answerNumberSchema = z.number().min(0).max(MAX_ANSWER_VALUE);

/** What an answer or a score band leads to. */
const outcomeSchema = z.object({
  alertLevel: alertLevelSchema.nullable(),
  /** Content key of the symptom protocol to offer afterwards. */
  symptomKey: contentKeySchema.nullable(),
});
export type QuestionnaireOutcome = z.infer<typeof outcomeSchema>;

const answerTriggerSchema = outcomeSchema
  .extend({ comparison: z.enum(['at_least', 'at_most']), value: answerNumberSchema })
  .meta({ id: 'AnswerTrigger' });
export type AnswerTrigger = z.infer<typeof answerTriggerSchema>;

const questionnaireOptionSchema = outcomeSchema
  .extend({ id: contentKeySchema, text: localizedTextSchema, points: answerNumberSchema })
  .meta({ id: 'QuestionnaireOption' });
export type QuestionnaireOption = z.infer<typeof questionnaireOptionSchema>;

const itemBaseSchema = z.object({
  id: contentKeySchema,
  text: localizedTextSchema,
  isScored: z.boolean(),
});

const triggersSchema = z.array(answerTriggerSchema).max(MAX_ANSWER_TRIGGERS);

const questionnaireItemSchema = z
  .discriminatedUnion('kind', [
    itemBaseSchema.extend({
      kind: z.literal('single_choice'),
      options: z.array(questionnaireOptionSchema).max(MAX_QUESTIONNAIRE_OPTIONS),
    }),
    itemBaseSchema.extend({
      kind: z.literal('scale'),
      min: answerNumberSchema.int(),
      max: answerNumberSchema.int(),
      minLabel: localizedTextSchema,
      maxLabel: localizedTextSchema,
      triggers: triggersSchema,
    }),
    itemBaseSchema.extend({
      kind: z.literal('number'),
      min: answerNumberSchema,
      max: answerNumberSchema,
      isInteger: z.boolean(),
      /** May be empty. */
      unit: localizedTextSchema,
      triggers: triggersSchema,
    }),
    itemBaseSchema.extend({ kind: z.literal('pain'), triggers: triggersSchema }),
  ])
  .meta({ id: 'QuestionnaireItem' });
export type QuestionnaireItem = z.infer<typeof questionnaireItemSchema>;
export type QuestionnaireItemKind = QuestionnaireItem['kind'];
export type QuestionnaireItemOf<Kind extends QuestionnaireItemKind> = Extract<
  QuestionnaireItem,
  { kind: Kind }
>;

/** A band runs from its `minScore` up to the next band's. */
const scoreBandSchema = outcomeSchema
  .extend({ minScore: z.number().min(0), label: localizedTextSchema, advice: localizedTextSchema })
  .meta({ id: 'ScoreBand' });
export type ScoreBand = z.infer<typeof scoreBandSchema>;

export const scoringRuleSchema = z
  .enum(['sum', 'mean', 'maximum', 'percentage'])
  .meta({ id: 'ScoringRule' });
export type ScoringRule = z.infer<typeof scoringRuleSchema>;

export const questionnaireSchema = z
  .object({
    title: localizedTextSchema,
    description: localizedTextSchema,
    /** Whether the centre states that this is a clinically validated instrument. */
    isValidated: z.boolean(),
    scoringRule: scoringRuleSchema,
    isHigherScoreBetter: z.boolean(),
    items: z.array(questionnaireItemSchema).max(MAX_QUESTIONNAIRE_ITEMS),
    bands: z.array(scoreBandSchema).max(MAX_SCORE_BANDS),
    /** Replaces the band's advice when one answer raises a higher alert than the score does. */
    alertAdvice: z.object({ amber: localizedTextSchema, red: localizedTextSchema }),
  })
  .meta({ id: 'Questionnaire' });
export type Questionnaire = z.infer<typeof questionnaireSchema>;

const questionnaireAnswerSchema = z
  .object({
    itemId: contentKeySchema,
    /** The option's id for a single choice, otherwise a number. */
    value: z.union([z.number(), contentKeySchema]),
  })
  .meta({ id: 'QuestionnaireAnswer' });
export type QuestionnaireAnswer = z.infer<typeof questionnaireAnswerSchema>;

const answeredItemSchema = questionnaireAnswerSchema
  .extend({
    question: localizedTextSchema,
    answer: localizedTextSchema,
    alertLevel: alertLevelSchema.nullable(),
  })
  .meta({ id: 'AnsweredItem' });
export type AnsweredItem = z.infer<typeof answeredItemSchema>;

/** Holds the texts that the patient saw, so that it can be shown without its questionnaire. */
export const questionnaireResponseSchema = z
  .object({
    id: uuidSchema,
    questionnaireKey: contentKeySchema,
    questionnaireVersion: versionNumberSchema,
    title: localizedTextSchema,
    answers: z.array(answeredItemSchema),
    /** Null when a red answer ended the questionnaire early. */
    score: z.number().nullable(),
    maxScore: z.number(),
    bandLabel: localizedTextSchema.nullable(),
    advice: localizedTextSchema.nullable(),
    alertLevel: alertLevelSchema.nullable(),
    symptomKeys: z.array(contentKeySchema),
    completedAt: instantSchema,
    /** Null until the server has stored the response. */
    receivedAt: instantSchema.nullable(),
    isTimeUncertain: z.boolean(),
    retractedAt: instantSchema.nullable(),
  })
  .meta({ id: 'QuestionnaireResponse' });
export type QuestionnaireResponse = z.infer<typeof questionnaireResponseSchema>;

/** The operation's `occurredAt` is the completion time. */
export const submitQuestionnairePayloadSchema = z
  .object({
    id: uuidSchema,
    questionnaireKey: contentKeySchema,
    questionnaireVersion: versionNumberSchema,
    answers: z.array(questionnaireAnswerSchema).max(MAX_QUESTIONNAIRE_ITEMS),
  })
  .meta({ id: 'SubmitQuestionnairePayload' });
export type SubmitQuestionnairePayload = z.infer<typeof submitQuestionnairePayloadSchema>;

export const retractQuestionnairePayloadSchema = z
  .object({ responseId: uuidSchema })
  .meta({ id: 'RetractQuestionnairePayload' });
