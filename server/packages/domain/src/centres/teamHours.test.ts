import { expect, it } from 'vitest';
import { isWithinTeamHours } from './teamHours';

const centre = {
  timeZone: 'Europe/Madrid',
  teamHours: { weekdays: [1, 2, 3, 4, 5], opensAt: '08:00', closesAt: '15:00' },
};

it.each([
  ['2027-01-12T07:59:00+01:00', false],
  ['2027-01-12T08:00:00+01:00', true],
  ['2027-01-12T15:00:00+01:00', false],
  ['2027-01-16T10:00:00+01:00', false],
])('at %s returns %s', (time, expectedResult) => {
  expect(isWithinTeamHours(centre, new Date(time))).toBe(expectedResult);
});
