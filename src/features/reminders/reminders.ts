import { EMPTY_DRUG_CATALOG, languageSchema, type Language, type Patient } from '@senda/domain';
import { z } from 'zod';
import { coalesceCalls } from '../../shared/async/coalesceCalls';
import { createMutex } from '../../shared/async/mutex';
import { getDeviceLanguage, resolveLocale } from '../../shared/localisation';
import type { Services } from '../../shared/services';
import { queryDrugCatalog } from '../medications/queryDrugCatalog';
import { queryUnreadMessages } from '../messages/queries';
import type { Core } from '../runtime/core';
import { NotificationScheduler } from './notificationScheduler';
import { planReminders } from './planReminders';
import { queryReminderInput } from './reminderInput';
import { reconcileEnded } from './reminderSlice';
import {
  createNotice,
  createReminderNotification,
  getNotificationLabels,
  type NoticeId,
} from './reminderText';
import { listUnfinishedEntryTimes } from './unfinishedEntries';

export const SHOWS_DETAILS_KEY = 'reminderDetails';
export const TEST_REMINDER_DELAY_SECONDS = 10;

export interface Reminders {
  /** Makes the notifications match the local records. A failure shows as a banner, not a rejection. */
  reconcile: () => Promise<void>;
  displayNotice: (id: NoticeId) => Promise<void>;
  /** Goes through a real alarm, so that it fails in the ways that a dose reminder would. */
  scheduleTestReminder: () => Promise<void>;
}

export function createReminders(core: Core, services: Services): Reminders {
  const { notifications, clock, device } = services;
  const scheduler = new NotificationScheduler(notifications, clock);
  const runExclusive = createMutex();

  /** Also works when the database cannot be read, since that failure must be reported too. */
  async function applyLanguage(): Promise<Language> {
    const storedLanguage = await core.storedValues
      .getValue('device', 'language', languageSchema)
      .catch(() => null);
    const language = storedLanguage ?? getDeviceLanguage(device.getLocale());
    await notifications.setLabels(getNotificationLabels(language));
    return language;
  }

  async function canUseExactAlarms(): Promise<boolean> {
    return !(await notifications.listRestrictions()).includes('exactAlarms');
  }

  function getPatient(): Patient | null {
    return core.reduxStore.getState().sync.snapshot.patient;
  }

  async function applyRecords(): Promise<void> {
    const patient = getPatient();
    if (!patient) {
      return;
    }
    const store = core.records.getStore();
    const input = await queryReminderInput(store, patient, clock.now());
    const entryTimes =
      patient.status === 'active' ? await listUnfinishedEntryTimes(core, input.now) : [];
    // A sign-out during the query empties `input`, and handles the notifications itself.
    if (!getPatient()) {
      return;
    }
    const showsDetails =
      (await core.storedValues.getValue('user', SHOWS_DETAILS_KEY, z.boolean())) ?? false;
    const context = {
      locale: resolveLocale(await applyLanguage(), device.getLocale()),
      timeZone: patient.timeZone,
      showsDetails,
      medications: input.medications,
      catalog: showsDetails ? await queryDrugCatalog(store) : EMPTY_DRUG_CATALOG,
    };
    const isExact = await canUseExactAlarms();
    const deviceTimeZone = device.getTimeZone();
    const { current, upcoming } = planReminders(input, entryTimes);
    await scheduler.applyPlan(
      current.map(reminder => createReminderNotification(reminder, context)),
      upcoming.map(reminder => ({
        notification: createReminderNotification(reminder, context),
        fireAtMs: reminder.fireAtMs,
        isExact,
        deviceTimeZone,
      })),
    );

    await notifications.cancelDisplayed('signedOut' satisfies NoticeId);
    if (input.unacknowledgedChanges.length === 0) {
      await notifications.cancelDisplayed('treatmentChanged' satisfies NoticeId);
    }
    if ((await queryUnreadMessages(store)).length === 0) {
      await notifications.cancelDisplayed('newMessage' satisfies NoticeId);
    }
  }

  const reconcile = coalesceCalls(async () => {
    try {
      await runExclusive(applyRecords);
      core.reduxStore.dispatch(reconcileEnded(await notifications.listRestrictions()));
    } catch {
      core.reduxStore.dispatch(reconcileEnded(['failed']));
    }
  });

  async function displayNotice(id: NoticeId): Promise<void> {
    const language = await applyLanguage();
    // Android updates a notification that is still in the tray without a sound.
    await notifications.cancelDisplayed(id);
    await notifications.displayNotification(createNotice(id, language));
  }

  async function scheduleTestReminder(): Promise<void> {
    const notice = createNotice('test', await applyLanguage());
    const fireAt = new Date(clock.now().getTime() + TEST_REMINDER_DELAY_SECONDS * 1000);
    await notifications.cancelDisplayed(notice.id);
    await notifications.scheduleNotification(notice, fireAt, await canUseExactAlarms());
  }

  core.records.subscribe(() => void reconcile());
  core.lifecycle.register({
    clearData: ({ keepsUnsent }) =>
      runExclusive(async () => {
        const hadReminders = (await notifications.listScheduledIds()).length > 0;
        await notifications.cancelAll();
        // After a forced sign-out, silence would look like a day without doses.
        if (keepsUnsent && hadReminders) {
          await displayNotice('signedOut');
        }
      }),
  });

  return { reconcile, displayNotice, scheduleTestReminder };
}
