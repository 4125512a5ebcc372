import {
  createInitialDoseTasks,
  createMedication,
  getLocalDate,
  getLocalTime,
  reconcileDoseTasks,
  setMedicationStatus,
  toInstant,
  type Medication,
  type MedicationChange,
  type MedicationInput,
} from '@senda/domain';
import { registerBackgroundHandlers } from '../src/features/reminders/backgroundHandlers';
import { getRuntime } from '../src/features/runtime/runtime';
import type { LocalNotification, NotificationEvent } from '../src/shared/services/notifications';
import { restartApp, signInPatient, TEST_PATIENT } from './server';
import { createTestServices } from './services';

const { timeZone } = TEST_PATIENT;
const TODAY = '2027-01-12';

/** A signed-in phone at 08:00 with one capecitabine prescription for each list of times. */
export async function setUpReminders(...timeLists: string[][]) {
  let services = await createTestServices();
  const { server, notifications, clock } = services;

  function prescribeDrug(times: string[], overrides: Partial<MedicationInput> = {}): Medication {
    const medication = createMedication(
      { id: crypto.randomUUID(), origin: 'prescribed', prescriberName: 'Elena Vidal' },
      {
        drugId: 'capecitabine',
        name: 'Capecitabine',
        strength: '500 mg',
        form: 'tablet',
        regimen: { type: 'daily' },
        doseTimes: times.map(time => ({ time, quantity: 3 })),
        startDate: TODAY,
        endDate: null,
        notes: '',
        ...overrides,
      },
      clock.now(),
    );
    server.addRecords({
      medication: [medication],
      task: createInitialDoseTasks(medication, TEST_PATIENT, clock.now()),
    });
    return medication;
  }

  function addChange(before: Medication, after: Medication, type: MedicationChange['type']): void {
    const tasks = server.listRecords('task').filter(task => task.refId === before.id);
    const createdAt = clock.now().toISOString();
    server.addRecords({
      medication: [after],
      task: reconcileDoseTasks(after, tasks, TEST_PATIENT, clock.now()),
      medicationChange: [
        {
          id: crypto.randomUUID(),
          medicationId: before.id,
          type,
          reason: 'Toxicity',
          authorName: 'Elena Vidal',
          before,
          after,
          createdAt,
          acknowledgedAt: null,
        },
      ],
    });
  }

  async function syncReminders(): Promise<void> {
    const runtime = getRuntime(services);
    await runtime.session.restore();
    await runtime.sync.syncNow();
    await runtime.reminders.reconcile();
  }

  const medications = timeLists.map(times => prescribeDrug(times));
  registerBackgroundHandlers(services);
  await signInPatient(services);
  await syncReminders();

  return {
    server,
    notifications,
    medication: medications[0] as Medication,
    getServices: () => services,
    getRuntime: () => getRuntime(services),
    prescribeDrug,
    addChange,
    syncReminders,
    holdDrug: (medication: Medication) =>
      addChange(medication, setMedicationStatus(medication, 'held', clock.now()), 'held'),

    /** Leaves only what the entry point's top level sets up, as a headless start does. */
    closeApp: async () => {
      await syncReminders();
      services = restartApp(services);
      registerBackgroundHandlers(services);
    },

    /** Moves the clock and lets the system fire the triggers that are due. */
    advanceTo: (localTime: string, localDate = TODAY) => {
      clock.setNow(toInstant(localDate, localTime, timeZone));
      notifications.fireDueTriggers();
    },

    emitEvent: (
      type: NotificationEvent['type'],
      notification = notifications.state.get().displayed[0],
    ) => notifications.emitEvent(type, notification as LocalNotification),
    listTriggers: () => notifications.state.get().triggers,
    listDisplayed: () => notifications.state.get().displayed,
    listTriggerTimes: (localDate = TODAY) =>
      notifications.state
        .get()
        .triggers.filter(({ fireAt }) => getLocalDate(fireAt, timeZone) === localDate)
        .map(({ fireAt }) => getLocalTime(fireAt, timeZone)),
    listTasks: () => getRuntime(services).records.getStore().listRecords('task', { limit: 2 }),
  };
}
