import { describe, expect, it } from 'vitest';
import { getMonthStart, getWeekRange, listMonthWeeks } from './calendar';

describe('calendar', () => {
  it.each([
    [1, '2027-01-11'],
    [7, '2027-01-17'],
  ])(
    'with firstWeekday %i starts the week of Sunday 17 January on %s',
    (firstWeekday, expectedDate) => {
      expect(getWeekRange('2027-01-17', firstWeekday).fromDate).toBe(expectedDate);
    },
  );

  it('does not skip February when stepping from 31 January', () => {
    expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
  });

  it('pads a month to whole weeks', () => {
    const dates = listMonthWeeks('2027-05-10', 1).flat();

    expect([dates.at(0), dates.at(-1)]).toEqual(['2027-04-26', '2027-06-06']);
  });
});
