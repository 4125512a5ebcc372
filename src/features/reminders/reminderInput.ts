import { addDays, DAY_MS, getLocalDate, toInstant, type Patient } from '@senda/domain';
import { queryMedications, queryUnacknowledgedChanges } from '../schedule/queries';
import { queryDoseStopRules } from '../schedule/doseStopRules';
import type { RecordStore } from '../sync/recordStore';
import type { ReminderInput } from './planReminders';

/** Covers the previous intake of a weekly drug. */
const LOOKBACK_MS = 7 * DAY_MS;
const HORIZON_DAYS = 30;
/** The request to open the app may fire at the horizon, so that is a waking hour. */
const HORIZON_LOCAL_TIME = '10:00';

export async function queryReminderInput(
  store: RecordStore,
  patient: Patient,
  now: Date,
): Promise<ReminderInput> {
  const today = getLocalDate(now, patient.timeZone);
  const horizonDate = addDays(today, HORIZON_DAYS);
  const to = toInstant(horizonDate, HORIZON_LOCAL_TIME, patient.timeZone);
  const from = new Date(now.getTime() - LOOKBACK_MS).toISOString();
  const isActive = patient.status === 'active';
  return {
    tasks: isActive ? await store.listRecords('task', { from, to }) : [],
    medications: isActive ? await queryMedications(store) : [],
    unacknowledgedChanges: await queryUnacknowledgedChanges(store),
    stopRules: await queryDoseStopRules(store, { today, timeZone: patient.timeZone }),
    horizon: new Date(to),
    now,
  };
}
