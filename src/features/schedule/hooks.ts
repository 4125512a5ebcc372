import {
  addDays,
  calculateAdherence,
  getAdherenceRange,
  getTaskGroupKey,
  isTaskOpen,
  type Adherence,
  type LocalDateRange,
  type Medication,
  type MedicationChange,
  type Task,
  type TaskKind,
} from '@senda/domain';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useNow, useToday } from '../../shared/services';
import { usePatient, useRecordQuery } from '../sync/hooks';
import type { RecordStore } from '../sync/recordStore';
import { applyLocalStopRules, queryStopRuleSources } from './doseStopRules';
import {
  queryDoseTasks,
  queryMedications,
  queryTasks,
  queryUnacknowledgedChanges,
} from './queries';

/** No task stays open for longer. */
const MAX_OPEN_DAYS = 2;

export function useMedications(): UseQueryResult<Medication[]> {
  return useRecordQuery(['medications'], queryMedications);
}

export function useTask(id: string): UseQueryResult<Task | null> {
  return useRecordQuery(['task', id], store => store.getRecord('task', id));
}

/** A dose becomes `withheld` as time passes, without a write that would run `query` again. */
function useTaskQuery(
  queryKey: QueryKey,
  query: (store: RecordStore) => Promise<Task[]>,
): UseQueryResult<Task[]> {
  const now = useNow();
  const { timeZone } = usePatient();
  return useRecordQuery(
    queryKey,
    async store => ({
      tasks: await query(store),
      sources: await queryStopRuleSources(store, timeZone),
    }),
    { select: ({ tasks, sources }) => tasks.map(task => applyLocalStopRules(task, sources, now)) },
  );
}

export function useTasks(range: LocalDateRange): UseQueryResult<Task[]> {
  return useTaskQuery(['tasks', range], store => queryTasks(store, range));
}

export function useUnacknowledgedChanges(): UseQueryResult<MedicationChange[]> {
  return useRecordQuery(['unacknowledgedChanges'], queryUnacknowledgedChanges);
}

/** Covers the last 30 days. Undefined while loading. */
export function useAdherence(medicationId: string): Adherence | undefined {
  const now = useNow();
  const { fromDate, toDate } = getAdherenceRange(useToday(usePatient().timeZone));
  const { data: tasks } = useTaskQuery(['doseTasks', medicationId, fromDate, toDate], store =>
    queryDoseTasks(store, medicationId, fromDate, toDate),
  );
  return tasks && calculateAdherence(tasks, now);
}

/** The earliest open task of a medication, measurement type or questionnaire, or null. */
export function useNextTask(kind: TaskKind, refId: string): Task | null {
  const now = useNow();
  const fromDate = addDays(useToday(usePatient().timeZone), -MAX_OPEN_DAYS);
  const groupKey = getTaskGroupKey(kind, refId);
  const { data: tasks } = useRecordQuery(['upcomingTasks', groupKey, fromDate], store =>
    queryTasks(store, { fromDate }, groupKey),
  );
  return tasks?.find(task => isTaskOpen(task, now)) ?? null;
}
