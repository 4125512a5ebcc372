import { getRetryDelayMs } from '@senda/api-client';

/** Calls `retry` after a delay that grows with each consecutive failure. */
export class RetryTimer {
  private isEnabled = false;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly retry: () => void) {}

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.reset();
  }

  recordFailure(): void {
    clearTimeout(this.timer);
    if (this.isEnabled) {
      this.failureCount += 1;
      this.timer = setTimeout(this.retry, getRetryDelayMs(this.failureCount));
    }
  }

  reset(): void {
    clearTimeout(this.timer);
    this.failureCount = 0;
  }
}
