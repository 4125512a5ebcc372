import type { Clock } from '../src/clock';

export interface AdjustableClock extends Clock {
  isFrozen: () => boolean;
  /** Sets the time, or with null returns to the system's. A frozen clock does not advance. */
  setTime: (time: Date | string | null, options?: { isFrozen: boolean }) => void;
  advanceBy: (durationMs: number) => void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  let frozenTimeMs: number | null = null;

  const clock: AdjustableClock = {
    now: () => new Date(frozenTimeMs ?? Date.now() + offsetMs),
    isFrozen: () => frozenTimeMs !== null,
    setTime: (time, { isFrozen } = { isFrozen: clock.isFrozen() }) => {
      const timeMs = time === null ? Date.now() : new Date(time).getTime();
      offsetMs = timeMs - Date.now();
      frozenTimeMs = isFrozen ? timeMs : null;
    },
    advanceBy: durationMs => clock.setTime(new Date(clock.now().getTime() + durationMs)),
  };
  return clock;
}
