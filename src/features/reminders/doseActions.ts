import {
  createDoseConfirmation,
  getPostponeOption,
  getReminderTime,
  isTaskAnswered,
} from '@senda/domain';
import type { LocalNotification, NotificationAction } from '../../shared/services/notifications';
import type { Runtime } from '../runtime/runtime';
import { NOTIFICATION_POSTPONE_MINUTES } from './planReminders';
import type { NoticeId } from './reminderText';

/**
 * Stores the answer that a notification's button gave; a repeated event changes nothing.
 * Resolves the notice to show when the answer was not stored.
 */
export async function applyDoseAction(
  runtime: Runtime,
  action: NotificationAction,
  { target }: LocalNotification,
  now: Date,
): Promise<NoticeId | null> {
  const task = target && (await runtime.records.getStore().getRecord('task', target.taskId));
  if (!task) {
    return 'notSaved';
  }
  if (action === 'taken') {
    // The intake is a fact, also when the dose has been held or changed since it was shown.
    if (task.status !== 'done') {
      const confirmation = createDoseConfirmation(
        { ...task, dose: target.dose },
        now.toISOString(),
      );
      await runtime.enqueueOperation('dose.confirm', confirmation);
    }
    return null;
  }
  const isAlreadyPostponed = Date.parse(getReminderTime(task)) > now.getTime();
  if (isAlreadyPostponed || isTaskAnswered(task)) {
    return null;
  }
  if (!getPostponeOption(task, NOTIFICATION_POSTPONE_MINUTES, now).isAllowed) {
    return 'notPostponed';
  }
  await runtime.enqueueOperation('dose.postpone', {
    taskId: task.id,
    minutes: NOTIFICATION_POSTPONE_MINUTES,
  });
  return null;
}
