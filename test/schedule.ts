import type { MedicationChange, MedicationInput, RecordsByType } from '@senda/domain';
import { act } from '@testing-library/react-native';
import { STARTER_DRUGS } from '../server/data/drugs';
import {
  parseMadridTime,
  startTreatment,
  type Treatment,
} from '../server/packages/domain/src/schedule/test/factories';
import { renderApp } from './render';
import { signInPatient } from './server';
import { createTestServices } from './services';

export * from '../server/packages/domain/src/schedule/test/factories';

interface ScheduleOptions {
  /** `MM-DD HH:mm` in Madrid. */
  time?: string;
  medication?: Partial<MedicationInput>;
  records?: RecordsByType;
  deviceTimeZone?: string;
}

/** Signs in a patient who was prescribed capecitabine at 09:00 and 21:00 on 12 January. */
export async function setUpSchedule({
  time = '01-12 08:35',
  medication,
  records = {},
  deviceTimeZone = 'Europe/Madrid',
}: ScheduleOptions = {}) {
  const services = await createTestServices();
  const { server, clock } = services;
  const treatment = startTreatment(medication);
  const drugs = STARTER_DRUGS.filter(({ key }) => key === treatment.medication.drugId);
  clock.setNow(parseMadridTime(time));
  services.device.timeZone = deviceTimeZone;
  server.publishContent(drugs.map(drug => ({ ...drug, version: 1 })));
  server.addRecords({ medication: [treatment.medication], task: treatment.tasks });
  server.addRecords(records);
  return {
    services,
    server,
    runtime: await signInPatient(services),
    setTime: (nextTime: string) => act(() => clock.setNow(parseMadridTime(nextTime))),
  };
}

export async function renderSchedule(options?: ScheduleOptions) {
  const schedule = await setUpSchedule(options);
  await renderApp({ services: schedule.services });
  return schedule;
}

/** The records that the server sends after the team turned `before` into `after`. */
export function createChangeRecords(
  type: MedicationChange['type'],
  before: Treatment,
  after: Treatment,
) {
  const change: MedicationChange = {
    id: crypto.randomUUID(),
    medicationId: after.medication.id,
    type,
    reason: 'Sore hands',
    authorName: 'Marta Vidal',
    before: before.medication,
    after: after.medication,
    createdAt: before.medication.createdAt,
    acknowledgedAt: null,
  };
  return { medication: [after.medication], task: after.tasks, medicationChange: [change] };
}
