import { describe, expect, it } from 'vitest';
import { findTask, parseMadridTime, startTreatment } from './test/factories';
import { listPostponeOptions, postponeDose } from './postponement';

const task = findTask(startTreatment(), '01-12 09:00');

describe('postponeDose', () => {
  it('moves the reminder and keeps dueAt', () => {
    expect(postponeDose(task, 30, parseMadridTime('01-12 09:10'))).toMatchObject({
      status: 'postponed',
      dueAt: task.dueAt,
      remindAt: parseMadridTime('01-12 09:40').toISOString(),
    });
  });

  it('counts from dueAt when the dose is not due yet', () => {
    const postponedTask = postponeDose(task, 15, parseMadridTime('01-12 08:10'));

    expect(postponedTask?.remindAt).toBe(parseMadridTime('01-12 09:15').toISOString());
  });

  it('allows a second postponement', () => {
    const onceTask = { ...task, postponeCount: 1 };

    expect(postponeDose(onceTask, 15, parseMadridTime('01-12 09:20'))?.postponeCount).toBe(2);
  });

  it('refuses a third postponement', () => {
    const twiceTask = { ...task, postponeCount: 2 };

    expect(postponeDose(twiceTask, 15, parseMadridTime('01-12 09:40'))).toBeNull();
  });

  it('refuses a dose that is already taken', () => {
    expect(
      postponeDose({ ...task, status: 'done' }, 15, parseMadridTime('01-12 09:10')),
    ).toBeNull();
  });
});

describe('listPostponeOptions', () => {
  it('disallows the options that pass the 3 h limit', () => {
    const options = listPostponeOptions(task, parseMadridTime('01-12 11:20'));

    expect(options.map(option => option.isAllowed)).toEqual([true, true, false]);
  });
});
