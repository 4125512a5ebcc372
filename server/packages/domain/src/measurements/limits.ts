import { parseDecimalInput } from '../common';
import type { MeasurementType, MeasurementValues } from './schemas';

export interface MeasurementLimit {
  min: number;
  max: number;
  isInteger: boolean;
}

/** The accepted range of `value1`, both ends included. */
export const MEASUREMENT_LIMITS: Record<MeasurementType, MeasurementLimit> = {
  temperature: { min: 34, max: 43, isInteger: false },
  weight: { min: 20, max: 300, isInteger: false },
  systolic_diastolic: { min: 60, max: 260, isInteger: true },
  heart_rate: { min: 30, max: 220, isInteger: true },
  pain: { min: 0, max: 10, isInteger: true },
  general_condition: { min: 1, max: 5, isInteger: true },
};

const DIASTOLIC_LIMIT: MeasurementLimit = { min: 30, max: 160, isInteger: true };

export type MeasurementField = 'value1' | 'value2';

export type MeasurementIssueCode =
  | 'value_required'
  | 'value_not_expected'
  | 'value_not_a_number'
  | 'value_not_an_integer'
  | 'value_out_of_range'
  | 'decimal_separator_missing'
  | 'temperature_in_fahrenheit'
  | 'pressures_swapped';

export interface MeasurementIssue {
  field: MeasurementField;
  code: MeasurementIssueCode;
}

export function getMeasurementLimit(
  type: MeasurementType,
  field: MeasurementField,
): MeasurementLimit {
  return field === 'value2' ? DIASTOLIC_LIMIT : MEASUREMENT_LIMITS[type];
}

function isWithinLimit(value: number, limit: MeasurementLimit): boolean {
  return value >= limit.min && value <= limit.max;
}

function explainTemperature(value: number): MeasurementIssueCode {
  const limit = MEASUREMENT_LIMITS.temperature;
  if (isWithinLimit(value / 10, limit) || isWithinLimit(value / 100, limit)) {
    return 'decimal_separator_missing';
  }
  return isWithinLimit((value - 32) / 1.8, limit)
    ? 'temperature_in_fahrenheit'
    : 'value_out_of_range';
}

function findFieldIssues(
  type: MeasurementType,
  field: MeasurementField,
  value: number | null,
): MeasurementIssue[] {
  const limit = getMeasurementLimit(type, field);
  if (value === null) {
    return [{ field, code: 'value_required' }];
  }
  if (!isWithinLimit(value, limit)) {
    const code = type === 'temperature' ? explainTemperature(value) : 'value_out_of_range';
    return [{ field, code }];
  }
  return limit.isInteger && !Number.isInteger(value)
    ? [{ field, code: 'value_not_an_integer' }]
    : [];
}

/** Returns the reasons to reject the values, one a field at most. */
export function findMeasurementIssues(values: MeasurementValues): MeasurementIssue[] {
  const { type, value1, value2 } = values;
  const issues = findFieldIssues(type, 'value1', value1);
  if (type !== 'systolic_diastolic') {
    return value2 === null ? issues : [...issues, { field: 'value2', code: 'value_not_expected' }];
  }
  const isSwapped =
    value2 !== null &&
    value1 <= value2 &&
    isWithinLimit(value1, DIASTOLIC_LIMIT) &&
    isWithinLimit(value2, MEASUREMENT_LIMITS.systolic_diastolic);
  return isSwapped
    ? [{ field: 'value1', code: 'pressures_swapped' }]
    : [...issues, ...findFieldIssues(type, 'value2', value2)];
}

export interface ParsedMeasurementInput {
  /** Null when there is an issue. */
  values: MeasurementValues | null;
  issues: MeasurementIssue[];
}

/** Parses and checks typed values. Only a blood pressure reads `texts.value2`. */
export function parseMeasurementInput(
  type: MeasurementType,
  texts: Record<MeasurementField, string>,
): ParsedMeasurementInput {
  const isPressure = type === 'systolic_diastolic';
  const fields: MeasurementField[] = isPressure ? ['value1', 'value2'] : ['value1'];
  const textIssues = fields
    .filter(field => parseDecimalInput(texts[field]) === null)
    .map((field): MeasurementIssue => {
      const code = texts[field].trim() === '' ? 'value_required' : 'value_not_a_number';
      return { field, code };
    });
  const value1 = parseDecimalInput(texts.value1);
  if (value1 === null || textIssues.length > 0) {
    return { values: null, issues: textIssues };
  }
  const values = { type, value1, value2: isPressure ? parseDecimalInput(texts.value2) : null };
  const issues = findMeasurementIssues(values);
  return { values: issues.length === 0 ? values : null, issues };
}
