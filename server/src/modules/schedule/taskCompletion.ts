import {
  addDays,
  completeMatchingTask,
  getCompletionDates,
  getCompletionRange,
  reopenCompletedTask,
  type Task,
  type TaskCompletion,
} from '@senda/domain';
import { Prisma } from '../../generated/prisma/client';
import {
  executeStatements,
  toPatientReader,
  type PatientReader,
  type PatientStatement,
} from '../sync/patientStatements';
import type { PatientWrite } from '../sync/patientWrite';
import { listTasks } from './queries';
import { planTaskSave, saveTasks } from './storage';

async function listCandidateTasks(
  { database, patient }: PatientReader,
  completions: TaskCompletion[],
): Promise<Task[]> {
  const times = completions.map(completion => completion.completedAt).sort();
  const [firstTime, lastTime] = [times.at(0), times.at(-1)];
  if (!firstTime || !lastTime) {
    return [];
  }
  // A local date is at most one day from the UTC date of the same instant.
  return listTasks(database, patient.id, {
    fromDate: addDays(getCompletionRange(firstTime).from.slice(0, 10), -1),
    toDate: addDays(getCompletionRange(lastTime).to.slice(0, 10), 1),
    kind: [...new Set(completions.map(completion => completion.kind))],
  });
}

/** Runs for every stored reading, and is much faster than loading the tasks. */
async function hasPendingTask(
  { runQuery, patient }: PatientReader,
  completions: TaskCompletion[],
): Promise<boolean> {
  const { fromDate, toDate } = getCompletionDates(completions, patient.timeZone);
  const refIds = [...new Set(completions.map(completion => completion.refId))];
  const rows = await runQuery(Prisma.sql`
    SELECT id FROM tasks
    WHERE patient_id = ${patient.id}::uuid AND ref_id = ANY (${refIds}::text[])
      AND local_date BETWEEN ${fromDate}::date AND ${toDate}::date
      AND status NOT IN ('done', 'cancelled')
    LIMIT 1`);
  return rows.length > 0;
}

/** Plans to mark the assigned tasks that new measurements or questionnaire responses fulfil. */
export async function planTaskCompletions(
  reader: PatientReader,
  completions: TaskCompletion[],
): Promise<PatientStatement[]> {
  if (completions.length === 0 || !(await hasPendingTask(reader, completions))) {
    return [];
  }
  let tasks = await listCandidateTasks(reader, completions);
  const doneTasks: Task[] = [];
  for (const completion of completions) {
    const doneTask = completeMatchingTask(tasks, completion, reader.patient.timeZone);
    if (doneTask) {
      tasks = tasks.map(task => (task.id === doneTask.id ? doneTask : task));
      doneTasks.push({ ...doneTask, receivedAt: reader.now.toISOString() });
    }
  }
  return planTaskSave(doneTasks);
}

export async function completeTasks(
  write: PatientWrite,
  completions: TaskCompletion[],
): Promise<void> {
  await executeStatements(write, await planTaskCompletions(toPatientReader(write), completions));
}

/** Reopens the task that a retracted entry had completed, unless another entry completes it. */
export async function reopenTask(
  write: PatientWrite,
  completion: TaskCompletion,
  remainingCompletions: TaskCompletion[],
): Promise<void> {
  const tasks = await listCandidateTasks(toPatientReader(write), [completion]);
  const task = reopenCompletedTask(tasks, completion, remainingCompletions, write.patient.timeZone);
  await saveTasks(write, task ? [task] : []);
}
