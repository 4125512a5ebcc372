import fc from 'fast-check';
import { decodeHex } from './bytes';
import { aggregateHeartRate, parseHeartRatePayload } from './heartRatePayload';

describe('parseHeartRatePayload', () => {
  it.each([
    ['a Polar H7 sample', '164d1603', 77],
    ['a later Polar H7 sample', '164f0203', 79],
    ['a Polar H10 sample without contact support', '103b5304', 59],
    ['a sample with two RR intervals', '10495e039603', 73],
    ['a 16-bit rate', '014800', 72],
    ['an 8-bit rate', '0078', 120],
    ['a contact bit without contact support', '022d', 45],
    ['a slow rate', '002c', 44],
  ])('decodes %s', (_description, hex, heartRate) => {
    expect(parseHeartRatePayload(decodeHex(hex))).toEqual({ heartRate });
  });

  it.each([
    ['a zero rate without contact', '0400'],
    ['a plausible rate without contact', '0428'],
    ['a truncated 16-bit rate', '0148'],
    ['a rate of 328', '014801'],
    ['no bytes', ''],
  ])('returns null for %s', (_description, hex) => {
    expect(parseHeartRatePayload(decodeHex(hex))).toBeNull();
  });

  it('does not throw for any byte string', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 8 }), bytes => {
      expect(() => parseHeartRatePayload(bytes)).not.toThrow();
    });

    fc.assert(property, { seed: 0x2a37, numRuns: 10_000 });
  });
});

describe('aggregateHeartRate', () => {
  it('returns the median, which an artefact does not move', () => {
    expect(aggregateHeartRate([72, 190, 70, 71, 73])).toBe(72);
  });

  it('returns null without samples', () => {
    expect(aggregateHeartRate([])).toBeNull();
  });
});
