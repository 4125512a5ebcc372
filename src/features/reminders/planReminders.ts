import {
  DAY_MS,
  findEarlyIntakeWarning,
  getPostponeOption,
  getReminderTime,
  HOUR_MS,
  isTaskOpen,
  isVisitTask,
  listIntakeSourceIds,
  MINUTE_MS,
  MISSED_AFTER_MS,
  omitHeldDuplicateDoses,
  sortTasks,
  type StopRule,
  type Medication,
  type MedicationChange,
  type PostponeMinutes,
  type Task,
} from '@senda/domain';
import type { NotificationAction } from '../../shared/services/notifications';

/** Phones deliver 50 pending triggers reliably. One is left for the test reminder. */
const MAX_PLANNED_TRIGGERS = 49;
export const NOTIFICATION_POSTPONE_MINUTES: PostponeMinutes = 15;

const FOLLOW_UP_DELAY_MS = 2 * HOUR_MS;
const VISIT_LEAD_MS = 2 * HOUR_MS;
/** The last one precedes the expiry of a questionnaire's draft and of a follow-up question. */
const UNFINISHED_ENTRY_DELAYS_MS = [10 * MINUTE_MS, HOUR_MS, 23 * HOUR_MS];

export type ReminderKind =
  'dose' | 'followUp' | 'visit' | 'selfCheck' | 'unfinishedEntry' | 'openApp';

export interface Reminder {
  id: string;
  kind: ReminderKind;
  fireAtMs: number;
  /** When it stops being true, or the task's next reminder replaces it. */
  expiresAtMs: number;
  tasks: Task[];
  actions: NotificationAction[];
  stopRule: StopRule | null;
  hasUnacknowledgedChange: boolean;
}

export interface ReminderInput {
  /** Includes the recent intakes, and no task that is due after `horizon`. */
  tasks: Task[];
  medications: Medication[];
  unacknowledgedChanges: MedicationChange[];
  stopRules: StopRule[];
  horizon: Date;
  now: Date;
}

export interface ReminderPlan {
  /** Reminders whose time has come and that still apply. */
  current: Reminder[];
  /** In firing order. The last one asks the patient to open the app. */
  upcoming: Reminder[];
}

type Slot = Pick<Reminder, 'kind' | 'fireAtMs' | 'expiresAtMs'>;

/** The slots of one task never overlap, so a task has at most one notification at a time. */
function listSlots(task: Task): Slot[] {
  const dueAtMs = Date.parse(task.dueAt);
  const missedAtMs = dueAtMs + MISSED_AFTER_MS[task.kind];
  if (isVisitTask(task)) {
    return [
      { kind: 'visit', fireAtMs: dueAtMs - DAY_MS, expiresAtMs: dueAtMs - VISIT_LEAD_MS },
      { kind: 'visit', fireAtMs: dueAtMs - VISIT_LEAD_MS, expiresAtMs: dueAtMs },
    ];
  }
  if (task.kind !== 'dose') {
    return [{ kind: 'selfCheck', fireAtMs: dueAtMs, expiresAtMs: missedAtMs }];
  }
  // The reminder that the patient asked for replaces the follow-up.
  if (task.remindAt !== null) {
    return [{ kind: 'dose', fireAtMs: Date.parse(task.remindAt), expiresAtMs: missedAtMs }];
  }
  const followUpAtMs = dueAtMs + FOLLOW_UP_DELAY_MS;
  return [
    { kind: 'dose', fireAtMs: dueAtMs, expiresAtMs: followUpAtMs },
    { kind: 'followUp', fireAtMs: followUpAtMs, expiresAtMs: missedAtMs },
  ];
}

function createReminder(slot: Slot): Reminder {
  const id = `${slot.kind}-${slot.fireAtMs}`;
  return { ...slot, id, tasks: [], actions: [], stopRule: null, hasUnacknowledgedChange: false };
}

/** Tasks of one kind and time share a reminder, which makes the triggers last longer. */
function groupIntoReminders(openTasks: Task[], now: Date): Reminder[] {
  const remindersById = new Map<string, Reminder>();
  for (const task of sortTasks(openTasks)) {
    for (const slot of listSlots(task).filter(({ expiresAtMs }) => expiresAtMs > now.getTime())) {
      const reminder = createReminder(slot);
      const group = remindersById.get(reminder.id) ?? reminder;
      group.tasks.push(task);
      group.expiresAtMs = Math.max(group.expiresAtMs, slot.expiresAtMs);
      remindersById.set(group.id, group);
    }
  }
  return [...remindersById.values()];
}

