import { describe, expect, it } from 'vitest';
import {
  changeTreatment,
  createDoseTimes,
  describeDay,
  findTask,
  parseMadridTime,
  reconcileTreatment,
  setTreatmentStatus,
  startTreatment,
  takeDose,
  type Treatment,
} from './test/factories';
import { listDatesInRange } from './occurrences';
import { reconcileDoseTasks } from './reconciliation';
import { getTaskStatus } from './taskStatus';

const ON_14_OFF_7 = { type: 'onOff', daysOn: 14, daysOff: 7 } as const;

function listDoseDates({ tasks }: Treatment, toDate: string): string[] {
  const dates = tasks.filter(task => task.status !== 'cancelled').map(task => task.localDate);
  return [...new Set(dates)].filter(date => date <= toDate);
}

function changeTimes(treatment: Treatment, times: string[], changedAt: string): Treatment {
  const doseTimes = createDoseTimes(times);
  return changeTreatment(treatment, { doseTimes }, parseMadridTime(changedAt));
}

describe('a new medication', () => {
  it('has tasks through 60 days ahead', () => {
    expect(startTreatment().tasks.at(-1)?.localDate).toBe('2027-03-13');
  });

  it('gets all of today’s times when it starts today, at any hour', () => {
    const treatment = startTreatment({}, parseMadridTime('01-12 22:00'));

    expect(describeDay(treatment, '01-12')).toEqual(['09:00 pending', '21:00 pending']);
  });

  it('begins at the first dose that the prescriber picked', () => {
    const treatment = startTreatment({ firstDoseTime: '21:00' });

    expect(describeDay(treatment, '01-12')).toEqual(['21:00 pending']);
  });

  it('asks for no past dose when it started before today', () => {
    const { tasks } = startTreatment({ startDate: '2027-01-05' }, parseMadridTime('01-12 10:00'));

    expect(tasks.find(task => task.status === 'pending')?.dueAt).toBe('2027-01-12T20:00:00.000Z');
  });

  it('counts a cycle from a future start date', () => {
    const treatment = startTreatment(
      { regimen: ON_14_OFF_7, startDate: '2027-03-15' },
      parseMadridTime('03-10 12:00'),
    );

    expect(listDoseDates(treatment, '2027-04-05')).toEqual([
      ...listDatesInRange({ fromDate: '2027-03-15', toDate: '2027-03-28' }),
      '2027-04-05',
    ]);
  });

  it('gives each time of day its own dose', () => {
    const doseTimes = [...createDoseTimes(['09:00'], 4), ...createDoseTimes(['21:00'], 3)];

    const { tasks } = startTreatment({ doseTimes });

    expect(tasks.slice(0, 4).map(task => task.dose?.quantity)).toEqual([4, 3, 4, 3]);
  });

  it('asks for one step of a dose reduction on each date', () => {
    const doseTimes = createDoseTimes(['09:00'], 1);
    const steps = [
      { doseTimes, strength: '40 mg', startDate: '2027-02-01', endDate: '2027-02-03' },
      { doseTimes, strength: '30 mg', startDate: '2027-02-04', endDate: '2027-02-10' },
    ];

    const doses = steps
      .flatMap(step => startTreatment(step).tasks)
      .filter(task => ['2027-02-03', '2027-02-04'].includes(task.localDate))
      .map(task => `${task.localDate} ${task.dose?.strength}`);

    expect(doses).toEqual(['2027-02-03 40 mg', '2027-02-04 30 mg']);
  });

  it('has no tasks when it is taken as needed', () => {
    const regimen = { type: 'asNeeded', quantity: 1, maxPerDay: 2 } as const;

    expect(startTreatment({ regimen, doseTimes: [] }).tasks).toEqual([]);
  });
});

describe('extending the horizon', () => {
  it('adds only the new last day', () => {
    const { medication, tasks, patient } = startTreatment();

    const added = reconcileDoseTasks(medication, tasks, patient, parseMadridTime('01-13 00:05'));

    expect(added.map(task => task.localDate)).toEqual(['2027-03-14', '2027-03-14']);
  });

  it('applies a queued change to the days that were added after it was made', () => {
    const extended = reconcileTreatment(startTreatment(), parseMadridTime('01-15 00:05'));

    const treatment = changeTimes(extended, ['10:00', '22:00'], '01-12 08:30');

    expect(describeDay(treatment, '03-16')).toEqual(['10:00 pending', '22:00 pending']);
  });
});

describe('a change of dose', () => {
  const reduction = { doseTimes: createDoseTimes(['09:00', '21:00'], 2) };

  it('keeps taken doses done at the amount that they had', () => {
    const taken = [
      '01-12 09:00',
      '01-12 21:00',
      '01-13 09:00',
      '01-13 21:00',
      '01-14 09:00',
    ].reduce((treatment, scheduledTime) => takeDose(treatment, scheduledTime), startTreatment());

    const { tasks } = changeTreatment(taken, reduction, parseMadridTime('01-14 10:00'));

    expect(tasks.slice(0, 6).map(task => `${task.status} ${task.dose?.quantity}`)).toEqual([
      ...Array<string>(5).fill('done 3'),
      'pending 2',
    ]);
  });

  it('keeps the amount of a missed dose', () => {
    const treatment = changeTreatment(startTreatment(), reduction, parseMadridTime('01-12 12:01'));

    expect(findTask(treatment, '01-12 09:00').dose?.quantity).toBe(3);
  });

  it('applies to a dose that is due and still open', () => {
    const treatment = changeTreatment(startTreatment(), reduction, parseMadridTime('01-12 09:30'));

    expect(findTask(treatment, '01-12 09:00').dose?.quantity).toBe(2);
  });
});

