import { HOUR_MS } from '../common';
import { isTaskAnswered, isTaskExcused } from './tasks';
import type { Task, TaskKind, TaskStatus } from './taskSchemas';

export const DOSE_MISSED_AFTER_MS = 3 * HOUR_MS;

/** Time from `dueAt` until an unanswered task is missed. The app cannot know that a visit was. */
export const MISSED_AFTER_MS: Record<TaskKind, number> = {
  dose: DOSE_MISSED_AFTER_MS,
  measure: 12 * HOUR_MS,
  questionnaire: 48 * HOUR_MS,
  appointment: Infinity,
  checkup: Infinity,
};

export type DayStatus = 'none' | 'done' | 'partial' | 'missed';
export type TaskTiming = Pick<Task, 'kind' | 'status' | 'dueAt'>;

/** Derives `missed` from the clock, so that it is right offline and before the server's job runs. */
export function getTaskStatus(task: TaskTiming, now: Date): TaskStatus {
  if (isTaskAnswered(task) || isTaskExcused(task)) {
    return task.status;
  }
  if (now.getTime() - Date.parse(task.dueAt) > MISSED_AFTER_MS[task.kind]) {
    return 'missed';
  }
  // A queued operation is evaluated at its own time, which can precede a stored `missed`.
  return task.status === 'postponed' ? 'postponed' : 'pending';
}

/** What became of a dose. Null while it is open, and for a cancelled one. */
export function getDoseOutcome(
  task: TaskTiming,
  now: Date,
): 'done' | 'skipped' | 'missed' | 'withheld' | null {
  const status = getTaskStatus(task, now);
  return status === 'pending' || status === 'postponed' || status === 'cancelled' ? null : status;
}

/** An unanswered dose that was due before this instant is missed. */
export function getMissedDoseCutoff(now: Date): Date {
  return new Date(now.getTime() - DOSE_MISSED_AFTER_MS);
}

/** An open task is one that the app still asks the patient to do. */
export function isTaskOpen(task: TaskTiming, now: Date): boolean {
  const status = getTaskStatus(task, now);
  return status === 'pending' || status === 'postponed';
}

export function getReminderTime(task: Pick<Task, 'dueAt' | 'remindAt'>): string {
  return task.remindAt ?? task.dueAt;
}

function filterPlannedTasks(tasks: readonly Task[]): Task[] {
  return tasks.filter(task => !isTaskExcused(task) && !task.isAsNeeded);
}

export function countDayProgress(tasks: readonly Task[]): {
  doneCount: number;
  totalCount: number;
} {
  const plannedTasks = filterPlannedTasks(tasks);
  const doneCount = plannedTasks.filter(task => task.status === 'done').length;
  return { doneCount, totalCount: plannedTasks.length };
}

/** `tasks` are those of one `localDate`. */
export function getDayStatus(tasks: readonly Task[], now: Date): DayStatus {
  const plannedTasks = filterPlannedTasks(tasks);
  if (plannedTasks.some(task => task.kind === 'dose' && getTaskStatus(task, now) === 'missed')) {
    return 'missed';
  }
  if (!plannedTasks.some(isTaskAnswered)) {
    return 'none';
  }
  return plannedTasks.every(task => task.status === 'done') ? 'done' : 'partial';
}
