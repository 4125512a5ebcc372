import { z } from 'zod';
import { createTextSchema, instantSchema, localDateSchema, uuidSchema } from '../common';
import { doseIndexSchema, doseSchema } from './medicationSchemas';
import { MAX_TASK_NOTES_LENGTH, skipReasonSchema } from './taskSchemas';

export const POSTPONE_MINUTES = [15, 30, 60] as const;
export type PostponeMinutes = (typeof POSTPONE_MINUTES)[number];

/** Carries the dose as the phone showed it, so that it can be stored whatever changed meanwhile. */
export const doseConfirmationSchema = z
  .object({
    medicationId: uuidSchema,
    localDate: localDateSchema,
    doseIndex: doseIndexSchema,
    dueAt: instantSchema,
    dose: doseSchema,
    takenAt: instantSchema,
  })
  .meta({ id: 'DoseConfirmation' });
export type DoseConfirmation = z.infer<typeof doseConfirmationSchema>;

export const doseSkipSchema = z
  .object({
    taskId: uuidSchema,
    reason: skipReasonSchema,
    note: createTextSchema(MAX_TASK_NOTES_LENGTH, 0),
  })
  .meta({ id: 'DoseSkip' });
export type DoseSkip = z.infer<typeof doseSkipSchema>;

export const doseUndoSchema = z
  .object({
    taskId: uuidSchema,
    /** The intake that is withdrawn, or null for a skip. Without it, any answer is withdrawn. */
    takenAt: instantSchema.nullish(),
  })
  .meta({ id: 'DoseUndo' });
export type DoseUndo = z.infer<typeof doseUndoSchema>;

export const asNeededIntakeSchema = z
  .object({
    /** Client UUID of the task that records the intake. */
    taskId: uuidSchema,
    medicationId: uuidSchema,
    dose: doseSchema,
    takenAt: instantSchema,
  })
  .meta({ id: 'AsNeededIntake' });
export type AsNeededIntake = z.infer<typeof asNeededIntakeSchema>;
