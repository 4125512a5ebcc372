import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../common';
import {
  answerFollowUp,
  applyWeightRule,
  createMeasurement,
  retractMeasurement,
  reviseLaterWeights,
} from './operations';
import { DEFAULT_THRESHOLDS } from './protocol';
import type { Measurement, MeasurementFinding } from './schemas';
import { buildMeasurement, buildMeasurementPayload } from './test/factories';

const NOW = new Date('2027-01-12T09:00:00.000Z');

function buildWeight(value1: number, dayOffset: number): Measurement {
  const takenAt = new Date(NOW.getTime() + dayOffset * DAY_MS).toISOString();
  return buildMeasurement({ type: 'weight', value1, takenAt });
}

function getWeightFinding(
  weight: Measurement,
  weights: Measurement[],
): MeasurementFinding | null | undefined {
  return applyWeightRule([weight], weights, DEFAULT_THRESHOLDS)[0]?.finding;
}

describe('createMeasurement', () => {
  it('keeps a backdated time', () => {
    const payload = buildMeasurementPayload({ takenAt: '2027-01-05T08:00:00.000Z' });

    expect(createMeasurement(payload, DEFAULT_THRESHOLDS, NOW)).toMatchObject({
      takenAt: payload.takenAt,
      isTimeUncertain: false,
    });
  });

  it.each(['2027-01-12T09:20:00.000Z', '1970-01-04T00:00:00.000Z'])(
    'keeps a fever dated %s at receipt time, marked uncertain',
    takenAt => {
      const payload = buildMeasurementPayload({ value1: 38.4, takenAt });

      expect(createMeasurement(payload, DEFAULT_THRESHOLDS, NOW)).toMatchObject({
        takenAt: NOW.toISOString(),
        isTimeUncertain: true,
        finding: 'fever',
      });
    },
  );

  it('classifies the value as rounded for display', () => {
    const payload = buildMeasurementPayload({ value1: 37.999 });

    expect(createMeasurement(payload, DEFAULT_THRESHOLDS, NOW)).toMatchObject({
      value1: 38,
      finding: 'fever',
    });
  });
});

describe('applyWeightRule', () => {
  it.each([
    [62, 65.1, 'weight_gain'],
    [62, 65.09, null],
    [70, 66.5, 'weight_loss'],
    [70, 66.51, null],
  ])('classifies %d kg to %d kg as %s', (fromKg, toKg, expectedFinding) => {
    expect(getWeightFinding(buildWeight(toKg, 0), [buildWeight(fromKg, -3)])).toBe(expectedFinding);
  });

  it('finds a change of exactly 5% from every even weight', () => {
    for (let tenths = 220; tenths <= 2800; tenths += 2) {
      const reference = buildWeight(tenths / 10, -1);

      expect(getWeightFinding(buildWeight((tenths * 105) / 1000, 0), [reference])).toBe(
        'weight_gain',
      );
      expect(getWeightFinding(buildWeight((tenths * 95) / 1000, 0), [reference])).toBe(
        'weight_loss',
      );
    }
  });

  it('compares with every reading of the window, not only its first and last', () => {
    const weights = [buildWeight(68, -6), buildWeight(71, -4), buildWeight(68, -1)];

    expect(getWeightFinding(buildWeight(67, 0), weights)).toBe('weight_loss');
  });

  it('includes a reading from exactly 7 days before', () => {
    expect(getWeightFinding(buildWeight(60, 0), [buildWeight(70, -7)])).toBe('weight_loss');
  });

  it('ignores a reading from more than 7 days before', () => {
    expect(getWeightFinding(buildWeight(60, 0), [buildWeight(70, -7.001)])).toBeNull();
  });

  it('flags the later reading of a batch that is out of order', () => {
    const weights = applyWeightRule(
      [buildWeight(66, 0), buildWeight(70, -2)],
      [],
      DEFAULT_THRESHOLDS,
    );

    expect(weights.map(weight => weight.finding)).toEqual(['weight_loss', null]);
  });

  it('flags only the second of two readings with the same time', () => {
    const weights = applyWeightRule(
      [buildWeight(70, 0), buildWeight(66, 0)],
      [],
      DEFAULT_THRESHOLDS,
    );

    expect(weights.map(weight => weight.finding)).toEqual([null, 'weight_loss']);
  });

  it('ignores a retracted reading', () => {
    const retractedWeight = retractMeasurement(buildWeight(90, -1), NOW.toISOString());

    expect(getWeightFinding(buildWeight(70, 0), [retractedWeight])).toBeNull();
  });
});

describe('reviseLaterWeights', () => {
  it('flags the later reading when the earlier one arrives second', () => {
    const laterWeight = buildWeight(66, 0);

    expect(reviseLaterWeights([buildWeight(70, -5)], [laterWeight], DEFAULT_THRESHOLDS)).toEqual([
      { ...laterWeight, finding: 'weight_loss' },
    ]);
  });

  it('clears a finding that only a retracted reading caused', () => {
    const mistakenWeight = buildWeight(90, -1);
    const laterWeight: Measurement = { ...buildWeight(70, 0), finding: 'weight_loss' };
    const retractedWeight = retractMeasurement(mistakenWeight, NOW.toISOString());

    expect(
      reviseLaterWeights([retractedWeight], [mistakenWeight, laterWeight], DEFAULT_THRESHOLDS),
    ).toEqual([{ ...laterWeight, finding: null }]);
  });

  it('gives the same findings in any arrival order', () => {
    const readingsArbitrary = fc.uniqueArray(
      fc.tuple(fc.integer({ min: 64, max: 72 }), fc.integer({ min: -20, max: 0 })),
      { selector: ([, dayOffset]) => dayOffset },
    );
    const property = fc.property(readingsArbitrary, readings => {
      const weights = readings.map(([kilograms, dayOffset]) => buildWeight(kilograms, dayOffset));
      const weightsById = new Map<string, Measurement>();
      for (const weight of weights) {
        const storedWeights = [...weightsById.values()];
        [
          ...applyWeightRule([weight], storedWeights, DEFAULT_THRESHOLDS),
          ...reviseLaterWeights([weight], storedWeights, DEFAULT_THRESHOLDS),
        ].forEach(changed => weightsById.set(changed.id, changed));
      }

      expect([...weightsById.values()].map(weight => weight.finding)).toEqual(
        weights.map(weight => getWeightFinding(weight, weights)),
      );
    });

    fc.assert(property, { seed: 7, numRuns: 500 });
  });
});

describe('answerFollowUp', () => {
  it('replaces a no with a yes', () => {
    expect(answerFollowUp(buildMeasurement({ value1: 37.7, isUnwell: false }), true).isUnwell).toBe(
      true,
    );
  });

  it('keeps a yes when a no follows', () => {
    expect(answerFollowUp(buildMeasurement({ value1: 37.7, isUnwell: true }), false).isUnwell).toBe(
      true,
    );
  });
});
