import { z } from 'zod';
import { createTextSchema, instantSchema, uuidSchema, type LocalizedText } from '../common';
import { symptomClosureSchema } from '../symptoms/reportSchemas';

export const alertLevelSchema = z.enum(['amber', 'red']).meta({ id: 'AlertLevel' });
export type AlertLevel = z.infer<typeof alertLevelSchema>;

export const alertSourceTypeSchema = z
  .enum(['symptom', 'measure', 'adherence', 'questionnaire', 'medication'])
  .meta({ id: 'AlertSourceType' });
export type AlertSourceType = z.infer<typeof alertSourceTypeSchema>;

export const alertOutcomeSchema = z
  .enum([
    'advice_given',
    'treatment_changed',
    'visit_arranged',
    'sent_to_emergency',
    'admitted',
    'no_action_needed',
    'entered_in_error',
  ])
  .meta({ id: 'AlertOutcome' });
export type AlertOutcome = z.infer<typeof alertOutcomeSchema>;

export const MAX_ALERT_NOTE_LENGTH = 2000;

export const alertClosureSchema = z.object({
  outcome: alertOutcomeSchema,
  note: createTextSchema(MAX_ALERT_NOTE_LENGTH),
  /** The number of occurrences that the professional saw. A newer one refuses the closure. */
  occurrenceCount: z.int().min(1),
  /** Applies only to the outcome `admitted`. */
  pausesFollowUp: z.boolean().optional(),
  // Closing a symptom alert also closes its reports.
  ...symptomClosureSchema.shape,
});
export type AlertClosure = z.infer<typeof alertClosureSchema>;

/** What a clinical rule asks the server to raise. */
export interface AlertRequest {
  sourceType: AlertSourceType;
  /** Id of the record that triggered the rule. A source raises each cause and level once. */
  sourceId: string;
  level: AlertLevel;
  /** Grouping key, such as `symptom:diarrhoea`: an amber repeat joins the open alert of its cause. */
  cause: string;
  /** Compared within a cause: a repeat with a higher value notifies the team again. Default 0. */
  severity?: number;
  title: LocalizedText;
  detail?: LocalizedText;
}

/** The patient's view of an alert that one of their records raised. */
export const alertReceiptSchema = z
  .object({
    id: uuidSchema,
    sourceId: uuidSchema,
    level: alertLevelSchema,
    raisedAt: instantSchema,
    /** Set when a professional acted on the alert, not when it was merely displayed. */
    seenAt: instantSchema.nullable(),
    closedAt: instantSchema.nullable(),
  })
  .meta({ id: 'AlertReceipt' });
export type AlertReceipt = z.infer<typeof alertReceiptSchema>;
