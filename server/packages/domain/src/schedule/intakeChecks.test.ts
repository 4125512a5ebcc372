import { describe, expect, it } from 'vitest';
import {
  changeTreatment,
  createDoseTimes,
  findTask,
  parseMadridTime,
  startTreatment,
  takeDose,
  type Treatment,
} from './test/factories';
import {
  countIntakesInLastDay,
  countIntakesWithNewIntake,
  findEarlyIntakeWarning,
  type EarlyIntakeWarning,
} from './intakeChecks';

function checkIntake(
  treatment: Treatment,
  scheduledTime: string,
  intakeTime = scheduledTime,
): EarlyIntakeWarning | null {
  const takenAt = parseMadridTime(intakeTime).toISOString();
  const task = findTask(treatment, scheduledTime);
  return findEarlyIntakeWarning(task, takenAt, treatment.medication, treatment.tasks);
}

describe('findEarlyIntakeWarning', () => {
  it('accepts a dose an hour before its time', () => {
    const treatment = takeDose(startTreatment(), '01-12 09:00');

    expect(checkIntake(treatment, '01-12 21:00', '01-12 20:00')).toBeNull();
  });

  it('warns when a late intake leaves under half the planned interval', () => {
    const treatment = takeDose(startTreatment(), '01-12 09:00', parseMadridTime('01-12 15:01'));

    expect(checkIntake(treatment, '01-12 21:00')).toEqual({
      type: 'closeToOtherIntake',
      otherTakenAt: '2027-01-12T14:01:00.000Z',
    });
  });

  it('warns when a missed dose is taken together with the following one', () => {
    const treatment = takeDose(startTreatment(), '01-12 21:00');

    expect(checkIntake(treatment, '01-12 09:00', '01-12 21:05')?.type).toBe('closeToOtherIntake');
  });

  it('accepts a missed dose recorded at its true time', () => {
    const treatment = takeDose(startTreatment(), '01-12 21:00');

    expect(checkIntake(treatment, '01-12 09:00', '01-12 09:10')).toBeNull();
  });

  it('accepts doses that are planned close together', () => {
    const planned = startTreatment({ doseTimes: createDoseTimes(['09:00', '10:00']) });

    expect(checkIntake(takeDose(planned, '01-12 09:00'), '01-12 10:00')).toBeNull();
  });

  it('warns when a restarted weekly cycle repeats yesterday’s dose', () => {
    const weekly = startTreatment({
      regimen: { type: 'cycleDays', lengthDays: 28, doseDays: [1, 8, 15] },
      doseTimes: createDoseTimes(['09:00']),
    });
    const restarted = changeTreatment(
      takeDose(weekly, '01-12 09:00'),
      { startDate: '2027-01-13' },
      parseMadridTime('01-12 12:00'),
    );

    expect(checkIntake(restarted, '01-13 09:00')?.type).toBe('closeToOtherIntake');
  });

  it('warns more than 3 h before dueAt', () => {
    expect(checkIntake(startTreatment(), '01-12 21:00', '01-12 17:59')?.type).toBe('longBeforeDue');
  });
});

describe('intake counts', () => {
  const { tasks } = takeDose(takeDose(startTreatment(), '01-12 09:00'), '01-12 21:00');

  it('does not reset at midnight', () => {
    expect(countIntakesInLastDay(tasks, parseMadridTime('01-13 00:30').toISOString())).toBe(2);
  });

  it('drops an intake after 24 h', () => {
    expect(countIntakesInLastDay(tasks, parseMadridTime('01-13 09:00').toISOString())).toBe(1);
  });

  it('counts a backdated intake together with the later ones', () => {
    expect(countIntakesWithNewIntake(tasks, parseMadridTime('01-12 07:00').toISOString())).toBe(3);
  });
});
