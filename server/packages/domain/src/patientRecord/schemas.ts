import { z } from 'zod';
import {
  countDaysBetween,
  instantSchema,
  localDateSchema,
  localizedTextSchema,
  localTimeSchema,
  uuidSchema,
} from '../common';
import { MEASUREMENT_TYPES } from '../measurements';
import { adherenceSchema, scheduleOriginSchema } from '../schedule';
import { symptomActionSchema, symptomGradeSchema } from '../symptoms';

const MAX_PERIOD_DAYS = 366;

/** Both dates are inclusive and in the patient's time zone. */
export const recordPeriodSchema = z
  .object({ fromDate: localDateSchema, toDate: localDateSchema })
  .refine(
    ({ fromDate, toDate }) =>
      fromDate <= toDate && countDaysBetween(fromDate, toDate) < MAX_PERIOD_DAYS,
    {
      path: ['toDate'],
      message: `fromDate to toDate must span 1 to ${MAX_PERIOD_DAYS} days`,
    },
  );
export type RecordPeriod = z.infer<typeof recordPeriodSchema>;

export const timelineCategorySchema = z
  .enum(['dose', 'treatment', 'measurement', 'symptom', 'questionnaire', 'appointment', 'message'])
  .meta({ id: 'TimelineCategory' });
export type TimelineCategory = z.infer<typeof timelineCategorySchema>;
export const TIMELINE_CATEGORIES = timelineCategorySchema.options;

export const timelineEntrySchema = z
  .object({
    /** Starts with `recordId`. One record can give several entries. */
    id: z.string(),
    category: timelineCategorySchema,
    recordId: uuidSchema,
    /** The medication id of a dose or treatment entry, or the type of a measurement. */
    refId: z.string().nullable(),
    occurredAt: instantSchema,
    icon: z.enum([
      'taken',
      'skipped',
      'missed',
      'withheld',
      'medication',
      'symptom',
      'photo',
      'questionnaire',
      'appointment',
      'message',
      ...MEASUREMENT_TYPES,
    ]),
    tone: z.enum(['neutral', 'primary', 'success', 'warning', 'danger', 'accent']),
    title: localizedTextSchema,
    /** Empty when the title says everything. */
    detail: localizedTextSchema,
    isRetracted: z.boolean(),
  })
  .meta({ id: 'TimelineEntry' });
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;
export type TimelineIcon = TimelineEntry['icon'];

const doseCellSchema = z
  .object({
    /** `unexpected`: taken although it had been held, stopped or changed. */
    status: z.enum([
      'none',
      'pending',
      'taken',
      'partial',
      'skipped',
      'missed',
      'withheld',
      'held',
      'unexpected',
    ]),
    adherence: adherenceSchema,
    /** Includes as-needed and unexpected intakes, which adherence leaves out. */
    intakeCount: z.int(),
  })
  .meta({ id: 'DoseCell' });
export type DoseCell = z.infer<typeof doseCellSchema>;

const symptomCellSchema = z
  .object({ reportId: uuidSchema, grade: symptomGradeSchema, action: symptomActionSchema })
  .meta({ id: 'SymptomCell' });
export type SymptomCell = z.infer<typeof symptomCellSchema>;

/** Every `cells` array has one item for each of `columns`. */
export const patientOverviewSchema = z
  .object({
    daysPerColumn: z.int(),
    columns: z.array(z.object({ fromDate: localDateSchema, toDate: localDateSchema })),
    medications: z.array(
      z.object({
        id: uuidSchema,
        drugId: z.string().nullable(),
        name: z.string(),
        origin: scheduleOriginSchema,
        isAsNeeded: z.boolean(),
        /** One row for each time of day, or a single row whose `time` is null. */
        rows: z.array(
          z.object({ time: localTimeSchema.nullable(), cells: z.array(doseCellSchema) }),
        ),
      }),
    ),
    symptoms: z.array(
      z.object({
        category: z.string(),
        title: localizedTextSchema,
        cells: z.array(symptomCellSchema.nullable()),
      }),
    ),
  })
  .meta({ id: 'PatientOverview' });
export type PatientOverview = z.infer<typeof patientOverviewSchema>;
