import { createSetting, type Setting } from '../../dev/preview/setting';
import type { Clock } from '../../src/shared/services';

/** Stands still until a test moves it. */
export class FakeClock implements Clock {
  private readonly timeMs: Setting<number>;

  constructor(instant: Date | string) {
    this.timeMs = createSetting(new Date(instant).getTime());
  }

  now(): Date {
    return new Date(this.timeMs.get());
  }

  subscribe(listener: () => void): () => void {
    return this.timeMs.subscribe(listener);
  }

  setNow(instant: Date | string): void {
    this.timeMs.set(new Date(instant).getTime());
  }

  advanceBy(durationMs: number): void {
    this.timeMs.set(this.timeMs.get() + durationMs);
  }
}
