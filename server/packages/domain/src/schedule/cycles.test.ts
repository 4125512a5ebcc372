import { describe, expect, it } from 'vitest';
import { createMedicationInput } from './test/factories';
import { calculateCycleEndDate, formatDoseDays, getCycleDay, parseDoseDays } from './cycles';

const plan = createMedicationInput({ regimen: { type: 'onOff', daysOn: 14, daysOff: 7 } });

describe('getCycleDay', () => {
  it('numbers the cycle and the day from startDate', () => {
    expect(getCycleDay(plan, '2027-03-03')).toMatchObject({ cycleNumber: 3, dayNumber: 9 });
  });

  it('starts at firstCycleNumber', () => {
    expect(getCycleDay({ ...plan, firstCycleNumber: 4 }, '2027-02-02')?.cycleNumber).toBe(5);
  });

  it('gives the next rest date on a dose day', () => {
    expect(getCycleDay(plan, '2027-01-25')).toMatchObject({
      isRestDay: false,
      nextRestDate: '2027-01-26',
    });
  });

  it('gives the next dose date on a rest day', () => {
    expect(getCycleDay(plan, '2027-01-26')).toMatchObject({
      isRestDay: true,
      nextDoseDate: '2027-02-02',
    });
  });

  it('has no next dose date in the rest days of the last cycle', () => {
    expect(getCycleDay({ ...plan, endDate: '2027-02-01' }, '2027-01-26')?.nextDoseDate).toBeNull();
  });

  it('returns null before startDate', () => {
    expect(getCycleDay(plan, '2027-01-11')).toBeNull();
  });

  it('returns null for a daily regimen', () => {
    expect(getCycleDay(createMedicationInput(), '2027-01-12')).toBeNull();
  });
});

describe('calculateCycleEndDate', () => {
  it('returns the day before the following cycle would start', () => {
    const cycle = { lengthDays: 21, doseDays: [1] };

    expect(calculateCycleEndDate('2027-01-12', cycle, 2)).toBe('2027-02-22');
  });
});

describe('parseDoseDays', () => {
  it.each([
    ['1-5, 8-12', [1, 2, 3, 4, 5, 8, 9, 10, 11, 12]],
    ['15 8;1', [1, 8, 15]],
    ['1 – 3, 2,', [1, 2, 3]],
  ])('parses %j', (text, expectedDays) => {
    expect(parseDoseDays(text)).toEqual(expectedDays);
  });

  it.each(['', '0', '5-1', '1-', '1.5', 'one', '1-999'])('returns null for %j', text => {
    expect(parseDoseDays(text)).toBeNull();
  });
});

describe('formatDoseDays', () => {
  it('joins consecutive days into ranges', () => {
    expect(formatDoseDays([8, 1, 2, 3, 15, 16])).toBe('1–3, 8, 15–16');
  });
});
