import { describe, expect, it } from 'vitest';
import {
  findTask,
  MADRID,
  MEDICATION_ID,
  parseMadridTime,
  reconcileTreatment,
  startTreatment,
  takeDose,
  type Treatment,
} from './test/factories';
import { calculateAdherence } from './adherence';
import { createAppointmentTask } from './appointments';
import { mergeTasks } from './tasks';
import { moveTasksToTimeZone } from './timeZoneMove';

const TOKYO = 'Asia/Tokyo';
const NEW_YORK = 'America/New_York';
const noon = parseMadridTime('01-12 12:00');

function moveTreatment(treatment: Treatment, timeZone: string, now: Date): Treatment {
  const { changedTasks } = moveTasksToTimeZone(treatment.tasks, timeZone, now);
  const patient = { ...treatment.patient, timeZone };
  return { ...treatment, patient, tasks: mergeTasks(treatment.tasks, changedTasks) };
}

describe('moveTasksToTimeZone', () => {
  it('moves a future dose to the same wall-clock time', () => {
    const moved = moveTreatment(startTreatment(), NEW_YORK, noon);

    expect(findTask(moved, '01-12 21:00').dueAt).toBe('2027-01-13T02:00:00.000Z');
  });

  it('leaves a confirmed dose and adherence unchanged', () => {
    const now = parseMadridTime('01-12 22:00');
    const taken = takeDose(startTreatment(), '01-12 21:00');

    const moved = reconcileTreatment(moveTreatment(taken, TOKYO, now), now);

    expect(findTask(moved, '01-12 21:00')).toEqual(findTask(taken, '01-12 21:00'));
    expect(calculateAdherence(moved.tasks, now)).toEqual(calculateAdherence(taken.tasks, now));
  });

  it('does not repeat a past dose whose time is still ahead in the new zone', () => {
    const moved = reconcileTreatment(moveTreatment(startTreatment(), NEW_YORK, noon), noon);

    expect(findTask(moved, '01-12 09:00').dueAt).toBe('2027-01-12T08:00:00.000Z');
  });

  it('keeps a dose whose time has already passed in the new zone', () => {
    const now = parseMadridTime('01-12 17:00');

    const moved = reconcileTreatment(moveTreatment(startTreatment(), TOKYO, now), now);

    expect(findTask(moved, '01-12 21:00')).toMatchObject({
      status: 'pending',
      dueAt: '2027-01-12T20:00:00.000Z',
    });
  });

  it('cancels a dose that the next one precedes after crossing the date line', () => {
    const now = new Date('2027-01-12T18:00:00Z');
    const treatment = startTreatment({}, now, 'America/Los_Angeles');

    const moved = reconcileTreatment(moveTreatment(treatment, 'Pacific/Auckland', now), now);

    expect(findTask(moved, '01-12 21:00').status).toBe('cancelled');
  });

  it('reports the gap that a move to the east shortens', () => {
    expect(moveTasksToTimeZone(startTreatment().tasks, TOKYO, noon).shortenedGaps).toEqual([
      {
        medicationId: MEDICATION_ID,
        medicationName: 'Capecitabine',
        dueAt: '2027-01-12T12:00:00.000Z',
        previousGapMinutes: 720,
        gapMinutes: 240,
      },
    ]);
  });

  it('reports no gap for a move to the west', () => {
    expect(moveTasksToTimeZone(startTreatment().tasks, NEW_YORK, noon).shortenedGaps).toEqual([]);
  });

  it('keeps the instant of a visit', () => {
    const visit = createAppointmentTask(
      '7c0e2a44-5b1d-4f83-9a6e-1d2c3b4a5f60',
      'prescribed',
      {
        kind: 'checkup',
        title: 'Blood test',
        localDate: '2027-01-20',
        localTime: '17:00',
        location: '',
        notes: '',
      },
      MADRID,
    );

    expect(moveTasksToTimeZone([visit], TOKYO, noon).changedTasks).toMatchObject([
      { dueAt: visit.dueAt, localDate: '2027-01-21', localTime: '01:00' },
    ]);
  });
});
