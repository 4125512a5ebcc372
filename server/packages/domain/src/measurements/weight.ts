import { DAY_MS } from '../common';
import type { MeasurementThresholds } from './protocol';
import type { Measurement, MeasurementFinding } from './schemas';

export const WEIGHT_WINDOW_DAYS = 7;
const WEIGHT_WINDOW_MS = WEIGHT_WINDOW_DAYS * DAY_MS;

export interface WeightChange {
  reference: Measurement;
  /** Relative to `reference`; negative for a loss. */
  percent: number;
}

export function isWeight(measurement: Measurement): boolean {
  return measurement.type === 'weight';
}

/**
 * Returns the span of readings that the weights among `measurements` are compared with or affect,
 * or null when there is no weight. `to` is exclusive.
 */
export function getWeightContextRange(
  measurements: Measurement[],
): { from: string; to: string } | null {
  const times = measurements.filter(isWeight).map(weight => Date.parse(weight.takenAt));
  if (times.length === 0) {
    return null;
  }
  return {
    from: new Date(Math.min(...times) - WEIGHT_WINDOW_MS).toISOString(),
    to: new Date(Math.max(...times) + WEIGHT_WINDOW_MS + 1).toISOString(),
  };
}

/** True when `weight` was taken at the time of `reference` or in the 7 days after it. */
export function isWithinWeightWindow(reference: Measurement, weight: Measurement): boolean {
  const elapsedMs = Date.parse(weight.takenAt) - Date.parse(reference.takenAt);
  return elapsedMs >= 0 && elapsedMs <= WEIGHT_WINDOW_MS;
}

/** Works in whole grams: in floating-point kilograms, 62 to 65.1 falls just short of 5%. */
function calculatePercentChange(fromKg: number, toKg: number): number {
  const fromGrams = Math.round(fromKg * 1000);
  return ((Math.round(toKg * 1000) - fromGrams) * 100) / fromGrams;
}

/** Returns the largest change of `weight` against any of `weights` in the 7 days before it. */
export function findWeightChange(weight: Measurement, weights: Measurement[]): WeightChange | null {
  let largestChange: WeightChange | null = null;
  for (const reference of weights) {
    if (reference.id === weight.id || reference.retractedAt) {
      continue;
    }
    const percent = calculatePercentChange(reference.value1, weight.value1);
    const isLarger = !largestChange || Math.abs(percent) > Math.abs(largestChange.percent);
    if (isLarger && isWithinWeightWindow(reference, weight)) {
      largestChange = { reference, percent };
    }
  }
  return largestChange;
}

export function classifyWeightChange(
  change: WeightChange | null,
  thresholds: MeasurementThresholds,
): MeasurementFinding | null {
  if (!change || Math.abs(change.percent) < thresholds.weightChangePercentFrom) {
    return null;
  }
  return change.percent > 0 ? 'weight_gain' : 'weight_loss';
}
