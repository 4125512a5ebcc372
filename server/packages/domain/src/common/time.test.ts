import { describe, expect, it } from 'vitest';
import { addDays, getIsoWeekday, resolveClientTime, toInstant } from './time';

describe('resolveClientTime', () => {
  const receivedAt = new Date('2027-01-12T10:00:00.000Z');

  it.each(['2027-01-12T10:05:00.000Z', '2026-01-12T10:00:00.000Z'])('keeps %s', time => {
    expect(resolveClientTime(time, receivedAt)).toEqual({ time, isTimeUncertain: false });
  });

  it.each(['2027-01-12T10:05:00.001Z', '2026-01-12T09:59:59.999Z'])(
    'replaces %s with the receipt time',
    time => {
      expect(resolveClientTime(time, receivedAt)).toEqual({
        time: receivedAt.toISOString(),
        isTimeUncertain: true,
      });
    },
  );
});

it('adds calendar days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('numbers Sunday as weekday 7', () => {
  expect(getIsoWeekday('2027-01-10')).toBe(7);
});

it('knows summer time two years ahead; otherwise upgrade moment-timezone', () => {
  const year = new Date().getUTCFullYear() + 2;

  expect(toInstant(`${year}-07-01`, '09:00', 'Europe/Madrid')).toBe(`${year}-07-01T07:00:00.000Z`);
});
