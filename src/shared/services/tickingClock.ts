import { MINUTE_MS } from '@senda/domain';
import type { Clock } from './clock';

/**
 * Builds a `Clock` whose listeners share one timer, so that they all render in one batch.
 * `subscribeToJumps` reports moments at which the time may have changed by more than it should.
 */
export function createTickingClock(
  getNow: () => Date,
  subscribeToJumps: (listener: () => void) => unknown,
): Clock {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    clearTimeout(timer);
    if (listeners.size > 0) {
      timer = setTimeout(notifyListeners, MINUTE_MS - (getNow().getTime() % MINUTE_MS));
    }
  }

  function notifyListeners(): void {
    scheduleTick();
    [...listeners].forEach(listener => listener());
  }

  subscribeToJumps(notifyListeners);

  return {
    now: getNow,
    subscribe: listener => {
      listeners.add(listener);
      if (listeners.size === 1) {
        scheduleTick();
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          clearTimeout(timer);
        }
      };
    },
  };
}
