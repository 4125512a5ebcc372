export const IDLE_TIMEOUT_MS = 30 * 60_000;

const STORAGE_KEY = 'senda.lastActivityAt';
const CHECK_INTERVAL_MS = 5_000;
const WRITE_INTERVAL_MS = 1_000;
// Not `scroll`, which an arriving message causes too.
const ACTIVITY_EVENTS = ['keydown', 'pointerdown', 'pointermove', 'wheel'];

const listeners = new Set<() => void>();

function getIdleMs(): number {
  return Date.now() - Number(localStorage.getItem(STORAGE_KEY));
}

function isLocked(): boolean {
  // Negated so that an unreadable value locks, and absolute so that a clock set back does.
  return !(Math.abs(getIdleMs()) < IDLE_TIMEOUT_MS);
}

function storeActivityTime(timeMs: number): void {
  localStorage.setItem(STORAGE_KEY, String(timeMs));
  listeners.forEach(listener => listener());
}

function recordActivity(): void {
  if (!isLocked() && Math.abs(getIdleMs()) >= WRITE_INTERVAL_MS) {
    storeActivityTime(Date.now());
  }
}

function subscribeToLock(listener: () => void): () => void {
  const controller = new AbortController();
  const options = { signal: controller.signal, passive: true, capture: true };
  ACTIVITY_EVENTS.forEach(event => window.addEventListener(event, () => recordActivity(), options));
  window.addEventListener('storage', listener, options);
  document.addEventListener('visibilitychange', listener, options);
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  listeners.add(listener);
  return () => {
    controller.abort();
    clearInterval(timer);
    listeners.delete(listener);
  };
}

/** The last activity is in localStorage, so tabs share the lock and a reload does not lift it. */
export const idleLock = {
  isLocked,
  subscribe: subscribeToLock,
  /** Starts the idle period in a browser that has stored no activity. */
  start: (): void => storeActivityTime(Number(localStorage.getItem(STORAGE_KEY) ?? Date.now())),
  lock: (): void => storeActivityTime(0),
  unlock: (): void => storeActivityTime(Date.now()),
};
