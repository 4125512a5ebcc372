import { z } from 'zod';
import { instantSchema, uuidSchema, versionNumberSchema } from '../common';

export const MAX_MEASUREMENTS_PER_PAGE = 5000;

/** In display order. */
export const measurementTypeSchema = z
  .enum(['temperature', 'weight', 'systolic_diastolic', 'heart_rate', 'pain', 'general_condition'])
  .meta({ id: 'MeasurementType' });
export type MeasurementType = z.infer<typeof measurementTypeSchema>;
export const MEASUREMENT_TYPES = measurementTypeSchema.options;

/** UCUM codes. */
export const MEASUREMENT_UNITS: Record<MeasurementType, string> = {
  temperature: 'Cel',
  weight: 'kg',
  systolic_diastolic: 'mm[Hg]',
  heart_rate: '/min',
  pain: '{score}',
  general_condition: '{score}',
};

const measurementSourceSchema = z.enum(['manual', 'device']).meta({ id: 'MeasurementSource' });
export type MeasurementSource = z.infer<typeof measurementSourceSchema>;

/** The protocol rule that a value met. */
const measurementFindingSchema = z
  .enum([
    'fever',
    'raised_temperature',
    'low_temperature',
    'weight_gain',
    'weight_loss',
    'high_blood_pressure',
    'low_blood_pressure',
    'high_heart_rate',
    'low_heart_rate',
    'severe_pain',
    'poor_condition',
  ])
  .meta({ id: 'MeasurementFinding' });
export type MeasurementFinding = z.infer<typeof measurementFindingSchema>;
export const MEASUREMENT_FINDINGS = measurementFindingSchema.options;

export const measurementSchema = z
  .object({
    id: uuidSchema,
    type: measurementTypeSchema,
    /** The systolic value of a blood pressure. */
    value1: z.number(),
    /** The diastolic value of a blood pressure; null for every other type. */
    value2: z.number().nullable(),
    unit: z.string(),
    takenAt: instantSchema,
    /** Null until the server has stored the measurement. */
    receivedAt: instantSchema.nullable(),
    isTimeUncertain: z.boolean(),
    source: measurementSourceSchema,
    /** Reported by a blood-pressure monitor. */
    isPulseIrregular: z.boolean(),
    finding: measurementFindingSchema.nullable(),
    /** The answer to the follow-up question; null when it was not asked or not answered. */
    isUnwell: z.boolean().nullable(),
    retractedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Measurement' });
export type Measurement = z.infer<typeof measurementSchema>;

export type MeasurementValues = Pick<Measurement, 'type' | 'value1' | 'value2'>;

/** `findMeasurementIssues` checks the values, so that a rejection names its cause. */
export const recordMeasurementPayloadSchema = z
  .object({
    id: uuidSchema,
    type: measurementTypeSchema,
    value1: z.number(),
    value2: z.number().nullable(),
    takenAt: instantSchema,
    source: measurementSourceSchema,
    /** True when the phone replaced a monitor's implausible time with its own. */
    isTimeUncertain: z.boolean().optional(),
    isPulseIrregular: z.boolean().optional(),
    /** The version of the measurement protocol that the phone applied. */
    protocolVersion: versionNumberSchema.optional(),
  })
  .meta({ id: 'RecordMeasurementPayload' });
export type RecordMeasurementPayload = z.infer<typeof recordMeasurementPayloadSchema>;

export const answerFollowUpPayloadSchema = z
  .object({ measurementId: uuidSchema, isUnwell: z.boolean() })
  .meta({ id: 'AnswerFollowUpPayload' });

export const retractMeasurementPayloadSchema = z
  .object({ measurementId: uuidSchema })
  .meta({ id: 'RetractMeasurementPayload' });
