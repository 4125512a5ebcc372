import { z } from 'zod';
import {
  contentKeySchema,
  createTextSchema,
  instantSchema,
  localDateSchema,
  localTimeSchema,
  uuidSchema,
} from '../common';
import { drugFormSchema } from '../drugs';

export const MAX_DOSE_TIMES = 8;
export const MAX_DOSE_QUANTITY = 100;
export const MAX_AS_NEEDED_PER_DAY = 24;
export const MAX_CYCLE_LENGTH_DAYS = 180;
export const MAX_CYCLE_NUMBER = 200;
export const MAX_MEDICATION_NAME_LENGTH = 120;
export const MAX_STRENGTH_LENGTH = 60;
export const MAX_MEDICATION_NOTES_LENGTH = 500;
const MAX_CHANGE_REASON_LENGTH = 500;

export function hasUniqueItems(items: readonly (string | number)[]): boolean {
  return new Set(items).size === items.length;
}

const doseQuantitySchema = z.number().min(0.01).max(MAX_DOSE_QUANTITY).multipleOf(0.01);
export const isoWeekdaysSchema = z
  .array(z.int().min(1).max(7))
  .min(1)
  .max(7)
  .refine(hasUniqueItems, 'Expected distinct weekdays');

const strengthSchema = createTextSchema(MAX_STRENGTH_LENGTH, 0);
const cycleDaySchema = z.int().min(1).max(MAX_CYCLE_LENGTH_DAYS);

/** Units of a second strength taken in the same dose, as trifluridine/tipiracil requires. */
const extraUnitsSchema = z
  .object({ quantity: doseQuantitySchema, strength: createTextSchema(MAX_STRENGTH_LENGTH) })
  .meta({ id: 'ExtraUnits' });

export const doseSchema = z
  .object({
    quantity: doseQuantitySchema,
    form: drugFormSchema,
    strength: strengthSchema,
    extraUnits: extraUnitsSchema.nullable(),
  })
  .meta({ id: 'Dose' });
export type Dose = z.infer<typeof doseSchema>;

export const regimenSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('daily') }),
    z.object({ type: z.literal('onOff'), daysOn: cycleDaySchema, daysOff: cycleDaySchema }),
    z
      .object({
        type: z.literal('cycleDays'),
        lengthDays: cycleDaySchema,
        /** 1-based days of the cycle. */
        doseDays: z
          .array(cycleDaySchema)
          .min(1)
          .max(MAX_CYCLE_LENGTH_DAYS)
          .refine(hasUniqueItems, 'Expected distinct doseDays'),
      })
      .refine(regimen => regimen.doseDays.every(day => day <= regimen.lengthDays), {
        path: ['doseDays'],
        message: 'doseDays must not exceed lengthDays',
      }),
    z.object({ type: z.literal('weekdays'), weekdays: isoWeekdaysSchema }),
    z.object({
      type: z.literal('asNeeded'),
      quantity: doseQuantitySchema,
      maxPerDay: z.int().min(1).max(MAX_AS_NEEDED_PER_DAY),
    }),
  ])
  .meta({ id: 'Regimen' });
export type Regimen = z.infer<typeof regimenSchema>;
export const REGIMEN_TYPES = regimenSchema.options.map(option => option.shape.type.value);

const doseTimeInputSchema = z
  .object({
    time: localTimeSchema,
    quantity: doseQuantitySchema,
    extraUnits: extraUnitsSchema.nullish(),
  })
  .meta({ id: 'DoseTimeInput' });
export type DoseTimeInput = z.infer<typeof doseTimeInputSchema>;

export const doseIndexSchema = z
  .int()
  .min(0)
  .max(MAX_DOSE_TIMES - 1);

const doseTimeSchema = z
  .object({
    /** Stable within the medication: it survives a change of time or quantity. */
    doseIndex: doseIndexSchema,
    time: localTimeSchema,
    quantity: doseQuantitySchema,
    extraUnits: extraUnitsSchema.nullable(),
  })
  .meta({ id: 'DoseTime' });
export type DoseTime = z.infer<typeof doseTimeSchema>;

