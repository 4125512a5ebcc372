import fc from 'fast-check';
import { encodeCuffPayload } from '../../../test/bluetooth/payloads';
import { decodeBloodPressureFrame, parseBloodPressurePayload } from './bloodPressurePayload';
import { decodeHex } from './bytes';

// Columns: description, payload, systolic, diastolic, heartRate, deviceTime, userId.
// prettier-ignore
const USABLE_PAYLOADS = [
  ['an A&D UA-651 reading', '167d0050006600e10701100c273640000000', 125, 80, 64, '2017-01-16T12:39:54', null],
  ['a Beurer BM85 reading of user 0', '566a0047000000ea07080b121f00003f000000', 106, 71, 63, '2026-08-11T18:31:00', 0],
  ['a Beurer BM85 reading of user 1', '56710049000000ea07080b1438000041010000', 113, 73, 65, '2026-08-11T20:56:00', 1],
  ['a Beurer BM85 reading with a reserved status bit', '56770046000000ea07080b1439000057010040', 119, 70, 87, '2026-08-11T20:57:00', 1],
  ['a Beurer BM85 reading with an irregular pulse', '56760050000000ea07080b141b00003c000004', 118, 80, 60, '2026-08-11T20:27:00', 0],
  ['values with an exponent of -1', 'def6f416f3ff07e4070114082b00b2f2018000', 127, 79, 69, '2020-01-20T08:43:00', 1],
  ['the mandatory fields alone', '00780050005d00', 120, 80, null, null, null],
  ['every optional field', '1e840054006400eb070109081e054800020000', 132, 84, 72, '2027-01-09T08:30:05', 2],
  ['kilopascals', '01a0f06bf07cf0', 120, 80, null, null, null],
  ['a low byte above 127', '00b3006d008400', 179, 109, null, null, null],
  ['a high diastolic value', '0096006e007b00', 150, 110, null, null, null],
  ['a systolic value above 255', '0004017800a700', 260, 120, null, null, null],
  ['an unknown year', '06780050005d000000030f0900004600', 120, 80, 70, null, null],
  ['an all-zero timestamp', '02780050005d0000000000000000', 120, 80, null, null, null],
  ['the date 31 February', '02780050005d00eb07021f090000', 120, 80, null, null, null],
  ['a clock in 2099', '02b9005f007d0033080101000000', 185, 95, null, '2099-01-01T00:00:00', null],
  ['the unknown user', '08780050005d00ff', 120, 80, null, null, 255],
  ['several status bits', '10780050005d002f00', 120, 80, null, null, null],
  ['the mantissa of NaN with an exponent', '00fff7e8f346f5', 205, 100, null, null, null],
] as const;

const UNUSABLE_PAYLOADS = [
  ['an A&D record of NaN values', '16ff07ff07ff07e107011000391cff070000'],
  ['a boso cuff error without a status bit', '16ff07ff07ff07e80706170e2f3bff070000'],
  ['a cuff pressure without a diastolic value', '1e9c00ff07ff07e30708090d1835ff07001000'],
  ['a frame in another layout', 'fe202700750055005f00e407091810093a690001'],
  ['a systolic value of 261', '0005017800a700'],
  ['a diastolic value above the systolic', '00500064005d00'],
  ['the special SFLOAT values', '04fe07020800080108'],
  ['no bytes', ''],
  ['a truncated timestamp', '167d0050006600e10701'],
];

describe('parseBloodPressurePayload', () => {
  it.each(USABLE_PAYLOADS)(
    'decodes %s',
    (_description, hex, systolic, diastolic, heartRate, deviceTime, userId) => {
      expect(parseBloodPressurePayload(decodeHex(hex))).toEqual({
        systolic,
        diastolic,
        heartRate,
        deviceTime,
        userId,
      });
    },
  );

  it.each(UNUSABLE_PAYLOADS)('returns null for %s', (_description, hex) => {
    expect(parseBloodPressurePayload(decodeHex(hex))).toBeNull();
  });

  it.each(['Beurer BM85', 'BM 85'])(
    'reads a big-endian pulse from a device named "%s"',
    deviceName => {
      const bytes = decodeHex('56710049000000ea07080b1438000041010000');

      expect(parseBloodPressurePayload(bytes, deviceName)).toMatchObject({
        heartRate: 65,
        userId: 1,
      });
    },
  );

  it('reads the standard layout from another device with the same flags and length', () => {
    const bytes = decodeHex('56710049000000ea07080b1438004100000000');

    expect(parseBloodPressurePayload(bytes, 'Other Cuff')).toMatchObject({
      heartRate: 65,
      userId: null,
    });
  });

  it('reads a standard frame from a device named BM85', () => {
    const bytes = encodeCuffPayload({ systolic: 120, diastolic: 80, heartRate: 70 });

    expect(parseBloodPressurePayload(bytes, 'Beurer BM85')?.heartRate).toBe(70);
  });

  it('keeps the pressures of a reading whose pulse is impossible', () => {
    const bytes = encodeCuffPayload({ systolic: 185, diastolic: 95, heartRate: 300 });

    expect(parseBloodPressurePayload(bytes)).toMatchObject({ systolic: 185, heartRate: null });
  });

  it('reads a view into a larger buffer', () => {
    expect(parseBloodPressurePayload(decodeHex('ffff00780050005d00').subarray(2))?.systolic).toBe(
      120,
    );
  });

  it('does not throw for any byte string', () => {
    const property = fc.property(
      fc.uint8Array({ maxLength: 24, size: 'max' }),
      fc.constantFrom(undefined, 'Beurer BM85'),
      (bytes, deviceName) => {
        expect(() => parseBloodPressurePayload(bytes, deviceName)).not.toThrow();
      },
    );

    fc.assert(property, { seed: 0x2a35, numRuns: 20_000 });
  });
});

describe('decodeBloodPressureFrame', () => {
  it.each([
    ['10780050005d000400', true],
    ['10780050005d002b00', false],
    ['56760050000000ea07080b141b00003c000004', true],
  ])('reads the irregular-pulse bit of %s as %s', (hex, expectedValue) => {
    expect(decodeBloodPressureFrame(decodeHex(hex))?.isPulseIrregular).toBe(expectedValue);
  });
});
