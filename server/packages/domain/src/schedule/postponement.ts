import { MINUTE_MS } from '../common';
import { appendDoseEvent } from './doseAnswers';
import { POSTPONE_MINUTES, type PostponeMinutes } from './operationSchemas';
import type { Task } from './taskSchemas';
import { DOSE_MISSED_AFTER_MS, getReminderTime, isTaskOpen } from './taskStatus';

export const MAX_POSTPONE_COUNT = 2;

export interface PostponeOption {
  minutes: PostponeMinutes;
  remindAt: string;
  isAllowed: boolean;
}

/** Counts from the pending reminder when that is later than `now`, so it never moves earlier. */
export function getPostponeOption(task: Task, minutes: PostponeMinutes, now: Date): PostponeOption {
  const remindAtMs =
    Math.max(now.getTime(), Date.parse(getReminderTime(task))) + minutes * MINUTE_MS;
  const isAllowed =
    task.kind === 'dose' &&
    isTaskOpen(task, now) &&
    task.postponeCount < MAX_POSTPONE_COUNT &&
    remindAtMs < Date.parse(task.dueAt) + DOSE_MISSED_AFTER_MS;
  return { minutes, remindAt: new Date(remindAtMs).toISOString(), isAllowed };
}

export function listPostponeOptions(task: Task, now: Date): PostponeOption[] {
  return POSTPONE_MINUTES.map(minutes => getPostponeOption(task, minutes, now));
}

/** Moves the reminder, not `dueAt`. Returns null when the option is not allowed. */
export function postponeDose(task: Task, minutes: PostponeMinutes, now: Date): Task | null {
  const { remindAt, isAllowed } = getPostponeOption(task, minutes, now);
  if (!isAllowed) {
    return null;
  }
  return {
    ...appendDoseEvent(task, 'postponed', now),
    status: 'postponed',
    postponeCount: task.postponeCount + 1,
    remindAt,
  };
}
