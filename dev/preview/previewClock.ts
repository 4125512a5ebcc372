import { HOUR_MS } from '@senda/domain';
import type { Clock } from '../../src/shared/services';
import { createTickingClock } from '../../src/shared/services/tickingClock';
import { createStoredSetting, type Setting } from './setting';

/** The body of `GET` and `PUT /dev/clock`. A null `now` is the real time. */
interface ServerClock {
  now: string | null;
  isFrozen: boolean;
}

interface ClockAdjustment {
  offsetMs: number;
  frozenAt: string | null;
}

export interface PreviewClock extends Clock {
  /** Adopts the server's time. While the server is unreachable, the last known time runs on. */
  refreshClock: () => Promise<void>;
  /** Sets the time of the phone and of the server. Null returns both to the real time. */
  setClock: (now: string | null, isFrozen?: boolean) => Promise<void>;
  /** Puts the phone alone `SKEW_HOURS` ahead of the server. */
  isSkewed: Setting<boolean>;
}

export const SKEW_HOURS = 3;

const REFRESH_INTERVAL_MS = 15_000;
const REQUEST_TIMEOUT_MS = 10_000;

/** `subscribeToForeground` reports what would be a return to the foreground on a phone. */
export async function createPreviewClock(
  serverUrl: string,
  subscribeToForeground: (listener: () => void) => unknown,
): Promise<PreviewClock> {
  const clockUrl = `${serverUrl}/dev/clock`;
  const adjustment = createStoredSetting<ClockAdjustment>('clock', { offsetMs: 0, frozenAt: null });
  const isSkewed = createStoredSetting('isClockSkewed', false);

  function getNow(): Date {
    const { offsetMs, frozenAt } = adjustment.get();
    const serverTimeMs = frozenAt ? Date.parse(frozenAt) : Date.now() + offsetMs;
    return new Date(serverTimeMs + (isSkewed.get() ? SKEW_HOURS * HOUR_MS : 0));
  }

  async function refreshClock(): Promise<void> {
    const response = await fetch(clockUrl, {
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch(() => null);
    if (response?.ok) {
      const { now, isFrozen } = (await response.json()) as ServerClock;
      adjustment.set({
        offsetMs: now ? Date.parse(now) - Date.now() : 0,
        frozenAt: isFrozen ? now : null,
      });
    }
  }

  async function setClock(now: string | null, isFrozen = false): Promise<void> {
    const response = await fetch(clockUrl, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ now, isFrozen } satisfies ServerClock),
    });
    if (!response.ok) {
      throw new Error(`PUT ${clockUrl} returned status ${response.status}`);
    }
    await refreshClock();
  }

  await refreshClock();
  setInterval(() => void refreshClock(), REFRESH_INTERVAL_MS);
  const clock = createTickingClock(getNow, listener => {
    adjustment.subscribe(listener);
    isSkewed.subscribe(listener);
    subscribeToForeground(listener);
  });
  return { ...clock, refreshClock, setClock, isSkewed };
}
