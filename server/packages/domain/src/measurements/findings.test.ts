import { describe, expect, it } from 'vitest';
import { classifyMeasurement, getMeasurementAlertLevel } from './findings';
import { DEFAULT_THRESHOLDS } from './protocol';
import type { MeasurementFinding, MeasurementType } from './schemas';

describe('classifyMeasurement', () => {
  it.each<[MeasurementType, number, number | null, MeasurementFinding | null]>([
    ['temperature', 35.9, null, 'low_temperature'],
    ['temperature', 36, null, null],
    ['temperature', 37.4, null, null],
    ['temperature', 37.5, null, 'raised_temperature'],
    ['temperature', 37.99, null, 'raised_temperature'],
    ['temperature', 38, null, 'fever'],
    ['systolic_diastolic', 179, 109, null],
    ['systolic_diastolic', 180, 80, 'high_blood_pressure'],
    ['systolic_diastolic', 150, 110, 'high_blood_pressure'],
    ['systolic_diastolic', 91, 60, null],
    ['systolic_diastolic', 90, 60, 'low_blood_pressure'],
    ['heart_rate', 44, null, 'low_heart_rate'],
    ['heart_rate', 45, null, null],
    ['heart_rate', 120, null, null],
    ['heart_rate', 121, null, 'high_heart_rate'],
    ['pain', 6, null, null],
    ['pain', 7, null, 'severe_pain'],
    ['general_condition', 3, null, null],
    ['general_condition', 2, null, 'poor_condition'],
  ])('classifies %s %d/%s as %s', (type, value1, value2, expectedFinding) => {
    expect(classifyMeasurement({ type, value1, value2 }, DEFAULT_THRESHOLDS)).toBe(expectedFinding);
  });

  it('applies a stricter fever threshold', () => {
    const thresholds = { ...DEFAULT_THRESHOLDS, feverFrom: 37.5 };

    expect(
      classifyMeasurement({ type: 'temperature', value1: 37.5, value2: null }, thresholds),
    ).toBe('fever');
  });
});

describe('getMeasurementAlertLevel', () => {
  it.each<[MeasurementFinding | null, string | null]>([
    ['fever', 'red'],
    ['high_blood_pressure', 'red'],
    ['weight_gain', 'amber'],
    ['weight_loss', 'amber'],
    ['high_heart_rate', 'amber'],
    ['low_heart_rate', 'amber'],
    ['severe_pain', 'amber'],
    ['raised_temperature', null],
    ['poor_condition', null],
    [null, null],
  ])('maps the finding %s to %s', (finding, expectedLevel) => {
    expect(getMeasurementAlertLevel({ finding, isUnwell: null })).toBe(expectedLevel);
  });

  it('returns red when the follow-up answer is yes', () => {
    expect(getMeasurementAlertLevel({ finding: 'low_blood_pressure', isUnwell: true })).toBe('red');
  });

  it('returns null when the follow-up answer is no', () => {
    expect(getMeasurementAlertLevel({ finding: 'low_temperature', isUnwell: false })).toBeNull();
  });
});
