import { describe, expect, it } from 'vitest';
import {
  createDoseTimes,
  createMedicationInput,
  MADRID,
  parseMadridTime,
  startTreatment,
} from './test/factories';
import {
  getLastTreatmentDate,
  getMedicationPhase,
  hasUnusualQuantity,
  setMedicationStatus,
} from './medications';
import { medicationInputSchema, type MedicationInput } from './medicationSchemas';

describe('getMedicationPhase', () => {
  const { medication } = startTreatment({ endDate: '2027-01-20' });

  it.each([
    ['2027-01-11', 'upcoming'],
    ['2027-01-20', 'active'],
    ['2027-01-21', 'finished'],
  ])('on %s is %s', (today, expectedPhase) => {
    expect(getMedicationPhase(medication, today)).toBe(expectedPhase);
  });
});

describe('getLastTreatmentDate', () => {
  it('returns the stop date when it precedes endDate', () => {
    const { medication } = startTreatment({ endDate: '2027-01-20' });

    const stopped = setMedicationStatus(medication, 'stopped', parseMadridTime('01-15 00:30'));

    expect(getLastTreatmentDate(stopped, MADRID)).toBe('2027-01-15');
  });
});

describe('hasUnusualQuantity', () => {
  it.each([
    ['tablet', 8, false],
    ['tablet', 80, true],
    ['liquid', 80, false],
  ] as const)('for form %s and quantity %i is %s', (form, quantity, isExpected) => {
    const { medication } = startTreatment({
      form,
      doseTimes: createDoseTimes(['09:00'], quantity),
    });

    expect(hasUnusualQuantity(medication)).toBe(isExpected);
  });
});

describe('medicationInputSchema', () => {
  it.each<[string, Partial<MedicationInput>]>([
    ['doseTimes', { doseTimes: [] }],
    ['doseTimes', { doseTimes: createDoseTimes(['09:00', '09:00']) }],
    ['doseTimes.0.quantity', { doseTimes: createDoseTimes(['09:00'], 0) }],
    ['endDate', { endDate: '2027-01-11' }],
    ['firstDoseTime', { firstDoseTime: '10:00' }],
    ['regimen.doseDays', { regimen: { type: 'cycleDays', lengthDays: 28, doseDays: [1, 29] } }],
  ])('reports %s for %j', (expectedPath, overrides) => {
    const result = medicationInputSchema.safeParse(createMedicationInput(overrides));

    expect(result.error?.issues[0]?.path.join('.')).toBe(expectedPath);
  });
});
