import { describe, expect, it } from 'vitest';
import {
  changeTreatment,
  createDoseTimes,
  describeDay,
  findTask,
  parseMadridTime,
  setTreatmentStatus,
  startTreatment,
  takeDose,
  type Treatment,
} from './test/factories';
import {
  confirmDose,
  createDoseConfirmation,
  findDoseConflict,
  skipDose,
  undoDoseAnswer,
  type DoseConflict,
} from './doseAnswers';
import type { Task } from './taskSchemas';

const treatment = startTreatment();
const shownTask = findTask(treatment, '01-12 09:00');
const now = parseMadridTime('01-12 09:05');
const beforeDue = parseMadridTime('01-12 08:30');
const confirmation = createDoseConfirmation(shownTask, now.toISOString());
const reduction = { doseTimes: createDoseTimes(['09:00', '21:00'], 2) };

describe('confirmDose', () => {
  it('credits a confirmation after midnight to the previous day’s dose only', () => {
    const nightly = startTreatment({ doseTimes: createDoseTimes(['23:00']) });

    const taken = takeDose(nightly, '01-12 23:00', parseMadridTime('01-13 00:20'));

    expect(describeDay(taken, '01-12')).toEqual(['23:00 done']);
    expect(describeDay(taken, '01-13')).toEqual(['23:00 pending']);
  });

  it('replaces missed with the true intake time', () => {
    const context = { ...treatment, now: parseMadridTime('01-12 18:00') };

    const task = confirmDose({ ...shownTask, status: 'missed' }, confirmation, context);

    expect(task).toMatchObject({ status: 'done', doneAt: '2027-01-12T08:05:00.000Z' });
  });

  it('keeps the first intake time when confirmed twice', () => {
    const once = takeDose(treatment, '01-12 09:00');

    const task = findTask(takeDose(once, '01-12 09:00', now), '01-12 09:00');

    expect(task.doneAt).toBe('2027-01-12T08:00:00.000Z');
    expect(task.history).toHaveLength(2);
  });
});

describe('a confirmation of an outdated task', () => {
  function confirmAgainst(current: Treatment): { task: Task; conflict: DoseConflict | null } {
    const storedTask = current.tasks.find(task => task.id === shownTask.id) ?? null;
    const task = confirmDose(storedTask, confirmation, { ...current, now });
    return { task, conflict: findDoseConflict(storedTask, task, { ...current, now }) };
  }

  it.each(['held', 'stopped'] as const)('is stored with a conflict when %s', status => {
    const result = confirmAgainst(setTreatmentStatus(treatment, status, beforeDue));

    expect(result).toMatchObject({ task: { status: 'done' }, conflict: status });
  });

  it('stores the amount that was shown, with a conflict, when the dose changed', () => {
    const result = confirmAgainst(changeTreatment(treatment, reduction, beforeDue));

    expect(result).toMatchObject({ task: { dose: { quantity: 3 } }, conflict: 'changed' });
  });

  it('is stored without a conflict when only the time moved', () => {
    const doseTimes = createDoseTimes(['11:00', '21:00']);

    const result = confirmAgainst(changeTreatment(treatment, { doseTimes }, beforeDue));

    expect(result).toMatchObject({ task: { status: 'done' }, conflict: null });
  });

  it.each([
    ['01-12 09:05', null],
    ['01-12 15:00', 'held'],
  ])(
    'reports a dose missed before a 14:00 hold and taken at %s as %s',
    (time, expectedConflict) => {
      const held = setTreatmentStatus(treatment, 'held', parseMadridTime('01-12 14:00'));

      const doneTask = findTask(
        takeDose(held, '01-12 09:00', parseMadridTime(time)),
        '01-12 09:00',
      );

      expect(findDoseConflict(shownTask, doneTask, { ...held, now })).toBe(expectedConflict);
    },
  );

  it('creates the task when none is stored', () => {
    const result = confirmAgainst({ ...treatment, tasks: [] });

    expect(result.task).toMatchObject({ id: shownTask.id, status: 'done' });
  });
});

describe('skipDose', () => {
  const skip = { reason: 'side_effects', note: 'Nausea' } as const;

  it('stores the reason and the note', () => {
    expect(skipDose(shownTask, skip, now)).toMatchObject({
      status: 'skipped',
      skipReason: 'side_effects',
      notes: 'Nausea',
    });
  });

  it.each(['done', 'cancelled'] as const)('leaves a %s dose as it is', status => {
    expect(skipDose({ ...shownTask, status }, skip, now).status).toBe(status);
  });
});

describe('undoDoseAnswer', () => {
  const taken = takeDose(treatment, '01-12 09:00');

  function undoMorningDose(current: Treatment): Task {
    return undoDoseAnswer(findTask(current, '01-12 09:00'), { ...current, now });
  }

  it('makes the dose pending again', () => {
    expect(undoMorningDose(taken)).toMatchObject({ status: 'pending', doneAt: null });
  });

  it('keeps the withdrawn intake in the history', () => {
    expect(undoMorningDose(taken).history).toMatchObject([
      { action: 'taken', takenAt: '2027-01-12T08:00:00.000Z' },
      { action: 'undone', occurredAt: '2027-01-12T08:05:00.000Z' },
    ]);
  });

  it('does not ask for a dose that has been held since', () => {
    const task = undoMorningDose(setTreatmentStatus(taken, 'held', now));

    expect(task).toMatchObject({ status: 'cancelled', cancelReason: 'held' });
  });

  it('asks for the current amount when the dose has changed since', () => {
    expect(undoMorningDose(changeTreatment(taken, reduction, now)).dose?.quantity).toBe(2);
  });

  it('cancels an as-needed intake', () => {
    const intake = { ...findTask(taken, '01-12 09:00'), isAsNeeded: true };

    expect(undoDoseAnswer(intake, { ...taken, now }).status).toBe('cancelled');
  });
});
