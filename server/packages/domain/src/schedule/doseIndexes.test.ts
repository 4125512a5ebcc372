import { describe, expect, it } from 'vitest';
import { assignDoseIndexes } from './doseIndexes';
import { createDoseTimes } from './test/factories';

describe('assignDoseIndexes', () => {
  const previousTimes = assignDoseIndexes([], createDoseTimes(['09:00', '21:00']));

  it.each([
    [
      ['11:00', '21:00'],
      [0, 1],
    ],
    [['20:00'], [1]],
    [
      ['08:00', '14:00', '22:00'],
      [0, 2, 1],
    ],
  ])('maps 09:00 and 21:00 changed to %j onto indexes %j', (times, expectedIndexes) => {
    const doseTimes = assignDoseIndexes(previousTimes, createDoseTimes(times));

    expect(doseTimes.map(doseTime => doseTime.doseIndex)).toEqual(expectedIndexes);
  });
});
