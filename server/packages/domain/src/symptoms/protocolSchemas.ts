import { z } from 'zod';
import { contentKeySchema, createTextSchema, localizedTextSchema } from '../common';

export const MAX_PROTOCOL_QUESTIONS = 20;
export const MAX_PROTOCOL_OPTIONS = 8;
export const MAX_OPTION_DRUG_RULES = 10;
const MAX_RULE_DRUGS = 100;

/** Ordered from mildest to most urgent. */
export const symptomActionSchema = z
  .enum(['selfcare', 'contact24h', 'urgent'])
  .meta({ id: 'SymptomAction' });
export type SymptomAction = z.infer<typeof symptomActionSchema>;

export const SYMPTOM_GRADES = [1, 2, 3, 4] as const;
export const symptomGradeSchema = z.int().min(1).max(4);

export const redFlagSchema = z
  .enum([
    'fever',
    'fever_with_chills',
    'bleeding',
    'chest_pain',
    'breathlessness_at_rest',
    'confusion',
    'blistering_rash',
    'other',
  ])
  .meta({ id: 'RedFlag' });
export type RedFlag = z.infer<typeof redFlagSchema>;

export const symptomIconSchema = z
  .enum([
    'thermometer',
    'toilet',
    'frown',
    'waves',
    'mouth',
    'spots',
    'hand',
    'bolt',
    'wind',
    'battery',
    'hourglass',
    'sparkles',
    'footprints',
    'droplet',
    'heart',
    'clipboard',
  ])
  .meta({ id: 'SymptomIcon' });
export type SymptomIconName = z.infer<typeof symptomIconSchema>;

/** Raises an answer's action for a patient who takes a matching drug. */
const symptomDrugRuleSchema = z
  .object({
    drugIds: z.array(contentKeySchema).max(MAX_RULE_DRUGS),
    /** Also covers the drugs that a centre adds later. */
    matchesEveryAnticancerDrug: z.boolean(),
    action: symptomActionSchema,
    isStopRule: z.boolean(),
  })
  .meta({ id: 'SymptomDrugRule' });
export type SymptomDrugRule = z.infer<typeof symptomDrugRuleSchema>;

const symptomOptionSchema = z
  .object({
    id: contentKeySchema,
    label: localizedTextSchema,
    /** Optional: empty in every language, or in none. */
    hint: localizedTextSchema,
    /** The lowest grade that this answer establishes. */
    grade: symptomGradeSchema,
    action: symptomActionSchema,
    /** A red flag ends the questions with an urgent result. */
    redFlag: redFlagSchema.nullable(),
    /** Sends the patient to emergency services before the centre's line. Only for a red flag. */
    isEmergency: z.boolean(),
    drugRules: z.array(symptomDrugRuleSchema).max(MAX_OPTION_DRUG_RULES),
    /** Null ends the questions. */
    nextQuestionId: contentKeySchema.nullable(),
  })
  .meta({ id: 'SymptomOption' });
export type SymptomOption = z.infer<typeof symptomOptionSchema>;

const symptomQuestionSchema = z
  .object({
    id: contentKeySchema,
    text: localizedTextSchema,
    /** Optional: empty in every language, or in none. */
    hint: localizedTextSchema,
    options: z.array(symptomOptionSchema).max(MAX_PROTOCOL_OPTIONS),
  })
  .meta({ id: 'SymptomQuestion' });
export type SymptomQuestion = z.infer<typeof symptomQuestionSchema>;

/** The content key of a protocol is its symptom category. */
export const symptomProtocolSchema = z
  .object({
    title: localizedTextSchema,
    icon: symptomIconSchema,
    /** Ascending position in the patient's list of symptoms. */
    sortOrder: z.int().min(0).max(999),
    /** The scale, with its version, that the grades follow. */
    gradingSource: createTextSchema(200, 0),
    /** Makes the patient describe a non-urgent symptom in their own words. */
    isNoteRequired: z.boolean(),
    /** Every path starts at the first question. */
    questions: z.array(symptomQuestionSchema).max(MAX_PROTOCOL_QUESTIONS),
    advice: z.object({
      selfcare: localizedTextSchema,
      contact24h: localizedTextSchema,
      urgent: localizedTextSchema,
    }),
    /** One step a line. Shown with every result but the urgent one. */
    selfCareSteps: localizedTextSchema,
    stopRuleText: localizedTextSchema,
    /** Added when another category also had an amber report within 24 h. */
    concurrentSymptomAdvice: localizedTextSchema,
  })
  .meta({ id: 'SymptomProtocol' });
export type SymptomProtocol = z.infer<typeof symptomProtocolSchema>;
