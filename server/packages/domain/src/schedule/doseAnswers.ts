import { getLocalDate, getLocalTime, MINUTE_MS } from '../common';
import { getScheduledDose, isSameDose } from './medications';
import type { Dose, Medication } from './medicationSchemas';
import type { AsNeededIntake, DoseConfirmation, DoseSkip, DoseUndo } from './operationSchemas';
import { getDoseSuspension, reconcileDoseTasks, type SchedulePatient } from './reconciliation';
import { cancelTask, createTask, getScheduledTaskId, isTaskAnswered, isTaskExcused } from './tasks';
import type { DoseEvent, Task } from './taskSchemas';
import { DOSE_MISSED_AFTER_MS } from './taskStatus';

const MAX_HISTORY_LENGTH = 50;
/** Confirmations of one dose from two phones count as one intake when they are this close. */
const SAME_INTAKE_TOLERANCE_MS = 30 * MINUTE_MS;

/** How a confirmed dose departs from what the team asks for now. */
export type DoseConflict =
  'held' | 'stopped' | 'paused' | 'withheld' | 'changed' | 'repeated' | 'retracted';

export interface DoseContext {
  medication: Medication;
  patient: SchedulePatient;
  /** When the patient answered, which for a queued operation precedes its receipt. */
  now: Date;
}

export function appendDoseEvent(
  task: Task,
  action: DoseEvent['action'],
  now: Date,
  takenAt: string | null = null,
): Task {
  const event = { action, occurredAt: now.toISOString(), takenAt };
  return { ...task, history: [...task.history, event].slice(-MAX_HISTORY_LENGTH) };
}

/** Builds the `dose.confirm` payload from the task as it is shown. */
export function createDoseConfirmation(task: Task, takenAt: string): DoseConfirmation {
  const { refId, localDate, doseIndex, dueAt, dose } = task;
  if (refId === null || doseIndex === null || dose === null) {
    throw new Error(`Task ${task.id} of kind ${task.kind} is not a scheduled dose`);
  }
  return { medicationId: refId, localDate, doseIndex, dueAt, dose, takenAt };
}

export function getConfirmedTaskId(confirmation: DoseConfirmation): string {
  const { medicationId, localDate, doseIndex } = confirmation;
  return getScheduledTaskId(medicationId, localDate, doseIndex);
}

function createUnplannedDoseTask(
  confirmation: DoseConfirmation,
  { medication, patient }: DoseContext,
): Task {
  return createTask({
    id: getConfirmedTaskId(confirmation),
    kind: 'dose',
    origin: medication.origin,
    refId: medication.id,
    title: medication.name,
    localDate: confirmation.localDate,
    localTime: getLocalTime(confirmation.dueAt, patient.timeZone),
    dueAt: confirmation.dueAt,
    doseIndex: confirmation.doseIndex,
    cancelReason: getDoseSuspension(medication, patient) ?? 'changed',
  });
}

/**
 * Records the dose and due time that the patient was shown, whatever became of `storedTask`.
 * A repeated confirmation keeps the first intake and only adds to the history.
 */
export function confirmDose(
  storedTask: Task | null,
  confirmation: DoseConfirmation,
  context: DoseContext,
): Task {
  const { dose, dueAt, takenAt } = confirmation;
  const baseTask = storedTask ?? createUnplannedDoseTask(confirmation, context);
  const task = appendDoseEvent(baseTask, 'taken', context.now, takenAt);
  if (task.status === 'done') {
    return task;
  }
  return {
    ...task,
    status: 'done',
    doneAt: takenAt,
    dose,
    dueAt,
    skipReason: null,
    notes: '',
    remindAt: null,
  };
}

/** Returns the time of the latest confirmation when it describes another intake than `doneAt`. */
export function findRepeatedIntakeTime({ doneAt, history }: Task): string | null {
  const takenAt = history.at(-1)?.takenAt;
  if (!doneAt || !takenAt) {
    return null;
  }
  return Math.abs(Date.parse(takenAt) - Date.parse(doneAt)) > SAME_INTAKE_TOLERANCE_MS
    ? takenAt
    : null;
}

