import { z } from 'zod';
import {
  contentKeySchema,
  createTextSchema,
  instantSchema,
  localDateSchema,
  localTimeSchema,
  uuidSchema,
} from '../common';
import {
  doseSchema,
  hasUniqueItems,
  isoWeekdaysSchema,
  MAX_CYCLE_LENGTH_DAYS,
  scheduleOriginSchema,
} from './medicationSchemas';

export const MAX_APPOINTMENT_TITLE_LENGTH = 120;
export const MAX_APPOINTMENT_LOCATION_LENGTH = 160;
export const MAX_TASK_NOTES_LENGTH = 500;
export const MAX_ASSIGNMENT_TIMES = 4;

export const taskKindSchema = z
  .enum(['dose', 'appointment', 'checkup', 'questionnaire', 'measure'])
  .meta({ id: 'TaskKind' });
export type TaskKind = z.infer<typeof taskKindSchema>;

/** `withheld`: a dose that was not taken while a stop rule told the patient to call first. */
const taskStatusSchema = z
  .enum(['pending', 'postponed', 'done', 'skipped', 'missed', 'withheld', 'cancelled'])
  .meta({ id: 'TaskStatus' });
export type TaskStatus = z.infer<typeof taskStatusSchema>;

export const skipReasonSchema = z
  .enum(['side_effects', 'felt_unwell', 'forgot', 'ran_out', 'team_advice', 'other'])
  .meta({ id: 'SkipReason' });
export type SkipReason = z.infer<typeof skipReasonSchema>;

/** `elapsed`: the due time passed before the task could reach the patient. */
const cancelReasonSchema = z
  .enum(['held', 'stopped', 'changed', 'paused', 'elapsed', 'removed'])
  .meta({ id: 'CancelReason' });
export type CancelReason = z.infer<typeof cancelReasonSchema>;

const doseEventSchema = z
  .object({
    action: z.enum(['taken', 'skipped', 'postponed', 'undone']),
    occurredAt: instantSchema,
    /** The intake time that a `taken` event reported. */
    takenAt: instantSchema.nullable(),
  })
  .meta({ id: 'DoseEvent' });
export type DoseEvent = z.infer<typeof doseEventSchema>;

export const taskSchema = z
  .object({
    id: uuidSchema,
    kind: taskKindSchema,
    /** `prescribed` for every task that the care team created. */
    origin: scheduleOriginSchema,
    /** Medication id, measurement type or questionnaire key; null for a visit. */
    refId: z.string().nullable(),
    assignmentId: uuidSchema.nullable(),
    title: z.string(),
    /** The calendar day that lists the task. */
    localDate: localDateSchema,
    /** The scheduled wall-clock time. Display `dueAt`, which accounts for clock changes. */
    localTime: localTimeSchema,
    dueAt: instantSchema,
    /** The stored status lags behind the clock; display `getTaskStatus`. */
    status: taskStatusSchema,
    /** Stays set on a `done` dose that was confirmed after its cancellation. */
    cancelReason: cancelReasonSchema.nullable(),
    doneAt: instantSchema.nullable(),
    /** When the server received the patient's answer. */
    receivedAt: instantSchema.nullable(),
    isTimeUncertain: z.boolean(),
    dose: doseSchema.nullable(),
    /** Null for visits and as-needed intakes. */
    doseIndex: z.int().nullable(),
    isAsNeeded: z.boolean(),
    skipReason: skipReasonSchema.nullable(),
    postponeCount: z.int(),
    /** Replaces `dueAt` as the reminder time after a postponement. */
    remindAt: instantSchema.nullable(),
    location: z.string(),
    /** A visit's notes, or the patient's note on a skipped dose. */
    notes: z.string(),
    history: z.array(doseEventSchema),
  })
  .meta({ id: 'Task' });
export type Task = z.infer<typeof taskSchema>;

export const appointmentInputSchema = z
  .object({
    kind: z.enum(['appointment', 'checkup']),
    title: createTextSchema(MAX_APPOINTMENT_TITLE_LENGTH),
    localDate: localDateSchema,
    localTime: localTimeSchema,
    location: createTextSchema(MAX_APPOINTMENT_LOCATION_LENGTH, 0),
    notes: createTextSchema(MAX_TASK_NOTES_LENGTH, 0),
  })
  .meta({ id: 'AppointmentInput' });
export type AppointmentInput = z.infer<typeof appointmentInputSchema>;

export const recurrenceSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('once') }),
    z.object({ type: z.literal('daily') }),
    z.object({ type: z.literal('weekdays'), weekdays: isoWeekdaysSchema }),
    z.object({
      type: z.literal('interval'),
      intervalDays: z.int().min(2).max(MAX_CYCLE_LENGTH_DAYS),
    }),
  ])
  .meta({ id: 'Recurrence' });
export type Recurrence = z.infer<typeof recurrenceSchema>;

const assignmentFields = {
  kind: z.enum(['measure', 'questionnaire']),
  /** Measurement type or questionnaire key. */
  refId: contentKeySchema,
  recurrence: recurrenceSchema,
  timesOfDay: z
    .array(localTimeSchema)
    .min(1)
    .max(MAX_ASSIGNMENT_TIMES)
    .refine(hasUniqueItems, 'Expected distinct timesOfDay'),
  startDate: localDateSchema,
  endDate: localDateSchema.nullable(),
  notes: createTextSchema(MAX_TASK_NOTES_LENGTH, 0),
};

export const assignmentInputSchema = z
  .object(assignmentFields)
  .refine(input => input.endDate === null || input.endDate >= input.startDate, {
    path: ['endDate'],
    message: 'endDate must not precede startDate',
  })
  .meta({ id: 'AssignmentInput' });
export type AssignmentInput = z.infer<typeof assignmentInputSchema>;

/** A measurement or questionnaire that the team asks for. Only its tasks sync to the phone. */
export const assignmentSchema = z
  .object({
    id: uuidSchema,
    ...assignmentFields,
    /** In the patient's language at the time of assignment. */
    title: z.string(),
    createdAt: instantSchema,
    stoppedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Assignment' });
export type Assignment = z.infer<typeof assignmentSchema>;

export const adherenceSchema = z
  .object({
    takenCount: z.int(),
    dueCount: z.int(),
    /** Null when no dose was due. */
    percent: z.int().nullable(),
  })
  .meta({ id: 'Adherence' });
export type Adherence = z.infer<typeof adherenceSchema>;
