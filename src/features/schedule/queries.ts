import {
  addDays,
  compareMedicationPriority,
  getTaskGroupKey,
  sortTasks,
  type LocalDateRange,
  type Medication,
  type MedicationChange,
  type Task,
} from '@senda/domain';
import type { RecordStore } from '../sync/recordStore';

/** Includes stopped and finished medications. */
export async function queryMedications(store: RecordStore): Promise<Medication[]> {
  const medications = await store.listRecords('medication');
  return [...medications].sort(compareMedicationPriority);
}

/** Lists the tasks of a range of local dates by due time, cancelled ones included. */
export async function queryTasks(
  store: RecordStore,
  { fromDate, toDate }: Pick<LocalDateRange, 'fromDate'> & Partial<LocalDateRange>,
  groupKey?: string,
): Promise<Task[]> {
  // The store is indexed by `dueAt`, whose UTC date is at most one day from the local date.
  const tasks = await store.listRecords('task', {
    groupKey,
    from: addDays(fromDate, -1),
    to: toDate && addDays(toDate, 2),
  });
  return sortTasks(
    tasks.filter(({ localDate }) => localDate >= fromDate && (!toDate || localDate <= toDate)),
  );
}

export function queryDoseTasks(
  store: RecordStore,
  medicationId: string,
  fromDate: string,
  toDate?: string,
): Promise<Task[]> {
  return queryTasks(store, { fromDate, toDate }, getTaskGroupKey('dose', medicationId));
}

/** Oldest first. */
export async function queryUnacknowledgedChanges(store: RecordStore): Promise<MedicationChange[]> {
  const changes = await store.listRecords('medicationChange', { groupKey: 'unacknowledged' });
  return [...changes].sort(
    (first, second) =>
      first.createdAt.localeCompare(second.createdAt) ||
      first.after.revision - second.after.revision,
  );
}
