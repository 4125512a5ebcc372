import { addDays, countDaysBetween, DAY_MS, MINUTE_MS } from '../common';
import { getDoseSchedule, getPatternLengthDays } from './cycles';
import { convertTimeToMinutes } from './doseIndexes';
import type { Medication } from './medicationSchemas';
import { isDoseDate, listDatesInRange } from './occurrences';
import type { Task } from './taskSchemas';
import { DOSE_MISSED_AFTER_MS } from './taskStatus';

/** An intake is far too early when less than this share of the planned interval has passed. */
const MIN_INTERVAL_RATIO = 0.5;

export type EarlyIntakeWarning =
  { type: 'closeToOtherIntake'; otherTakenAt: string } | { type: 'longBeforeDue' };

function listIntakeTimes(medicationTasks: readonly Task[]): string[] {
  return medicationTasks.flatMap(task => task.doneAt ?? []).sort();
}

export function findLastIntakeTime(medicationTasks: readonly Task[]): string | null {
  return listIntakeTimes(medicationTasks).at(-1) ?? null;
}

/** Wall-clock intervals from `task` to the regimen's previous and next dose, ignoring its dates. */
function getPlannedIntervals(
  medication: Medication,
  task: Task,
): { previousMs: number; nextMs: number } {
  const patternDays = getPatternLengthDays(medication.regimen);
  // Starting one pattern earlier gives the first dose a predecessor, for a restarted cycle.
  const startDate = addDays(medication.startDate, -patternDays);
  const schedule = getDoseSchedule({ ...medication, startDate, endDate: null });
  const currentTime = medication.doseTimes.find(({ doseIndex }) => doseIndex === task.doseIndex);
  const taskMinutes = convertTimeToMinutes(currentTime?.time ?? task.localTime);
  const offsetsMs = listDatesInRange({
    fromDate: addDays(task.localDate, -patternDays),
    toDate: addDays(task.localDate, patternDays),
  })
    .filter(localDate => isDoseDate(schedule, localDate))
    .flatMap(localDate =>
      schedule.timesOfDay.map(
        time =>
          countDaysBetween(task.localDate, localDate) * DAY_MS +
          (convertTimeToMinutes(time) - taskMinutes) * MINUTE_MS,
      ),
    );
  return {
    previousMs: -(offsetsMs.filter(offsetMs => offsetMs < 0).at(-1) ?? -DAY_MS),
    nextMs: offsetsMs.find(offsetMs => offsetMs > 0) ?? DAY_MS,
  };
}

export function isLongBeforeDue(task: Task, time: Date): boolean {
  return Date.parse(task.dueAt) - time.getTime() > DOSE_MISSED_AFTER_MS;
}

/** Checks an intake of `task` at `takenAt` against its due time and the medication's other intakes. */
export function findEarlyIntakeWarning(
  task: Task,
  takenAt: string,
  medication: Medication,
  medicationTasks: readonly Task[],
): EarlyIntakeWarning | null {
  const { previousMs, nextMs } = getPlannedIntervals(medication, task);
  const closeIntakes = medicationTasks.filter(other => {
    if (other.id === task.id || other.doneAt === null) {
      return false;
    }
    const plannedMs = other.dueAt < task.dueAt ? previousMs : nextMs;
    const actualMs = Math.abs(Date.parse(takenAt) - Date.parse(other.doneAt));
    return actualMs < plannedMs * MIN_INTERVAL_RATIO;
  });
  const otherTakenAt = findLastIntakeTime(closeIntakes);
  if (otherTakenAt !== null) {
    return { type: 'closeToOtherIntake', otherTakenAt };
  }
  return isLongBeforeDue(task, new Date(takenAt)) ? { type: 'longBeforeDue' } : null;
}

/** Counts over 24 hours rather than a calendar day, so that midnight does not reset the maximum. */
export function countIntakesInLastDay(medicationTasks: readonly Task[], until: string): number {
  return listIntakeTimes(medicationTasks).filter(takenAt => {
    const ageMs = Date.parse(until) - Date.parse(takenAt);
    return ageMs >= 0 && ageMs < DAY_MS;
  }).length;
}

/**
 * Returns the highest intake count of any 24 hours that would include a new intake at `takenAt`.
 * A backdated intake can exceed the maximum together with later ones.
 */
export function countIntakesWithNewIntake(
  medicationTasks: readonly Task[],
  takenAt: string,
): number {
  const laterTimes = listIntakeTimes(medicationTasks).filter(
    time => time > takenAt && Date.parse(time) - Date.parse(takenAt) < DAY_MS,
  );
  const counts = [takenAt, ...laterTimes].map(time => countIntakesInLastDay(medicationTasks, time));
  return Math.max(...counts) + 1;
}
