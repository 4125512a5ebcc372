import { describe, expect, it } from 'vitest';
import { starterMeasurementProtocol } from '../../../../data/measurementProtocol';
import type { ContentIssue } from '../sync/definitions';
import {
  DEFAULT_THRESHOLDS,
  findMeasurementProtocolIssues,
  mergeThresholds,
  STRICTEST_THRESHOLDS,
  type MeasurementThresholds,
} from './protocol';

const LAXER_THRESHOLDS: MeasurementThresholds = {
  feverFrom: 38.1,
  raisedTemperatureFrom: 37.6,
  lowTemperatureBelow: 35.9,
  weightChangePercentFrom: 5.1,
  highSystolicFrom: 181,
  highDiastolicFrom: 111,
  lowSystolicUpTo: 89,
  highHeartRateAbove: 121,
  lowHeartRateBelow: 44,
  severePainFrom: 8,
  poorConditionUpTo: 1,
};

function findIssuesWith(overrides: Partial<MeasurementThresholds>): ContentIssue[] {
  const thresholds = { ...DEFAULT_THRESHOLDS, ...overrides };
  return findMeasurementProtocolIssues({ ...starterMeasurementProtocol, thresholds });
}

describe('findMeasurementProtocolIssues', () => {
  it('accepts the starter protocol', () => {
    expect(findMeasurementProtocolIssues(starterMeasurementProtocol)).toEqual([]);
  });

  it('accepts stricter thresholds', () => {
    expect(findIssuesWith(STRICTEST_THRESHOLDS)).toEqual([]);
  });

  it.each(Object.entries(LAXER_THRESHOLDS))('refuses a laxer %s of %d', (name, value) => {
    expect(findIssuesWith({ [name]: value })).toEqual([
      { code: 'threshold_too_lax', path: `thresholds.${name}` },
    ]);
  });

  it('refuses a threshold that every normal reading would meet', () => {
    expect(findIssuesWith({ feverFrom: 3.8 })).toEqual([
      { code: 'threshold_too_strict', path: 'thresholds.feverFrom' },
    ]);
  });

  it('refuses a fractional threshold for a whole-number measurement', () => {
    expect(findIssuesWith({ severePainFrom: 6.5 })).toEqual([
      { code: 'threshold_not_an_integer', path: 'thresholds.severePainFrom' },
    ]);
  });

  it('refuses a text that lacks a translation', () => {
    const protocol = { ...starterMeasurementProtocol, followUpQuestion: { en: 'Unwell?', es: '' } };

    expect(findMeasurementProtocolIssues(protocol)).toEqual([
      { code: 'missing_translation', path: 'followUpQuestion' },
    ]);
  });
});

describe('mergeThresholds', () => {
  it('takes the stricter value in either direction', () => {
    const first = { ...DEFAULT_THRESHOLDS, feverFrom: 37.5 };
    const second = { ...DEFAULT_THRESHOLDS, lowHeartRateBelow: 50 };

    expect(mergeThresholds(first, second)).toEqual({ ...first, lowHeartRateBelow: 50 });
  });
});
