import { DAY_MS } from '../common';

export const DELETION_DEADLINE_DAYS = 30;

/** Returns the instant by which the centre must confirm a deletion request. */
export function getDeletionDeadline(requestedAt: Date | string): string {
  return new Date(new Date(requestedAt).getTime() + DELETION_DEADLINE_DAYS * DAY_MS).toISOString();
}