/** One series, counted from the newest entry, covers them all. */
function listUnfinishedEntryReminders(startTimes: string[], now: Date): Reminder[] {
  if (startTimes.length === 0) {
    return [];
  }
  const startMs = Math.max(...startTimes.map(time => Date.parse(time)));
  return UNFINISHED_ENTRY_DELAYS_MS.map((delayMs, index, delaysMs) =>
    createReminder({
      kind: 'unfinishedEntry',
      fireAtMs: startMs + delayMs,
      expiresAtMs: startMs + (delaysMs[index + 1] ?? Infinity),
    }),
  ).filter(({ expiresAtMs }) => expiresAtMs > now.getTime());
}

function countDueDoses(tasks: Task[], time: Date): number {
  return tasks.filter(
    task =>
      task.kind === 'dose' &&
      isTaskOpen(task, time) &&
      Date.parse(getReminderTime(task)) <= time.getTime(),
  ).length;
}

/** A button skips Dose Confirm, so it is offered only when that screen would show no warning. */
function listDoseActions(task: Task, fireAt: Date, input: ReminderInput): NotificationAction[] {
  const medication = input.medications.find(({ id }) => id === task.refId);
  if (!medication || countDueDoses(input.tasks, fireAt) !== 1) {
    return [];
  }
  const sourceIds = listIntakeSourceIds(medication, input.medications, task.localDate);
  const intakes = input.tasks.filter(
    other => other.doneAt !== null && sourceIds.some(id => id === other.refId),
  );
  if (findEarlyIntakeWarning(task, fireAt.toISOString(), medication, intakes) !== null) {
    return [];
  }
  const canPostpone = getPostponeOption(task, NOTIFICATION_POSTPONE_MINUTES, fireAt).isAllowed;
  return canPostpone ? ['taken', 'postpone'] : ['taken'];
}

function addDoseDetails(reminder: Reminder, input: ReminderInput): Reminder {
  const [firstTask] = reminder.tasks;
  if (firstTask?.kind !== 'dose') {
    return reminder;
  }
  const medicationIds = reminder.tasks.map(task => task.refId);
  const drugIds = input.medications
    .filter(({ id }) => medicationIds.includes(id))
    .map(({ drugId }) => drugId);
  const stopRule = input.stopRules.find(rule => drugIds.includes(rule.drugId)) ?? null;
  const hasUnacknowledgedChange = input.unacknowledgedChanges.some(change =>
    medicationIds.includes(change.medicationId),
  );
  const actions =
    stopRule || hasUnacknowledgedChange
      ? []
      : listDoseActions(firstTask, new Date(reminder.fireAtMs), input);
  return { ...reminder, stopRule, hasUnacknowledgedChange, actions };
}

export function planReminders(
  input: ReminderInput,
  unfinishedEntryTimes: string[] = [],
): ReminderPlan {
  const nowMs = input.now.getTime();
  const openTasks = omitHeldDuplicateDoses(input.tasks, input.medications).filter(task =>
    isTaskOpen(task, input.now),
  );
  const reminders = [
    ...groupIntoReminders(openTasks, input.now),
    ...listUnfinishedEntryReminders(unfinishedEntryTimes, input.now),
  ].sort((first, second) => first.fireAtMs - second.fireAtMs);
  const current = reminders.filter(reminder => reminder.fireAtMs <= nowMs);
  const future = reminders.filter(reminder => reminder.fireAtMs > nowMs);
  const upcoming = future.slice(0, MAX_PLANNED_TRIGGERS - 1);

  // iOS runs no code when a reminder fires, so only opening the app is sure to schedule more.
  const firstOmittedAtMs = future[upcoming.length]?.fireAtMs;
  const continuesPastHorizon = input.medications.some(
    ({ status, doseTimes, endDate }) =>
      status === 'active' &&
      doseTimes.length > 0 &&
      (endDate === null || Date.parse(endDate) + DAY_MS > input.horizon.getTime()),
  );
  if (future.length > 0 || continuesPastHorizon) {
    const fireAtMs = firstOmittedAtMs ?? input.horizon.getTime();
    upcoming.push(createReminder({ kind: 'openApp', fireAtMs, expiresAtMs: Infinity }));
  }
  return {
    current: current.map(reminder => addDoseDetails(reminder, input)),
    upcoming: upcoming.map(reminder => addDoseDetails(reminder, input)),
  };
}
