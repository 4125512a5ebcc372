const TICK_INTERVAL_MS = 15_000;
/** The Date header has a resolution of one second, and arrives after the network's delay. */
const OFFSET_TOLERANCE_MS = 5_000;

export interface ServerClock {
  now: () => Date;
  /** Corrects the clock from a response's `Date` header. */
  synchronize: (dateHeader: string) => void;
  /** The time of the last tick: a stable value for rendering. */
  getSnapshot: () => Date;
  subscribe: (listener: () => void) => () => void;
}

/** Follows the server's time, so that a workstation's wrong clock cannot hide an overdue alert. */
export function createServerClock(): ServerClock {
  const listeners = new Set<() => void>();
  let offsetMs = 0;
  let snapshot = new Date();
  let timer: ReturnType<typeof setInterval> | undefined;

  function getTime(): Date {
    return new Date(Date.now() + offsetMs);
  }

  function publishTime(): void {
    snapshot = getTime();
    listeners.forEach(listener => listener());
  }

  return {
    now: getTime,
    getSnapshot: () => snapshot,
    synchronize(dateHeader) {
      const measuredOffsetMs = Date.parse(dateHeader) - Date.now();
      if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) {
        offsetMs = measuredOffsetMs;
        publishTime();
      }
    },
    subscribe(listener) {
      if (listeners.size === 0) {
        snapshot = getTime();
        timer = setInterval(publishTime, TICK_INTERVAL_MS);
      }
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          clearInterval(timer);
        }
      };
    },
  };
}

export const serverClock = createServerClock();