describe('a change of time', () => {
  it('adds no second dose today after the first was taken', () => {
    const taken = takeDose(startTreatment(), '01-12 09:00');

    const treatment = changeTimes(taken, ['11:00', '21:00'], '01-12 10:00');

    expect(describeDay(treatment, '01-12')).toEqual(['09:00 done', '21:00 pending']);
    expect(describeDay(treatment, '01-13')).toEqual(['11:00 pending', '21:00 pending']);
  });

  it('does not ask again for a missed dose', () => {
    const treatment = changeTimes(startTreatment(), ['15:00', '21:00'], '01-12 13:00');

    const task = findTask(treatment, '01-12 09:00');

    expect(getTaskStatus(task, parseMadridTime('01-12 15:00'))).toBe('missed');
  });

  it('moves today’s dose when both times are still ahead', () => {
    const treatment = changeTimes(startTreatment(), ['09:00', '20:00'], '01-12 10:00');

    expect(describeDay(treatment, '01-12')).toEqual(['09:00 pending', '20:00 pending']);
  });

  it('keeps today’s dose when its new time has passed', () => {
    const treatment = changeTimes(startTreatment(), ['09:00', '18:00'], '01-12 19:00');

    expect(describeDay(treatment, '01-12')).toEqual(['09:00 pending', '21:00 pending']);
  });

  it('adds no dose for a time that had passed when the medication was entered', () => {
    const entered = startTreatment({ startDate: '2027-01-05' }, parseMadridTime('01-12 10:00'));

    const treatment = changeTimes(entered, ['11:00', '21:00'], '01-12 10:05');

    expect(describeDay(treatment, '01-12')).toEqual(['21:00 pending']);
  });

  it('adds no dose when a taken time is removed and another is added later', () => {
    const removed = changeTimes(
      takeDose(startTreatment(), '01-12 09:00'),
      ['21:00'],
      '01-12 10:00',
    );

    const treatment = changeTimes(removed, ['11:00', '21:00'], '01-12 10:05');

    expect(describeDay(treatment, '01-12')).toEqual(['09:00 done', '21:00 pending']);
  });
});

describe('a hold', () => {
  const held = setTreatmentStatus(
    startTreatment({ regimen: ON_14_OFF_7 }),
    'held',
    parseMadridTime('01-13 09:30'),
  );

  it('cancels the open dose and every later one, and keeps the missed ones', () => {
    expect(listDoseDates(held, '2027-12-31')).toEqual(['2027-01-12']);
  });

  it('ends with the next future dose when resumed', () => {
    const resumed = setTreatmentStatus(held, 'active', parseMadridTime('01-20 09:30'));

    expect(describeDay(resumed, '01-20')).toEqual(['21:00 pending']);
  });

  it('does not extend the cycle', () => {
    const resumed = setTreatmentStatus(held, 'active', parseMadridTime('01-25 08:00'));

    expect(listDoseDates(resumed, '2027-02-02')).toEqual([
      '2027-01-12',
      '2027-01-25',
      '2027-02-02',
    ]);
  });

  it('outlasts a change', () => {
    const changed = changeTimes(held, ['10:00'], '01-14 08:00');

    expect(describeDay(changed, '01-15')).toEqual([]);
  });

  it('can be resumed after the stored horizon has passed', () => {
    const resumed = setTreatmentStatus(held, 'active', parseMadridTime('04-06 08:00'));

    expect(describeDay(resumed, '04-06')).toEqual(['09:00 pending', '21:00 pending']);
  });
});

describe('a stop', () => {
  it('cancels tonight’s dose and keeps the morning’s in history', () => {
    const taken = takeDose(startTreatment(), '01-12 09:00');

    const stopped = setTreatmentStatus(taken, 'stopped', parseMadridTime('01-12 12:00'));

    expect(describeDay(stopped, '01-12')).toEqual(['09:00 done']);
  });
});

describe('a patient’s pause', () => {
  function setPatientStatus(
    treatment: Treatment,
    status: 'active' | 'paused',
    time: string,
  ): Treatment {
    const patient = { ...treatment.patient, status };
    return reconcileTreatment({ ...treatment, patient }, parseMadridTime(time));
  }

  it('cancels the doses until the patient is active again', () => {
    const paused = setPatientStatus(startTreatment(), 'paused', '01-12 08:30');

    const treatment = setPatientStatus(paused, 'active', '01-15 08:00');

    expect(listDoseDates(treatment, '2027-01-16')).toEqual(['2027-01-15', '2027-01-16']);
  });

  it('does not resume a held medication when it ends', () => {
    const held = setTreatmentStatus(startTreatment(), 'held', parseMadridTime('01-12 08:10'));
    const paused = setPatientStatus(held, 'paused', '01-12 08:30');

    const treatment = setPatientStatus(paused, 'active', '01-15 08:00');

    expect(listDoseDates(treatment, '2027-12-31')).toEqual([]);
  });
});