const medicationFields = {
  /** Key of the centre's drug content; null for a free-text name. */
  drugId: contentKeySchema.nullable(),
  name: createTextSchema(MAX_MEDICATION_NAME_LENGTH),
  strength: strengthSchema,
  form: drugFormSchema,
  regimen: regimenSchema,
  /** Day 1 of the first cycle. */
  startDate: localDateSchema,
  /** Inclusive; null means until stopped. */
  endDate: localDateSchema.nullable(),
  notes: createTextSchema(MAX_MEDICATION_NOTES_LENGTH, 0),
};

/** What the prescription form and the patient's drug form submit. */
export const medicationInputSchema = z
  .object({
    ...medicationFields,
    /** Empty for an `asNeeded` regimen. */
    doseTimes: z.array(doseTimeInputSchema).max(MAX_DOSE_TIMES),
    /** Omits the earlier times on `startDate`. */
    firstDoseTime: localTimeSchema.nullish(),
    /** Number of the cycle that begins on `startDate`. Default 1. */
    firstCycleNumber: z.int().min(1).max(MAX_CYCLE_NUMBER).optional(),
  })
  .refine(input => (input.regimen.type === 'asNeeded') === (input.doseTimes.length === 0), {
    path: ['doseTimes'],
    message: 'doseTimes must be empty for an asNeeded regimen and non-empty for any other',
  })
  .refine(input => hasUniqueItems(input.doseTimes.map(doseTime => doseTime.time)), {
    path: ['doseTimes'],
    message: 'doseTimes must have distinct times',
  })
  .refine(input => input.endDate === null || input.endDate >= input.startDate, {
    path: ['endDate'],
    message: 'endDate must not precede startDate',
  })
  .refine(
    ({ firstDoseTime, doseTimes }) =>
      !firstDoseTime || doseTimes.some(doseTime => doseTime.time === firstDoseTime),
    { path: ['firstDoseTime'], message: 'firstDoseTime must be one of doseTimes' },
  )
  .meta({ id: 'MedicationInput' });
export type MedicationInput = z.infer<typeof medicationInputSchema>;

export const scheduleOriginSchema = z
  .enum(['prescribed', 'patient'])
  .meta({ id: 'ScheduleOrigin' });
export type ScheduleOrigin = z.infer<typeof scheduleOriginSchema>;

export const medicationSchema = z
  .object({
    id: uuidSchema,
    origin: scheduleOriginSchema,
    ...medicationFields,
    /** Sorted by time. */
    doseTimes: z.array(doseTimeSchema),
    firstDoseTime: localTimeSchema.nullable(),
    firstCycleNumber: z.int(),
    /** Stays `active` after `endDate`; `getMedicationPhase` accounts for the dates. */
    status: z.enum(['active', 'held', 'stopped']),
    /** Incremented by every change, so that an edit of an outdated version can be refused. */
    revision: z.int(),
    prescriberName: z.string().nullable(),
    createdAt: instantSchema,
    stoppedAt: instantSchema.nullable(),
    /** When a professional marked it as entered by mistake. Older stored copies lack the key. */
    retractedAt: instantSchema.nullish(),
  })
  .meta({ id: 'Medication' });
export type Medication = z.infer<typeof medicationSchema>;

export const medicationPhaseSchema = z
  .enum(['upcoming', 'active', 'held', 'finished', 'stopped'])
  .meta({ id: 'MedicationPhase' });
export type MedicationPhase = z.infer<typeof medicationPhaseSchema>;

export const changeReasonSchema = createTextSchema(MAX_CHANGE_REASON_LENGTH);

/** A professional's change to a medication, which the patient must acknowledge. */
export const medicationChangeSchema = z
  .object({
    id: uuidSchema,
    medicationId: uuidSchema,
    type: z.enum(['held', 'resumed', 'changed', 'stopped', 'retracted']),
    reason: z.string(),
    authorName: z.string(),
    before: medicationSchema,
    after: medicationSchema,
    createdAt: instantSchema,
    acknowledgedAt: instantSchema.nullable(),
  })
  .meta({ id: 'MedicationChange' });
export type MedicationChange = z.infer<typeof medicationChangeSchema>;
