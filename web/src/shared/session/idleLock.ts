export const IDLE_TIMEOUT_MS = 30 * 60_000;

const CHECK_INTERVAL_MS = 5_000;
const WRITE_INTERVAL_MS = 1_000;
// Not `scroll`, which an arriving message causes too.
const ACTIVITY_EVENTS = ['keydown', 'pointerdown', 'pointermove', 'wheel'];

const listeners = new Set<() => void>();
let storageKey = '';

function getIdleMs(): number {
  return Date.now() - Number(localStorage.getItem(storageKey));
}

function isLocked(): boolean {
  // Negated so that an unreadable value locks, and absolute so that a clock set back does.
  return !(Math.abs(getIdleMs()) < IDLE_TIMEOUT_MS);
}

function storeActivityTime(timeMs: number): void {
  localStorage.setItem(storageKey, String(timeMs));
  listeners.forEach(listener => listener());
}

function recordActivity(): void {
  if (!isLocked() && Math.abs(getIdleMs()) >= WRITE_INTERVAL_MS) {
    storeActivityTime(Date.now());
  }
}

/** Each user has a lock of their own, so that one who signs in does not unlock another's tab. */
function startLock(userId: string): void {
  storageKey = `senda.lastActivityAt.${userId}`;
  storeActivityTime(Number(localStorage.getItem(storageKey) ?? Date.now()));
}

export function subscribeToActivity(listener: () => void): () => void {
  const controller = new AbortController();
  const options = { signal: controller.signal, passive: true, capture: true };
  ACTIVITY_EVENTS.forEach(event => window.addEventListener(event, () => listener(), options));
  return () => controller.abort();
}

function subscribeToLock(listener: () => void): () => void {
  const controller = new AbortController();
  const options = { signal: controller.signal };
  const stopRecording = subscribeToActivity(recordActivity);
  window.addEventListener('storage', listener, options);
  document.addEventListener('visibilitychange', listener, options);
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  listeners.add(listener);
  return () => {
    controller.abort();
    stopRecording();
    clearInterval(timer);
    listeners.delete(listener);
  };
}

/** The last activity is in localStorage, so tabs share the lock and a reload does not lift it. */
export const idleLock = {
  isLocked,
  subscribe: subscribeToLock,
  start: startLock,
  lock: (): void => storeActivityTime(0),
  unlock: (): void => storeActivityTime(Date.now()),
};
