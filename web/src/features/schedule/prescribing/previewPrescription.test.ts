import { describe, expect, it } from 'vitest';
import {
  createDoseTimes,
  createMedicationInput,
  MADRID,
  parseMadridTime,
  startTreatment,
  takeDose,
} from '../../../../../server/packages/domain/src/schedule/test/factories';
import { previewPrescription } from './previewPrescription';

const context = { stored: null, timeZone: MADRID, now: parseMadridTime('01-12 10:00') };

describe('previewPrescription', () => {
  it('finds the first dose of a treatment that starts beyond the task horizon', () => {
    const { nextDose } = previewPrescription(
      createMedicationInput({ startDate: '2027-06-01' }),
      context,
    );

    expect(nextDose?.dueAt).toBe('2027-06-01T07:00:00.000Z');
  });

  it('shows that a moved dose which was taken today is not repeated', () => {
    const stored = takeDose(startTreatment(), '01-12 09:00');

    const { nextDose } = previewPrescription(
      createMedicationInput({ doseTimes: createDoseTimes(['11:00', '21:00']) }),
      { ...context, stored },
    );

    expect(nextDose?.localTime).toBe('21:00');
  });

  it('reports the short gap of a time that moves across midnight', () => {
    const stored = startTreatment({ doseTimes: createDoseTimes(['23:00']) });

    const { shortenedGap } = previewPrescription(
      createMedicationInput({ doseTimes: createDoseTimes(['00:30']) }),
      { ...context, stored },
    );

    expect(shortenedGap).toMatchObject({ gapMinutes: 90, previousGapMinutes: 1440 });
  });
});
