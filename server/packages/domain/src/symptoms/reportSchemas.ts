import { z } from 'zod';
import { attachmentIdsSchema } from '../attachments';
import {
  contentKeySchema,
  createTextSchema,
  instantSchema,
  localizedTextSchema,
  uuidSchema,
  versionNumberSchema,
} from '../common';
import {
  MAX_PROTOCOL_QUESTIONS,
  symptomActionSchema,
  symptomGradeSchema,
  symptomIconSchema,
} from './protocolSchemas';

export const MAX_SYMPTOM_NOTE_LENGTH = 1000;
const MAX_ACTIVE_DRUGS = 500;

const symptomReportStatusSchema = z
  .enum(['open', 'reviewed', 'closed'])
  .meta({ id: 'SymptomReportStatus' });
export type SymptomReportStatus = z.infer<typeof symptomReportStatusSchema>;

export const stopRuleDecisionSchema = z.enum(['continue', 'hold']).meta({ id: 'StopRuleDecision' });
export type StopRuleDecision = z.infer<typeof stopRuleDecisionSchema>;

export const symptomNoteSchema = createTextSchema(MAX_SYMPTOM_NOTE_LENGTH, 0);

const symptomAnswerSchema = z
  .object({ questionId: contentKeySchema, optionId: contentKeySchema })
  .meta({ id: 'SymptomAnswer' });
export type SymptomAnswer = z.infer<typeof symptomAnswerSchema>;

/** An answer with the texts that the patient read and its effect on the result. */
const evaluatedSymptomAnswerSchema = z
  .object({
    ...symptomAnswerSchema.shape,
    question: localizedTextSchema,
    label: localizedTextSchema,
    hint: localizedTextSchema,
    grade: symptomGradeSchema,
    action: symptomActionSchema,
    isRedFlag: z.boolean(),
    isEmergency: z.boolean(),
    /** What "None of these" denied. Empty for a red flag, since others may be present too. */
    deniedRedFlags: z.array(localizedTextSchema),
  })
  .meta({ id: 'EvaluatedSymptomAnswer' });
export type EvaluatedSymptomAnswer = z.infer<typeof evaluatedSymptomAnswerSchema>;

const stopRuleSchema = z
  .object({ drugId: contentKeySchema, drugName: localizedTextSchema, text: localizedTextSchema })
  .meta({ id: 'StopRule' });
export type StopRule = z.infer<typeof stopRuleSchema>;

/** An amber report of another category within 24 h, with the advice to telephone now. */
const concurrentSymptomSchema = z
  .object({ reportId: uuidSchema, title: localizedTextSchema, advice: localizedTextSchema })
  .meta({ id: 'ConcurrentSymptom' });
export type ConcurrentSymptom = z.infer<typeof concurrentSymptomSchema>;

/** Holds a copy of every text, so it reads the same after its protocol changes. */
export const symptomReportSchema = z
  .object({
    id: uuidSchema,
    /** The content key of the protocol. */
    category: contentKeySchema,
    protocolVersion: versionNumberSchema,
    title: localizedTextSchema,
    icon: symptomIconSchema,
    answers: z.array(evaluatedSymptomAnswerSchema),
    /** After a red flag this is a lower bound: the grading questions were not asked. */
    grade: symptomGradeSchema,
    action: symptomActionSchema,
    /** Milder than `action` when the phone did not yet know of a prescription. */
    displayedAction: symptomActionSchema,
    advice: localizedTextSchema,
    selfCareSteps: localizedTextSchema.nullable(),
    stopRules: z.array(stopRuleSchema),
    concurrentSymptom: concurrentSymptomSchema.nullable(),
    note: z.string(),
    attachmentIds: z.array(uuidSchema),
    status: symptomReportStatusSchema,
    createdAt: instantSchema,
    /** Null until the phone has the server's copy. */
    receivedAt: instantSchema.nullable(),
    isTimeUncertain: z.boolean(),
    reviewedAt: instantSchema.nullable(),
    reviewedByName: z.string().nullable(),
    closedAt: instantSchema.nullable(),
    closedByName: z.string().nullable(),
    /** Written for the patient. */
    teamNote: z.string().nullable(),
    stopRuleDecision: stopRuleDecisionSchema.nullable(),
    retractedAt: instantSchema.nullable(),
  })
  .meta({ id: 'SymptomReport' });
export type SymptomReport = z.infer<typeof symptomReportSchema>;

export const symptomReportPayloadSchema = z
  .object({
    reportId: uuidSchema,
    category: contentKeySchema,
    protocolVersion: versionNumberSchema,
    answers: z.array(symptomAnswerSchema).min(1).max(MAX_PROTOCOL_QUESTIONS),
    note: symptomNoteSchema,
    attachmentIds: attachmentIdsSchema,
    /** The drugs that were active on the phone; one may have ended before the report arrives. */
    activeDrugIds: z.array(contentKeySchema).max(MAX_ACTIVE_DRUGS),
    /** Stored for the team to read. It has no effect on the evaluation. */
    displayedAction: symptomActionSchema,
  })
  .meta({ id: 'SymptomReportPayload' });
export type SymptomReportPayload = z.infer<typeof symptomReportPayloadSchema>;

export const symptomAttachPayloadSchema = z
  .object({ reportId: uuidSchema, attachmentIds: attachmentIdsSchema.min(1) })
  .meta({ id: 'SymptomAttachPayload' });

export const symptomRetractPayloadSchema = z
  .object({ reportId: uuidSchema })
  .meta({ id: 'SymptomRetractPayload' });

export const symptomReviewSchema = z
  .object({ teamNote: symptomNoteSchema.optional() })
  .meta({ id: 'SymptomReview' });

export const symptomClosureSchema = z
  .object({
    ...symptomReviewSchema.shape,
    /** Required when a report that is being closed has a stop rule. */
    stopRuleDecision: stopRuleDecisionSchema.optional(),
  })
  .meta({ id: 'SymptomClosure' });
export type SymptomClosure = z.infer<typeof symptomClosureSchema>;
