import { v5 as createUuidV5 } from 'uuid';
import type { CancelReason, Task, TaskKind } from './taskSchemas';

/** Changing this namespace changes every scheduled task's id and would duplicate every dose. */
const TASK_ID_NAMESPACE = '6f1d3c52-8a47-4e0b-9c35-2b7e5d90a1f4';

export const VISIT_KINDS: TaskKind[] = ['appointment', 'checkup'];

type RequiredTaskField = 'id' | 'kind' | 'origin' | 'title' | 'localDate' | 'localTime' | 'dueAt';

/** `sourceId` is a medication or assignment id. The time of day is not part of the identity. */
export function getScheduledTaskId(sourceId: string, localDate: string, doseIndex: number): string {
  return createUuidV5(`${sourceId}/${localDate}/${doseIndex}`, TASK_ID_NAMESPACE);
}

export function getTaskGroupKey(kind: TaskKind, refId: string | null): string {
  return refId === null ? kind : `${kind}:${refId}`;
}

export function createTask(fields: Pick<Task, RequiredTaskField> & Partial<Task>): Task {
  return {
    refId: null,
    assignmentId: null,
    status: 'pending',
    cancelReason: null,
    doneAt: null,
    receivedAt: null,
    isTimeUncertain: false,
    dose: null,
    doseIndex: null,
    isAsNeeded: false,
    skipReason: null,
    postponeCount: 0,
    remindAt: null,
    location: '',
    notes: '',
    history: [],
    ...fields,
  };
}

export function cancelTask(task: Task, cancelReason: CancelReason): Task {
  return { ...task, status: 'cancelled', cancelReason, doneAt: null, remindAt: null };
}

/** Drops a postponement, which was relative to the previous due time. */
export function rescheduleTask(task: Task, dueAt: string, localTime: string): Task {
  if (dueAt === task.dueAt) {
    return { ...task, localTime };
  }
  const status = task.status === 'cancelled' ? 'cancelled' : 'pending';
  return { ...task, dueAt, localTime, status, remindAt: null };
}

export function isTaskAnswered(task: Pick<Task, 'status'>): boolean {
  return task.status === 'done' || task.status === 'skipped';
}

/** An excused task is not expected of the patient, so it counts neither as done nor as missed. */
export function isTaskExcused(task: Pick<Task, 'status'>): boolean {
  return task.status === 'cancelled' || task.status === 'withheld';
}

export function isVisitTask(task: Pick<Task, 'kind'>): boolean {
  return VISIT_KINDS.includes(task.kind);
}

export function sortTasks(tasks: readonly Task[]): Task[] {
  return [...tasks].sort(
    (first, second) =>
      Date.parse(first.dueAt) - Date.parse(second.dueAt) || first.title.localeCompare(second.title),
  );
}

/** Returns `tasks` with `changedTasks` replaced or added by id, sorted by due time. */
export function mergeTasks(tasks: readonly Task[], changedTasks: readonly Task[]): Task[] {
  const tasksById = new Map([...tasks, ...changedTasks].map(task => [task.id, task]));
  return sortTasks([...tasksById.values()]);
}
