import { addDays } from '../common';
import type { LocalDateRange } from './occurrences';
import { isTaskExcused, sortTasks } from './tasks';
import type { Adherence, Task } from './taskSchemas';
import { isTaskOpen, type TaskTiming } from './taskStatus';

const ADHERENCE_PERIOD_DAYS = 30;
const MIN_LAPSE_LENGTH = 2;

type AdherenceTask = TaskTiming & Pick<Task, 'cancelReason' | 'isAsNeeded'>;

export function getAdherenceRange(today: string): LocalDateRange {
  return { fromDate: addDays(today, 1 - ADHERENCE_PERIOD_DAYS), toDate: today };
}

/** A dose counts once it is taken, skipped or missed, unless it was held, paused or as needed. */
function isCountedDose(task: AdherenceTask, now: Date): boolean {
  return (
    task.kind === 'dose' &&
    !task.isAsNeeded &&
    task.cancelReason === null &&
    !isTaskExcused(task) &&
    !isTaskOpen(task, now)
  );
}

export function createAdherence(takenCount: number, dueCount: number): Adherence {
  if (dueCount === 0) {
    return { takenCount, dueCount, percent: null };
  }
  // Rounding must not report 100% when a dose was not taken.
  const maxPercent = takenCount < dueCount ? 99 : 100;
  const percent = Math.min(maxPercent, Math.round((100 * takenCount) / dueCount));
  return { takenCount, dueCount, percent };
}

/** The caller selects the period and the medications; tasks of other kinds are ignored. */
export function calculateAdherence(tasks: readonly AdherenceTask[], now: Date): Adherence {
  const dueDoses = tasks.filter(task => isCountedDose(task, now));
  return createAdherence(dueDoses.filter(task => task.status === 'done').length, dueDoses.length);
}

/** Returns each run of two or more consecutive missed or skipped doses of one medication. */
export function findAdherenceLapses(medicationTasks: readonly Task[], now: Date): Task[][] {
  const runs: Task[][] = [[]];
  for (const task of sortTasks(medicationTasks.filter(dose => isCountedDose(dose, now)))) {
    if (task.status === 'done') {
      runs.push([]);
    } else {
      runs.at(-1)?.push(task);
    }
  }
  return runs.filter(run => run.length >= MIN_LAPSE_LENGTH);
}
