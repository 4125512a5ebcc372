import { isApiError } from '@senda/api-client';
import { idleLock } from '../session/idleLock';

const SESSION_LOCKED_CODE = 'session_locked';

/**
 * True when the viewer may not see the resource, which the server also reports as not found.
 * A locked session is not such a loss: the page keeps its unsaved input behind the lock screen.
 */
export function isAccessError(error: unknown): boolean {
  return (
    isApiError(error) &&
    [403, 404, 410, 423].includes(error.status) &&
    error.code !== SESSION_LOCKED_CODE
  );
}

/** Shows the lock screen when the server has locked the session before this page did. */
export function handleSessionLockError(error: unknown): void {
  if (isApiError(error, SESSION_LOCKED_CODE)) {
    idleLock.lock();
  }
}
