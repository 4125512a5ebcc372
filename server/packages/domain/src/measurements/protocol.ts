import { z } from 'zod';
import { findMissingLanguages, localizedTextSchema, type LocalizedText } from '../common';
import type { ContentIssue } from '../sync/definitions';
import { MEASUREMENT_FINDINGS } from './schemas';

/** A centre has one measurement protocol, stored under this content key. */
export const MEASUREMENT_PROTOCOL_KEY = 'default';

const measurementThresholdsSchema = z
  .object({
    feverFrom: z.number(),
    raisedTemperatureFrom: z.number(),
    lowTemperatureBelow: z.number(),
    weightChangePercentFrom: z.number(),
    highSystolicFrom: z.number(),
    highDiastolicFrom: z.number(),
    lowSystolicUpTo: z.number(),
    highHeartRateAbove: z.number(),
    lowHeartRateBelow: z.number(),
    severePainFrom: z.number(),
    poorConditionUpTo: z.number(),
  })
  .meta({ id: 'MeasurementThresholds' });
export type MeasurementThresholds = z.infer<typeof measurementThresholdsSchema>;
export type ThresholdName = keyof MeasurementThresholds;
export const THRESHOLD_NAMES = measurementThresholdsSchema.keyof().options;

/** The other thresholds are whole numbers, like the values that they are compared with. */
export const DECIMAL_THRESHOLD_NAMES: ThresholdName[] = [
  'feverFrom',
  'raisedTemperatureFrom',
  'lowTemperatureBelow',
  'weightChangePercentFrom',
];

/** Also the laxest values that a centre can publish. */
export const DEFAULT_THRESHOLDS: MeasurementThresholds = {
  feverFrom: 38,
  raisedTemperatureFrom: 37.5,
  lowTemperatureBelow: 36,
  weightChangePercentFrom: 5,
  highSystolicFrom: 180,
  highDiastolicFrom: 110,
  lowSystolicUpTo: 90,
  highHeartRateAbove: 120,
  lowHeartRateBelow: 45,
  severePainFrom: 7,
  poorConditionUpTo: 2,
};

/** Beyond these values normal readings would raise alerts, which points to a typing error. */
export const STRICTEST_THRESHOLDS: MeasurementThresholds = {
  feverFrom: 37,
  raisedTemperatureFrom: 37,
  lowTemperatureBelow: 36.5,
  weightChangePercentFrom: 1,
  highSystolicFrom: 130,
  highDiastolicFrom: 80,
  lowSystolicUpTo: 110,
  highHeartRateAbove: 80,
  lowHeartRateBelow: 65,
  severePainFrom: 1,
  poorConditionUpTo: 3,
};

const measurementStepSchema = z
  .object({ title: localizedTextSchema, advice: localizedTextSchema })
  .meta({ id: 'MeasurementStep' });
export type MeasurementStep = z.infer<typeof measurementStepSchema>;

export const measurementProtocolSchema = z
  .object({
    thresholds: measurementThresholdsSchema,
    steps: z.object({
      fever: measurementStepSchema,
      raised_temperature: measurementStepSchema,
      low_temperature: measurementStepSchema,
      weight_gain: measurementStepSchema,
      weight_loss: measurementStepSchema,
      high_blood_pressure: measurementStepSchema,
      low_blood_pressure: measurementStepSchema,
      high_heart_rate: measurementStepSchema,
      low_heart_rate: measurementStepSchema,
      severe_pain: measurementStepSchema,
      poor_condition: measurementStepSchema,
    }),
    followUpQuestion: localizedTextSchema,
    /** Replaces the finding's step when the follow-up answer is yes. */
    unwellStep: measurementStepSchema,
    rejectedValueAdvice: localizedTextSchema,
  })
  .meta({ id: 'MeasurementProtocol' });
export type MeasurementProtocol = z.infer<typeof measurementProtocolSchema>;

/** Returns 0 at the default, 1 at the strictest value, and a negative number for a laxer value. */
function getStrictness(name: ThresholdName, value: number): number {
  const defaultValue = DEFAULT_THRESHOLDS[name];
  return (value - defaultValue) / (STRICTEST_THRESHOLDS[name] - defaultValue);
}

/** Takes the stricter value of each threshold. */
export function mergeThresholds(
  first: MeasurementThresholds,
  second: MeasurementThresholds,
): MeasurementThresholds {
  const thresholds = { ...first };
  for (const name of THRESHOLD_NAMES) {
    if (getStrictness(name, second[name]) > getStrictness(name, first[name])) {
      thresholds[name] = second[name];
    }
  }
  return thresholds;
}

function findThresholdIssues(thresholds: MeasurementThresholds): ContentIssue[] {
  return THRESHOLD_NAMES.flatMap(name => {
    const strictness = getStrictness(name, thresholds[name]);
    const path = `thresholds.${name}`;
    if (strictness < 0) {
      return [{ code: 'threshold_too_lax', path }];
    }
    if (strictness > 1) {
      return [{ code: 'threshold_too_strict', path }];
    }
    const isTooPrecise =
      !DECIMAL_THRESHOLD_NAMES.includes(name) && !Number.isInteger(thresholds[name]);
    return isTooPrecise ? [{ code: 'threshold_not_an_integer', path }] : [];
  });
}

export function findMeasurementProtocolIssues(protocol: MeasurementProtocol): ContentIssue[] {
  const textsByPath: Record<string, LocalizedText> = {
    followUpQuestion: protocol.followUpQuestion,
    'unwellStep.title': protocol.unwellStep.title,
    'unwellStep.advice': protocol.unwellStep.advice,
    rejectedValueAdvice: protocol.rejectedValueAdvice,
  };
  for (const finding of MEASUREMENT_FINDINGS) {
    textsByPath[`steps.${finding}.title`] = protocol.steps[finding].title;
    textsByPath[`steps.${finding}.advice`] = protocol.steps[finding].advice;
  }
  const textIssues = Object.entries(textsByPath)
    .filter(([, text]) => findMissingLanguages(text).length > 0)
    .map(([path]) => ({ code: 'missing_translation', path }));
  return [...findThresholdIssues(protocol.thresholds), ...textIssues];
}
