import {
  addDays,
  getReminderTime,
  isTaskOpen,
  omitHeldDuplicateDoses,
  TASK_HORIZON_DAYS,
  type Task,
} from '@senda/domain';
import { useNow, useToday } from '../../shared/services';
import { usePatient, useRecordQuery } from '../sync/hooks';
import type { RecordStore } from '../sync/recordStore';
import { queryTasks } from './queries';

const NEARBY_DAYS = 2;

/** Reads the whole horizon only in a rest period, when the next days hold no dose. */
async function queryDoseCandidates(store: RecordStore, today: string): Promise<Task[]> {
  const medications = await store.listRecords('medication');

  async function queryDoses(dayCount: number): Promise<Task[]> {
    const tasks = await queryTasks(store, {
      fromDate: addDays(today, -NEARBY_DAYS),
      toDate: addDays(today, dayCount),
    });
    return omitHeldDuplicateDoses(tasks, medications).filter(task => task.kind === 'dose');
  }
  const nearbyDoses = await queryDoses(NEARBY_DAYS);
  const hasLaterDose = nearbyDoses.some(
    task => task.localDate > today && task.status === 'pending',
  );
  return hasLaterDose ? nearbyDoses : queryDoses(TASK_HORIZON_DAYS);
}

interface NextDoses {
  /** The open doses that share the earliest reminder time. Undefined until they have loaded. */
  doses: Task[] | undefined;
  isError: boolean;
}

export function useNextDoses(): NextDoses {
  const now = useNow();
  const today = useToday(usePatient().timeZone);
  const { data: doses, isError } = useRecordQuery(
    ['nextDoses', today],
    store => queryDoseCandidates(store, today),
    { keepPreviousData: true },
  );
  const openDoses = doses?.filter(task => isTaskOpen(task, now));
  const [earliestTime] = openDoses?.map(getReminderTime).sort() ?? [];
  return { doses: openDoses?.filter(task => getReminderTime(task) === earliestTime), isError };
}
