import { MAX_DOSE_TIMES } from '@senda/domain';
import { createDrugFormValues, drugFormValuesSchema, resizeDoseTimes } from './drugFormValues';

const VALUES = { ...createDrugFormValues('2027-01-12'), name: 'Sintrom' };

describe('drugFormValuesSchema', () => {
  it('reads a decimal comma', () => {
    const input = drugFormValuesSchema.parse({
      ...VALUES,
      doseTimes: [{ time: '18:00', quantity: '0,25' }],
    });

    expect(input.doseTimes).toEqual([{ time: '18:00', quantity: 0.25 }]);
  });

  it('drops the times and weekdays of a drug taken as needed', () => {
    const input = drugFormValuesSchema.parse({
      ...VALUES,
      regimen: { ...VALUES.regimen, type: 'asNeeded' },
    });

    expect([input.regimen, input.doseTimes]).toEqual([
      { type: 'asNeeded', quantity: 1, maxPerDay: 1 },
      [],
    ]);
  });
});

describe('resizeDoseTimes', () => {
  it('keeps a time and an amount that the patient chose', () => {
    expect(resizeDoseTimes([{ time: '21:00', quantity: '2' }], 2)).toEqual([
      { time: '21:00', quantity: '2' },
      { time: '09:00', quantity: '2' },
    ]);
  });

  it.each(Array.from({ length: MAX_DOSE_TIMES }, (_, index) => index + 1))(
    'suggests %i distinct times',
    count => {
      expect(new Set(resizeDoseTimes([], count).map(({ time }) => time)).size).toBe(count);
    },
  );
});
