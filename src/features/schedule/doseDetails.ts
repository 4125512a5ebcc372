import {
  addDays,
  findDrug,
  getPatternLengthDays,
  isDuplicateOfHeldDrug,
  listIntakeSourceIds,
  type Drug,
  type Medication,
  type StopRule,
  type Task,
} from '@senda/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useNow, useToday } from '../../shared/services';
import { queryDrugCatalog } from '../medications/queryDrugCatalog';
import { usePatient, useRecordQuery } from '../sync/hooks';
import type { RecordStore } from '../sync/recordStore';
import {
  applyLocalStopRules,
  queryDoseStopRules,
  queryStopRuleSources,
  type PatientDay,
} from './doseStopRules';
import { queryDoseTasks } from './queries';

const MIN_LOOKBACK_DAYS = 30;

/** Read in one query, so that a sheet never offers "Taken" before its warnings are known. */
export interface IntakeDetails {
  medication: Medication;
  drug: Drug | null;
  stopRule: StopRule | null;
  /** True for the patient's own entry of a drug that the team has put on hold. */
  isHeldDuplicate: boolean;
  /** Recent and future tasks of the medications that `listIntakeSourceIds` returns. */
  medicationTasks: Task[];
}

export interface DoseDetails extends IntakeDetails {
  task: Task;
}

async function queryIntakeDetails(
  store: RecordStore,
  medicationId: string,
  localDate: string,
  day: PatientDay,
): Promise<IntakeDetails | null> {
  const medication = await store.getRecord('medication', medicationId);
  if (!medication) {
    return null;
  }
  const drug = findDrug(await queryDrugCatalog(store), medication);
  const stopRules = await queryDoseStopRules(store, day);
  const lookbackDays = Math.max(MIN_LOOKBACK_DAYS, getPatternLengthDays(medication.regimen));
  const medications = await store.listRecords('medication');
  const taskLists = await Promise.all(
    listIntakeSourceIds(medication, medications, localDate).map(id =>
      queryDoseTasks(store, id, addDays(localDate, -lookbackDays)),
    ),
  );
  return {
    medication,
    drug,
    stopRule: stopRules.find(rule => rule.drugId === (medication.drugId ?? drug?.id)) ?? null,
    isHeldDuplicate: isDuplicateOfHeldDrug(medication, medications, localDate),
    medicationTasks: taskLists.flat(),
  };
}

export function useIntakeDetails(medicationId: string): UseQueryResult<IntakeDetails | null> {
  const { timeZone } = usePatient();
  const day = { today: useToday(timeZone), timeZone };
  return useRecordQuery(
    ['intakeDetails', medicationId, day],
    store => queryIntakeDetails(store, medicationId, day.today, day),
    { keepPreviousData: true },
  );
}

export function useDoseDetails(taskId: string): UseQueryResult<DoseDetails | null> {
  const { timeZone } = usePatient();
  const day = { today: useToday(timeZone), timeZone };
  const now = useNow();
  // `day` is not in the key: reloading at midnight would discard the time being entered.
  return useRecordQuery(
    ['doseDetails', taskId],
    async store => {
      const task = await store.getRecord('task', taskId);
      const details =
        task?.refId && (await queryIntakeDetails(store, task.refId, task.localDate, day));
      return { task, details, sources: await queryStopRuleSources(store, timeZone) };
    },
    {
      select: ({ task, details, sources }) =>
        task && details ? { ...details, task: applyLocalStopRules(task, sources, now) } : null,
    },
  );
}
