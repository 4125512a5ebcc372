import { describe, expect, it } from 'vitest';
import { MADRID } from './test/factories';
import { generateDoseOccurrences, type DoseSchedule } from './occurrences';

function listDueTimes(timesOfDay: string[], fromDate: string, toDate = fromDate): string[] {
  return generateDoseOccurrences(
    { startDate: '2027-01-12', timesOfDay },
    { fromDate, toDate },
    MADRID,
  ).map(occurrence => occurrence.dueAt);
}

function listFebruaryDays(schedule: Partial<DoseSchedule>): number[] {
  return generateDoseOccurrences(
    { startDate: '2027-02-01', timesOfDay: ['09:00'], ...schedule },
    { fromDate: '2027-02-01', toDate: '2027-02-28' },
    MADRID,
  ).map(occurrence => Number(occurrence.localDate.slice(8)));
}

describe('generateDoseOccurrences', () => {
  it('keeps the wall-clock time across the spring clock change', () => {
    expect(listDueTimes(['09:00'], '2027-03-27', '2027-03-28')).toEqual([
      '2027-03-27T08:00:00.000Z',
      '2027-03-28T07:00:00.000Z',
    ]);
  });

  it('moves a skipped time forward by the gap', () => {
    expect(listDueTimes(['02:30'], '2027-03-28')).toEqual(['2027-03-28T01:30:00.000Z']);
  });

  it('takes the first occurrence of a repeated time', () => {
    expect(listDueTimes(['02:30', '09:00'], '2027-10-31')).toEqual([
      '2027-10-31T00:30:00.000Z',
      '2027-10-31T08:00:00.000Z',
    ]);
  });

  it('keeps both doses when a skipped time lands on another time of day', () => {
    expect(listDueTimes(['02:30', '03:30'], '2027-03-28')).toHaveLength(2);
  });

  it('lists a dose just after midnight first under its own local date', () => {
    const [first] = generateDoseOccurrences(
      { startDate: '2027-01-12', timesOfDay: ['12:00', '00:30'] },
      { fromDate: '2027-01-11', toDate: '2027-01-12' },
      MADRID,
    );

    expect(first).toEqual({
      localDate: '2027-01-12',
      localTime: '00:30',
      dueAt: '2027-01-11T23:30:00.000Z',
    });
  });

  it('generates one dose for a time that is listed twice', () => {
    expect(listDueTimes(['09:00', '09:00'], '2027-01-12')).toHaveLength(1);
  });

  it('returns nothing for a reversed range', () => {
    expect(listDueTimes(['09:00'], '2027-01-20', '2027-01-15')).toEqual([]);
  });

  it('includes startDate and endDate', () => {
    expect(listFebruaryDays({ startDate: '2027-02-04', endDate: '2027-02-06' })).toEqual([4, 5, 6]);
  });

  it('counts cycle days from startDate when the range begins mid-cycle', () => {
    const cycle = { lengthDays: 28, doseDays: [1, 8, 15] };

    expect(listFebruaryDays({ startDate: '2027-01-20', cycle })).toEqual([3, 17, 24]);
  });

  it('selects ISO weekdays', () => {
    expect(listFebruaryDays({ weekdays: [1, 7], endDate: '2027-02-14' })).toEqual([1, 7, 8, 14]);
  });

  it('omits the times before firstDoseTime on startDate only', () => {
    const days = listFebruaryDays({
      timesOfDay: ['09:00', '21:00'],
      firstDoseTime: '21:00',
      endDate: '2027-02-02',
    });

    expect(days).toEqual([1, 2, 2]);
  });
});
