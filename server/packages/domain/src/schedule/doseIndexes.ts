import type { DoseTime, DoseTimeInput } from './medicationSchemas';

export function convertTimeToMinutes(localTime: string): number {
  return Number(localTime.slice(0, 2)) * 60 + Number(localTime.slice(3));
}

/**
 * Gives each input the `doseIndex` of the nearest previous time, and the lowest free index when
 * none is left. Clients never choose an index, so deleting 09:00 and adding 11:00 is a move of the
 * same dose rather than a second one.
 */
export function assignDoseIndexes(
  previousTimes: readonly DoseTime[],
  inputs: readonly DoseTimeInput[],
): DoseTime[] {
  const candidates = inputs
    .flatMap(({ time }) =>
      previousTimes.map(previous => ({
        time,
        doseIndex: previous.doseIndex,
        distance: Math.abs(convertTimeToMinutes(time) - convertTimeToMinutes(previous.time)),
      })),
    )
    .sort((first, second) => first.distance - second.distance);

  const indexesByTime = new Map<string, number>();
  const usedIndexes = new Set<number>();
  for (const { time, doseIndex } of candidates) {
    if (!indexesByTime.has(time) && !usedIndexes.has(doseIndex)) {
      indexesByTime.set(time, doseIndex);
      usedIndexes.add(doseIndex);
    }
  }

  function claimFreeIndex(): number {
    let doseIndex = 0;
    while (usedIndexes.has(doseIndex)) {
      doseIndex += 1;
    }
    usedIndexes.add(doseIndex);
    return doseIndex;
  }

  return [...inputs]
    .sort((first, second) => first.time.localeCompare(second.time))
    .map(({ time, quantity, extraUnits }) => ({
      doseIndex: indexesByTime.get(time) ?? claimFreeIndex(),
      time,
      quantity,
      extraUnits: extraUnits ?? null,
    }));
}
