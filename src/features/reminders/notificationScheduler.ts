import type { Clock } from '../../shared/services';
import type { LocalNotification, Notifications } from '../../shared/services/notifications';
import { NOTICE_IDS } from './reminderText';

export interface Trigger {
  notification: LocalNotification;
  fireAtMs: number;
  isExact: boolean;
  /** iOS stores a trigger as a wall-clock time, so a change of zone must recreate it. */
  deviceTimeZone: string;
}

function isReminderId(id: string): boolean {
  return !NOTICE_IDS.some(noticeId => noticeId === id);
}

/** Makes the system's triggers and tray match a plan, with as few native calls as it can. */
export class NotificationScheduler {
  /** Empty at launch, which recreates every trigger: a force-stop deletes alarms but not their ids. */
  private readonly scheduledTriggersById = new Map<string, string>();

  constructor(
    private readonly notifications: Notifications,
    private readonly clock: Clock,
  ) {}

  async applyPlan(current: LocalNotification[], triggers: Trigger[]): Promise<void> {
    const scheduledIds = (await this.notifications.listScheduledIds()).filter(isReminderId);
    const obsoleteIds = scheduledIds.filter(
      id => !triggers.some(trigger => trigger.notification.id === id),
    );
    for (const id of obsoleteIds) {
      await this.notifications.cancelScheduled(id);
      this.scheduledTriggersById.delete(id);
    }
    // A trigger that is still listed after its time was delayed or lost by the system.
    for (const notification of current.filter(({ id }) => obsoleteIds.includes(id))) {
      await this.notifications.displayNotification(notification);
    }
    await this.updateTray(current);
    for (const trigger of triggers) {
      const { id } = trigger.notification;
      if (
        !scheduledIds.includes(id) ||
        this.scheduledTriggersById.get(id) !== JSON.stringify(trigger)
      ) {
        await this.scheduleTrigger(trigger);
      }
    }
  }

  private async updateTray(current: LocalNotification[]): Promise<void> {
    const displayedNotifications = await this.notifications.listDisplayed();
    for (const displayed of displayedNotifications.filter(({ id }) => isReminderId(id))) {
      const expected = current.find(({ id }) => id === displayed.id);
      if (!expected) {
        await this.notifications.cancelDisplayed(displayed.id);
      } else if (JSON.stringify(expected) !== JSON.stringify(displayed)) {
        await this.notifications.displayNotification(expected, { isSilent: true });
      }
    }
  }

  private async scheduleTrigger(trigger: Trigger): Promise<void> {
    const { notification, fireAtMs, isExact } = trigger;
    try {
      await this.notifications.scheduleNotification(notification, new Date(fireAtMs), isExact);
      this.scheduledTriggersById.set(notification.id, JSON.stringify(trigger));
    } catch (error) {
      // The system refuses a time that has passed since the plan was made.
      if (this.clock.now().getTime() < fireAtMs) {
        throw error;
      }
      await this.notifications.displayNotification(notification);
    }
  }
}
