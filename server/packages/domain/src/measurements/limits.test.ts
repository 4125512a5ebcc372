import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findMeasurementIssues, parseMeasurementInput } from './limits';
import { MEASUREMENT_TYPES, type MeasurementType } from './schemas';

function listIssueCodes(type: MeasurementType, value1: string, value2 = ''): string[] {
  return parseMeasurementInput(type, { value1, value2 }).issues.map(issue => issue.code);
}

describe('parseMeasurementInput', () => {
  it.each<[MeasurementType, string, string]>([
    ['weight', '20', ''],
    ['weight', '300', ''],
    ['temperature', '34', ''],
    ['temperature', '43', ''],
    ['systolic_diastolic', '60', '30'],
    ['systolic_diastolic', '260', '160'],
    ['heart_rate', '30', ''],
    ['heart_rate', '220', ''],
    ['pain', '0', ''],
    ['pain', '10', ''],
    ['general_condition', '1', ''],
    ['general_condition', '5', ''],
  ])('accepts %s %s %s, at the limit', (type, value1, value2) => {
    expect(listIssueCodes(type, value1, value2)).toEqual([]);
  });

  it.each<[MeasurementType, string, string]>([
    ['weight', '19.9', ''],
    ['weight', '300.1', ''],
    ['weight', '-70', ''],
    ['temperature', '33.9', ''],
    ['temperature', '43.1', ''],
    ['systolic_diastolic', '59', '40'],
    ['systolic_diastolic', '261', '80'],
    ['systolic_diastolic', '120', '29'],
    ['systolic_diastolic', '200', '161'],
    ['heart_rate', '29', ''],
    ['heart_rate', '221', ''],
    ['pain', '11', ''],
    ['general_condition', '0', ''],
  ])('rejects %s %s %s, beyond the limit', (type, value1, value2) => {
    expect(listIssueCodes(type, value1, value2)).toEqual(['value_out_of_range']);
  });

  it.each(['38,4', ' 38.4 ', '38.40'])('reads "%s" as 38.4 °C', value1 => {
    expect(parseMeasurementInput('temperature', { value1, value2: '' }).values?.value1).toBe(38.4);
  });

  it('reads the decimal comma of "72,5" as 72.5 kg', () => {
    expect(parseMeasurementInput('weight', { value1: '72,5', value2: '' }).values?.value1).toBe(
      72.5,
    );
  });

  it.each([
    ['', 'value_required'],
    ['1e2', 'value_not_a_number'],
    ['38.4.1', 'value_not_a_number'],
    ['384', 'decimal_separator_missing'],
    ['3845', 'decimal_separator_missing'],
    ['101.2', 'temperature_in_fahrenheit'],
  ])('names the cause for a temperature of "%s"', (value1, expectedCode) => {
    expect(listIssueCodes('temperature', value1)).toEqual([expectedCode]);
  });

  it.each([
    ['80', '120'],
    ['95', '185'],
    ['50', '85'],
    ['100', '100'],
  ])('rejects %s/%s as swapped pressures', (systolic, diastolic) => {
    expect(listIssueCodes('systolic_diastolic', systolic, diastolic)).toEqual([
      'pressures_swapped',
    ]);
  });

  it('rejects a fractional heart rate', () => {
    expect(listIssueCodes('heart_rate', '72.5')).toEqual(['value_not_an_integer']);
  });

  it('reports an empty diastolic value on its own field', () => {
    expect(parseMeasurementInput('systolic_diastolic', { value1: '120', value2: '' })).toEqual({
      values: null,
      issues: [{ field: 'value2', code: 'value_required' }],
    });
  });

  it('returns either values or issues for any text', () => {
    const textArbitrary = fc.oneof(fc.string(), fc.integer({ min: -5, max: 400 }).map(String));
    const property = fc.property(
      fc.constantFrom(...MEASUREMENT_TYPES),
      textArbitrary,
      textArbitrary,
      (type, value1, value2) => {
        const { values, issues } = parseMeasurementInput(type, { value1, value2 });
        expect(values === null).toBe(issues.length > 0);
      },
    );

    fc.assert(property, { seed: 5, numRuns: 2000 });
  });
});

describe('findMeasurementIssues', () => {
  it('rejects a second value for a type that has one value', () => {
    expect(findMeasurementIssues({ type: 'weight', value1: 70, value2: 3 })).toEqual([
      { field: 'value2', code: 'value_not_expected' },
    ]);
  });
});
