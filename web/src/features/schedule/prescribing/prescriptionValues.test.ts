import { medicationInputSchema, reviseMedication, type MedicationInput } from '@senda/domain';
import { describe, expect, it } from 'vitest';
import { startTreatment } from '../../../../../server/packages/domain/src/schedule/test/factories';
import {
  createEmptyValues,
  requiredAnswersSchema,
  toMedicationInput,
  toPrescriptionValues,
  toRequiredAnswers,
  type PrescriptionValues,
} from './prescriptionValues';

const TODAY = '2027-01-12';
const dailyValues = toPrescriptionValues(startTreatment().medication);

function parseValues(values: PrescriptionValues): MedicationInput {
  return medicationInputSchema.parse(toMedicationInput(values));
}

function listUnansweredFields(values: PrescriptionValues): string[] {
  const { error } = requiredAnswersSchema.safeParse(
    toRequiredAnswers(values, { today: TODAY, isChange: false }),
  );
  return error?.issues.map(issue => issue.path.join('.')) ?? [];
}

describe('the prescription form', () => {
  it.each<Partial<MedicationInput>>([
    { regimen: { type: 'onOff', daysOn: 21, daysOff: 7 }, firstCycleNumber: 3 },
    {
      regimen: { type: 'cycleDays', lengthDays: 28, doseDays: [1, 2, 3, 8] },
      endDate: '2027-06-01',
    },
    { regimen: { type: 'weekdays', weekdays: [1, 3, 5] }, firstDoseTime: '21:00' },
    {
      regimen: { type: 'asNeeded', quantity: 0.5, maxPerDay: 3 },
      doseTimes: [],
      firstDoseTime: null,
    },
    {
      doseTimes: [{ time: '09:00', quantity: 2, extraUnits: { quantity: 1, strength: '150 mg' } }],
    },
  ])('saves an untouched prescription unchanged: %j', overrides => {
    const { medication } = startTreatment({ firstDoseTime: '09:00', ...overrides });

    const savedMedication = reviseMedication(
      medication,
      parseValues(toPrescriptionValues(medication)),
    );

    expect(savedMedication).toEqual({ ...medication, revision: 2 });
  });

  it('cannot be saved until a pattern is chosen', () => {
    const values = { ...dailyValues, regimen: createEmptyValues(TODAY).regimen };

    expect(medicationInputSchema.safeParse(toMedicationInput(values)).error?.issues).toMatchObject([
      { path: ['regimen', 'type'] },
    ]);
  });

  it('asks for the strength, the end and the first dose', () => {
    const { strength, endType, firstDoseKey } = createEmptyValues(TODAY);

    expect(listUnansweredFields({ ...dailyValues, strength, endType, firstDoseKey })).toEqual([
      'strength',
      'endType',
      'firstDoseKey',
    ]);
  });

  it('converts a number of cycles to the last day', () => {
    const regimen = { ...dailyValues.regimen, type: 'onOff' as const, daysOn: '14', daysOff: '7' };

    expect(
      parseValues({ ...dailyValues, regimen, endType: 'cycles', cycleCount: '2' }).endDate,
    ).toBe('2027-02-22');
  });

  it('asks for the end again when the pattern no longer has cycles', () => {
    expect(listUnansweredFields({ ...dailyValues, endType: 'cycles', cycleCount: '2' })).toEqual([
      'endType',
    ]);
  });

  it('reads a decimal comma in an amount', () => {
    const doseTimes = [{ key: 'morning', time: '09:00', quantity: '1,5', extraUnits: null }];

    expect(parseValues({ ...dailyValues, doseTimes }).doseTimes).toMatchObject([{ quantity: 1.5 }]);
  });
});
