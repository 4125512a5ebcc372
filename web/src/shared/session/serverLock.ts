import { api } from '../api/client';
import { handleSessionLockError } from '../api/errors';
import { idleLock, subscribeToActivity } from './idleLock';

const REPORT_INTERVAL_MS = 60_000;

/** Requests also come from an unattended page, so only these reports postpone the server's lock. */
export function startActivityReports(): () => void {
  let reportedAtMs = -Infinity;
  return subscribeToActivity(() => {
    if (!idleLock.isLocked() && Math.abs(Date.now() - reportedAtMs) >= REPORT_INTERVAL_MS) {
      reportedAtMs = Date.now();
      api.post('/account/activity').catch(handleSessionLockError);
    }
  });
}

export function lockSession(): void {
  idleLock.lock();
  // After a failure the server still locks by its own timeout.
  api.post('/account/lock').catch(() => undefined);
}