/** Compares the result of `confirmDose` with the task as it was stored. A moved time is no conflict. */
export function findDoseConflict(
  storedTask: Task | null,
  doneTask: Task,
  { medication, patient }: DoseContext,
): DoseConflict | null {
  if (storedTask?.status === 'done') {
    return findRepeatedIntakeTime(doneTask) ? 'repeated' : null;
  }
  const { cancelReason, dueAt, doneAt } = doneTask;
  if (cancelReason !== null && cancelReason !== 'elapsed' && cancelReason !== 'removed') {
    return cancelReason;
  }
  // A hold does not cancel a dose that was already missed, but making it up goes against the hold.
  const suspension = getDoseSuspension(medication, patient);
  const isLateIntake = Date.parse(doneAt ?? dueAt) - Date.parse(dueAt) > DOSE_MISSED_AFTER_MS;
  if (isLateIntake && (suspension || storedTask?.status === 'withheld')) {
    return suspension ?? 'withheld';
  }
  return storedTask && isSameDose(storedTask.dose, doneTask.dose) ? null : 'changed';
}

/** A skip never overwrites an intake, and never makes an excused dose count as due. */
export function skipDose(task: Task, skip: Pick<DoseSkip, 'reason' | 'note'>, now: Date): Task {
  const taskWithEvent = appendDoseEvent(task, 'skipped', now);
  if (task.status === 'done' || isTaskExcused(task)) {
    return taskWithEvent;
  }
  return {
    ...taskWithEvent,
    status: 'skipped',
    skipReason: skip.reason,
    notes: skip.note,
    remindAt: null,
  };
}

/** False for an intake that another phone recorded: withdrawing it would ask for the dose again. */
export function canUndoDoseAnswer(task: Task, { takenAt }: DoseUndo): boolean {
  if (task.doneAt === null || takenAt === undefined) {
    return isTaskAnswered(task);
  }
  // An uncertain `doneAt` is the receipt time, which the phone may not know yet.
  return (
    takenAt !== null && (task.isTimeUncertain || Date.parse(takenAt) === Date.parse(task.doneAt))
  );
}

/** Withdraws an answer. The dose then follows the current plan, which may have changed since. */
export function undoDoseAnswer(task: Task, { medication, patient, now }: DoseContext): Task {
  if (!isTaskAnswered(task)) {
    return task;
  }
  const reopenedTask: Task = {
    ...appendDoseEvent(task, 'undone', now),
    status: 'pending',
    doneAt: null,
    receivedAt: null,
    isTimeUncertain: false,
    skipReason: null,
    notes: '',
  };
  if (task.isAsNeeded) {
    return cancelTask(reopenedTask, 'removed');
  }
  const restoredTask = task.cancelReason
    ? cancelTask(reopenedTask, task.cancelReason)
    : reopenedTask;
  const changedTasks = reconcileDoseTasks(medication, [restoredTask], patient, now);
  return changedTasks.find(changedTask => changedTask.id === task.id) ?? restoredTask;
}

export function createAsNeededTask(
  { taskId, dose, takenAt }: AsNeededIntake,
  { medication, patient, now }: DoseContext,
): Task {
  const task = createTask({
    id: taskId,
    kind: 'dose',
    origin: medication.origin,
    refId: medication.id,
    title: medication.name,
    localDate: getLocalDate(takenAt, patient.timeZone),
    localTime: getLocalTime(takenAt, patient.timeZone),
    dueAt: takenAt,
    status: 'done',
    doneAt: takenAt,
    dose,
    isAsNeeded: true,
  });
  return appendDoseEvent(task, 'taken', now, takenAt);
}

export function findAsNeededConflict(
  dose: Dose,
  { medication, patient }: DoseContext,
): DoseConflict | null {
  const { regimen } = medication;
  const isCurrentDose =
    regimen.type === 'asNeeded' && isSameDose(dose, getScheduledDose(medication, regimen));
  return getDoseSuspension(medication, patient) ?? (isCurrentDose ? null : 'changed');
}
