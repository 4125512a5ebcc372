const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Doubles from 1 s to 60 s with each consecutive failure. `jitter`, from 0 to 1, shortens the delay
 * by up to half, so that clients do not all return at the same instant after an outage.
 */
export function getRetryDelayMs(failureCount: number, jitter: number = Math.random()): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (1 - jitter / 2);
}
