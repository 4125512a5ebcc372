import { expect, it } from 'vitest';
import { calculateAge } from './age';

it.each([
  ['1954-03-17', '2027-03-16', 72],
  ['1954-03-17', '2027-03-17', 73],
  ['1952-02-29', '2027-02-28', 74],
  ['1952-02-29', '2027-03-01', 75],
])('a person born on %s is, on %s, %i', (birthDate, today, expectedAge) => {
  expect(calculateAge(birthDate, today)).toBe(expectedAge);
});
