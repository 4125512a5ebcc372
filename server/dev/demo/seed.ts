import { addDays, DAY_MS, getLocalDate, MINUTE_MS, toInstant } from '@senda/domain';
import type { Services } from '../../src/services';
import type { AdjustableClock } from '../adjustableClock';
import { CENTRE_DETAILS } from '../centreDetails';
import { runAllJobs } from '../devApp';
import { insertCentre, insertPatient, insertProfessional } from '../factories';
import { publishDemoLeaflet } from './drugs';
import { completeDueTasks, listEnrolmentActions } from './routine';
import type { DemoContext, EventTime, Scenario } from './scenario';
import { SCENARIOS } from './scenarios';
import { DEMO_STAFF } from './staff';

export const DEMO_CENTRE_ID = '5e4da000-0000-4000-8000-000000000001';

/** Shorter than the 60 days for which tasks are generated. */
const JOB_INTERVAL_DAYS = 25;

interface DemoOptions {
  scenarios?: Scenario[];
  timeZone?: string;
}

interface Step {
  time: Date;
  run: () => Promise<unknown>;
}

interface DemoPatient {
  steps: Step[];
  syncPhone: () => Promise<void>;
}

function resolveEventTime(time: EventTime, now: Date, timeZone: string): Date {
  if ('minutesAgo' in time) {
    return new Date(now.getTime() - time.minutesAgo * MINUTE_MS);
  }
  return new Date(
    toInstant(addDays(getLocalDate(now, timeZone), -time.daysAgo), time.localTime, timeZone),
  );
}

async function insertStaff(services: Services): Promise<DemoContext['staff']> {
  await insertProfessional(services, DEMO_CENTRE_ID, DEMO_STAFF.unlinked);
  return {
    pharmacist: await insertProfessional(services, DEMO_CENTRE_ID, DEMO_STAFF.pharmacist),
    physician: await insertProfessional(services, DEMO_CENTRE_ID, DEMO_STAFF.physician),
    nurse: await insertProfessional(services, DEMO_CENTRE_ID, DEMO_STAFF.nurse),
  };
}

function planScenario(context: DemoContext, scenario: Scenario, now: Date): DemoPatient {
  const { timeZone } = context;
  const lastSyncTime = resolveEventTime({ minutesAgo: scenario.silentMinutes }, now, timeZone);
  const syncPhone = (): Promise<void> => {
    const syncTimeMs = Math.min(context.services.clock.now().getTime(), lastSyncTime.getTime());
    return completeDueTasks(context, scenario, new Date(syncTimeMs));
  };
  const enrolmentTime = resolveEventTime(
    { daysAgo: scenario.enrolledDaysAgo, localTime: '07:00' },
    now,
    timeZone,
  );
  const enrolmentSteps = listEnrolmentActions(scenario).map(action => ({
    time: enrolmentTime,
    run: () => action(context),
  }));
  const eventSteps = scenario.events.map(([time, action]) => ({
    time: resolveEventTime(time, now, timeZone),
    run: () => syncPhone().then(() => action(context)),
  }));
  return { steps: [...enrolmentSteps, ...eventSteps], syncPhone };
}

/** Creates the demo centre by replaying its history in order on `clock`, which `services` uses. */
export async function seedDemoCentre(
  services: Services,
  clock: AdjustableClock,
  { scenarios = SCENARIOS, timeZone = CENTRE_DETAILS.timeZone }: DemoOptions = {},
): Promise<void> {
  const now = clock.now();
  const historyDays = Math.max(...scenarios.map(scenario => scenario.enrolledDaysAgo));
  clock.setTime(resolveEventTime({ daysAgo: historyDays + 1, localTime: '09:00' }, now, timeZone));
  await insertCentre(services, { id: DEMO_CENTRE_ID, timeZone });
  const staff = await insertStaff(services);
  await publishDemoLeaflet(services, DEMO_CENTRE_ID, staff.pharmacist.id);

  const patients: DemoPatient[] = [];
  for (const [index, scenario] of scenarios.entries()) {
    const patient = await insertPatient(services, DEMO_CENTRE_ID, {
      ...scenario.patient,
      timeZone,
      recordNumber: String(104_821 + 137 * index),
      phone: `+34 600 000 ${100 + index}`,
      careTeam: Object.values(staff).map(member => member.id),
    });
    patients.push(planScenario({ services, timeZone, patient, staff }, scenario, now));
  }

  const jobTimes = Array.from(
    { length: Math.ceil(historyDays / JOB_INTERVAL_DAYS) },
    (_, index) => new Date(now.getTime() - index * JOB_INTERVAL_DAYS * DAY_MS),
  );
  const jobSteps = jobTimes.map(time => ({
    time,
    run: () =>
      Promise.all(patients.map(patient => patient.syncPhone())).then(() => runAllJobs(services)),
  }));
  const steps = [...patients.flatMap(patient => patient.steps), ...jobSteps];
  for (const step of steps.sort((first, second) => first.time.getTime() - second.time.getTime())) {
    clock.setTime(step.time);
    await step.run();
  }
}
