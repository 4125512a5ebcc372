import { ApiError } from '../http/ApiError';
import type { Actor } from './actor';

export function requireUnlockedSession({ locksAt }: Actor, now: Date): void {
  if (locksAt !== null && Date.parse(locksAt) <= now.getTime()) {
    throw new ApiError(403, 'session_locked', 'The session is locked; verify the password');
  }
}
