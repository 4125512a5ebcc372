import {
  completeMatchingTask,
  getCompletionRange,
  getTaskGroupKey,
  reopenCompletedTask,
  type Task,
  type TaskCompletion,
} from '@senda/domain';
import type { ProjectionContext } from '../sync/projection';
import type { RecordStore } from '../sync/recordStore';

type CompletionContext = Pick<ProjectionContext, 'store' | 'patient'>;

function queryCandidateTasks(
  store: RecordStore,
  { kind, refId, completedAt }: TaskCompletion,
): Promise<Task[]> {
  return store.listRecords('task', {
    groupKey: getTaskGroupKey(kind, refId),
    ...getCompletionRange(completedAt),
  });
}

/** Returns the task, if any, that a queued measurement or response completes. */
export async function projectTaskCompletion(
  { store, patient }: CompletionContext,
  completion: TaskCompletion,
): Promise<Task[]> {
  const tasks = await queryCandidateTasks(store, completion);
  const task = completeMatchingTask(tasks, completion, patient.timeZone);
  return task ? [task] : [];
}

/** Returns the task, if any, that a queued retraction reopens or credits to another entry. */
export async function projectTaskReopening(
  { store, patient }: CompletionContext,
  completion: TaskCompletion,
  remainingCompletions: TaskCompletion[],
): Promise<Task[]> {
  const tasks = await queryCandidateTasks(store, completion);
  const task = reopenCompletedTask(tasks, completion, remainingCompletions, patient.timeZone);
  return task ? [task] : [];
}
