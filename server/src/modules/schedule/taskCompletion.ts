import {
  completeMatchingTask,
  getCompletionRange,
  reopenCompletedTask,
  sortTasks,
  type CompletableTask,
  type TaskCompletion,
} from '@senda/domain';
import { INSTANT_FORMAT } from '../../database/conversions';
import { Prisma } from '../../generated/prisma/client';
import {
  toPatientReader,
  type PatientReader,
  type PatientStatement,
} from '../sync/patientStatements';
import type { PatientWrite } from '../sync/patientWrite';
import { loadTasks } from './queries';
import { saveTasks } from './storage';

/** Selects few columns, as one JSON value, because every stored reading pays for this query. */
async function listCandidateTasks(
  { runQuery, patient }: PatientReader,
  completions: TaskCompletion[],
): Promise<CompletableTask[]> {
  const times = completions.map(completion => completion.completedAt).sort();
  const [firstTime, lastTime] = [times.at(0), times.at(-1)];
  if (!firstTime || !lastTime) {
    return [];
  }
  const { from } = getCompletionRange(firstTime);
  const { to } = getCompletionRange(lastTime);
  const refIds = [...new Set(completions.map(completion => completion.refId))];
  // A local date is at most one day from the UTC date of the same instant.
  const [row] = await runQuery<{ tasks: CompletableTask[] | null }>(Prisma.sql`
    SELECT json_agg(json_build_object(
      'id', id, 'kind', kind, 'refId', ref_id, 'status', status, 'localDate', local_date,
      'dueAt', to_char(due_at, ${INSTANT_FORMAT}), 'doneAt', to_char(done_at, ${INSTANT_FORMAT})
    ) ORDER BY due_at, id) AS tasks
    FROM tasks
    WHERE patient_id = ${patient.id}::uuid AND ref_id = ANY (${refIds}::text[])
      AND local_date BETWEEN ${from}::timestamptz::date - 1 AND ${to}::timestamptz::date + 1`);
  return row?.tasks ?? [];
}

function createCompletionUpdate(doneTasks: CompletableTask[], receivedAt: Date): PatientStatement {
  return Prisma.sql`
    UPDATE tasks SET
      version = patient.version, status = 'done', done_at = done.done_at,
      received_at = ${receivedAt.toISOString()}::timestamptz
    FROM patient, unnest(
      ${doneTasks.map(task => task.id)}::uuid[],
      ${doneTasks.map(task => task.doneAt)}::timestamptz[]) AS done (id, done_at)
    WHERE tasks.patient_id = patient.id AND tasks.id = done.id`;
}

/** Plans to mark the assigned tasks that new measurements or questionnaire responses fulfil. */
export async function planTaskCompletions(
  reader: PatientReader,
  completions: TaskCompletion[],
): Promise<PatientStatement[]> {
  let tasks = await listCandidateTasks(reader, completions);
  const doneTasks: CompletableTask[] = [];
  for (const completion of completions) {
    const doneTask = completeMatchingTask(tasks, completion, reader.patient.timeZone);
    if (doneTask) {
      tasks = tasks.map(task => (task.id === doneTask.id ? doneTask : task));
      doneTasks.push(doneTask);
    }
  }
  return doneTasks.length === 0 ? [] : [createCompletionUpdate(doneTasks, reader.now)];
}

/** Reopens the task that a retracted entry had completed, unless another entry completes it. */
export async function reopenTask(
  write: PatientWrite,
  completion: TaskCompletion,
  remainingCompletions: TaskCompletion[],
): Promise<void> {
  const candidates = await listCandidateTasks(toPatientReader(write), [completion]);
  const tasks = await loadTasks(
    write.transaction,
    candidates.map(({ id }) => id),
    write.patient.id,
  );
  const task = reopenCompletedTask(
    sortTasks(tasks),
    completion,
    remainingCompletions,
    write.patient.timeZone,
  );
  await saveTasks(write, task ? [task] : []);
}
