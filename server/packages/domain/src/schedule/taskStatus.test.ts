import { describe, expect, it } from 'vitest';
import { findTask, parseMadridTime, startTreatment } from './test/factories';
import type { Task } from './taskSchemas';
import { getDayStatus, getTaskStatus } from './taskStatus';

const treatment = startTreatment();
const morningDose = findTask(treatment, '01-12 09:00');
const eveningDose = findTask(treatment, '01-12 21:00');
const takenDose: Task = { ...morningDose, status: 'done' };

describe('getTaskStatus', () => {
  it.each([
    ['01-12 10:00', 'pending'],
    ['01-12 12:00', 'pending'],
    ['01-12 12:01', 'missed'],
  ])('at %s reports an unanswered 09:00 dose as %s', (time, expectedStatus) => {
    expect(getTaskStatus(morningDose, parseMadridTime(time))).toBe(expectedStatus);
  });

  it('applies the same limit to a postponed dose', () => {
    const task: Task = { ...morningDose, status: 'postponed' };

    expect(getTaskStatus(task, parseMadridTime('01-12 12:01'))).toBe('missed');
  });

  it('never reports a cancelled dose as missed', () => {
    const task: Task = { ...morningDose, status: 'cancelled' };

    expect(getTaskStatus(task, parseMadridTime('01-13 12:00'))).toBe('cancelled');
  });

  it('never reports a visit as missed', () => {
    const task: Task = { ...morningDose, kind: 'appointment' };

    expect(getTaskStatus(task, parseMadridTime('02-01 12:00'))).toBe('pending');
  });
});

describe('getDayStatus', () => {
  const afternoon = parseMadridTime('01-12 12:01');
  const nextDay = parseMadridTime('01-13 12:00');

  it('is none before anything is answered', () => {
    expect(getDayStatus([morningDose, eveningDose], parseMadridTime('01-12 10:00'))).toBe('none');
  });

  it('is missed as soon as one dose is missed', () => {
    expect(getDayStatus([morningDose, eveningDose], afternoon)).toBe('missed');
  });

  it('is partial while a task remains', () => {
    expect(getDayStatus([takenDose, eveningDose], afternoon)).toBe('partial');
  });

  it('is partial when a dose was skipped', () => {
    expect(getDayStatus([takenDose, { ...eveningDose, status: 'skipped' }], nextDay)).toBe(
      'partial',
    );
  });

  it('is partial rather than missed when only a measurement was missed', () => {
    expect(getDayStatus([takenDose, { ...eveningDose, kind: 'measure' }], nextDay)).toBe('partial');
  });

  it('is done when the remaining dose was cancelled', () => {
    expect(getDayStatus([takenDose, { ...eveningDose, status: 'cancelled' }], nextDay)).toBe(
      'done',
    );
  });

  it('ignores as-needed intakes', () => {
    expect(getDayStatus([{ ...takenDose, isAsNeeded: true }], nextDay)).toBe('none');
  });
});
