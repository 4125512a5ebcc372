import { z } from 'zod';
import { coalesceCalls } from '../../shared/async/coalesceCalls';
import { createMutex } from '../../shared/async/mutex';
import type { Services } from '../../shared/services';
import type {
  LocalNotification,
  NotificationAction,
  NotificationEvent,
} from '../../shared/services/notifications';
import { queryUnreadMessages } from '../messages/queries';
import { getRuntime, type Runtime } from '../runtime/runtime';
import { queryUnacknowledgedChanges } from '../schedule/queries';
import { applyDoseAction } from './doseActions';
import { notificationPressed } from './reminderSlice';
import type { NoticeId } from './reminderText';

/** Shows `noticeId` once for each of `records`. */
async function announceRecords(
  runtime: Runtime,
  noticeId: NoticeId,
  records: { id: string }[],
): Promise<void> {
  const key = `announcedIds.${noticeId}`;
  const announcedIds =
    (await runtime.storedValues.getValue('user', key, z.array(z.string()))) ?? [];
  const ids = records.map(record => record.id);
  if (ids.some(id => !announcedIds.includes(id))) {
    await runtime.storedValues.setValue('user', key, ids);
    await runtime.reminders.displayNotice(noticeId);
  }
}

async function syncAndAnnounce(runtime: Runtime): Promise<void> {
  await runtime.session.restore();
  // The system may end the task at any time, so the step that needs no network comes first.
  await runtime.reminders.reconcile();
  await runtime.sync.syncNow();
  // Waits for a sign-out that the sync started, or the task could end with reminders still set.
  await runtime.session.restore();
  await runtime.reminders.reconcile();
  if (runtime.getUserId() !== null) {
    const store = runtime.records.getStore();
    await announceRecords(runtime, 'treatmentChanged', await queryUnacknowledgedChanges(store));
    await announceRecords(runtime, 'newMessage', await queryUnreadMessages(store));
  }
}

/** Call once at the top level of the entry point: the system runs these handlers without React. */
export function registerBackgroundHandlers(services: Services): void {
  const { notifications, backgroundScheduler, pushGateway, clock } = services;
  const runtime = getRuntime(services);
  const runExclusive = createMutex();
  const syncInBackground = coalesceCalls(() => syncAndAnnounce(runtime));

  async function answerDose(
    action: NotificationAction,
    notification: LocalNotification,
  ): Promise<void> {
    await runtime.session.restore();
    const noticeId = await applyDoseAction(runtime, action, notification, clock.now()).catch(
      (): NoticeId => 'notSaved',
    );
    if (noticeId) {
      await runtime.reminders.displayNotice(noticeId);
    }
    await runtime.reminders.reconcile();
  }

  async function handleEvent({ type, notification }: NotificationEvent): Promise<void> {
    if (type === 'press') {
      runtime.reduxStore.dispatch(notificationPressed(notification));
      return;
    }
    if (type !== 'delivered') {
      await runExclusive(() => answerDose(type, notification));
    }
    // After a delivery, this withdraws the reminder of a dose that was held since the last sync.
    await syncInBackground();
  }

  async function runPeriodicTask(): Promise<void> {
    await syncInBackground();
    await runtime.sync.waitForAfterPush();
  }

  notifications.setEventHandler(handleEvent);
  pushGateway?.onMessage(syncInBackground);
  // Reminders and foreground sync do not depend on either registration; the next launch retries.
  void Promise.allSettled([
    backgroundScheduler.schedulePeriodicTask(runPeriodicTask),
    pushGateway && runtime.session.getDeviceId().then(deviceId => pushGateway.register(deviceId)),
  ]);
}
