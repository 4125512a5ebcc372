import { describe, expect, it } from 'vitest';
import { starterMeasurementProtocol } from '../../../../data/measurementProtocol';
import type { AlertRequest } from '../alerts';
import { createMeasurementAlert } from './alerts';
import type { Measurement } from './schemas';
import { buildMeasurement } from './test/factories';

function createAlert(
  overrides: Partial<Measurement>,
  weights?: Measurement[],
): AlertRequest | null {
  return createMeasurementAlert(buildMeasurement(overrides), starterMeasurementProtocol, weights);
}

describe('createMeasurementAlert', () => {
  it('returns null for a value in range', () => {
    expect(createAlert({ value1: 36.8 })).toBeNull();
  });

  it('titles the alert with the finding and the value in each language', () => {
    expect(createAlert({ value1: 38.4 })?.title).toEqual({
      en: 'Fever 38.4 °C',
      es: 'Fiebre 38,4 °C',
    });
  });

  it('states a yes to the follow-up question in the title', () => {
    expect(createAlert({ value1: 37.96, isUnwell: true })?.title.en).toBe(
      'Raised temperature 37.96 °C and feeling unwell',
    );
  });

  it('states the size of a weight change and its reference', () => {
    const reference = buildMeasurement({
      type: 'weight',
      value1: 70,
      takenAt: '2027-01-08T09:00:00.000Z',
    });

    expect(
      createAlert({ type: 'weight', value1: 66, finding: 'weight_loss' }, [reference])?.detail?.en,
    ).toContain('−5.7% from 70.0 kg');
  });

  it.each([
    ['2027-01-12T09:59:00.000Z', 'Protocol step: Call the oncology line now'],
    [
      '2027-01-12T14:00:00.000Z',
      'Taken 5 h before it arrived · Protocol step: Call the oncology line now',
    ],
    [
      '2027-01-15T14:00:00.000Z',
      'Taken 3 days before it arrived · Protocol step: Call the oncology line now',
    ],
  ])('details a 09:00 fever received at %s as "%s"', (receivedAt, expectedDetail) => {
    expect(createAlert({ value1: 38.4, receivedAt })?.detail?.en).toBe(expectedDetail);
  });

  it('ranks a slower heart rate as more severe', () => {
    const [slowerSeverity = 0, fasterSeverity = 0] = [35, 44].map(
      value1 => createAlert({ type: 'heart_rate', value1 })?.severity,
    );

    expect(slowerSeverity).toBeGreaterThan(fasterSeverity);
  });
});
