import { MEASUREMENT_FINDINGS, THRESHOLD_NAMES } from '@senda/domain';
import { describe, expect, it } from 'vitest';
import { findProtocolSection, PROTOCOL_SECTIONS } from './protocolLayout';

describe('the layout of the measurement protocol editor', () => {
  it('has a field for every threshold and finding', () => {
    const fieldNames = Object.values(PROTOCOL_SECTIONS).flatMap(({ thresholds, findings }) => [
      ...thresholds,
      ...findings,
    ]);

    expect(fieldNames.sort()).toEqual([...THRESHOLD_NAMES, ...MEASUREMENT_FINDINGS].sort());
  });

  it.each([
    ['thresholds.lowSystolicUpTo', 'systolic_diastolic'],
    ['steps.weight_loss.advice', 'weight'],
    ['unwellStep.title', 'shared'],
  ])('finds the path %s in the section %s', (path, expectedSection) => {
    expect(findProtocolSection(path)).toBe(expectedSection);
  });
});
