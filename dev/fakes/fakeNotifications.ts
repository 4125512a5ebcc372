import type { CoreServices } from '../../src/shared/services';
import type {
  LocalNotification,
  NotificationEvent,
  NotificationLabels,
  Notifications,
  ReminderRestriction,
} from '../../src/shared/services/notifications';
import { createSetting, type Setting } from '../preview/setting';

export interface FakeTrigger {
  notification: LocalNotification;
  fireAt: string;
  isExact: boolean;
}

/** What the operating system holds, and so retains while the app is closed. */
export interface NotificationSystemState {
  triggers: FakeTrigger[];
  displayed: LocalNotification[];
  labels: NotificationLabels | null;
}

export const EMPTY_NOTIFICATION_STATE: NotificationSystemState = {
  triggers: [],
  displayed: [],
  labels: null,
};

export class FakeNotifications implements Notifications {
  readonly isExactAlarmDenied = createSetting(false);
  readonly isBatteryRestricted = createSetting(false);
  readonly openedSettings: ReminderRestriction[] = [];
  private eventHandler: ((event: NotificationEvent) => Promise<void>) | null = null;

  constructor(
    private readonly core: Pick<CoreServices, 'clock' | 'permissions'>,
    readonly state: Setting<NotificationSystemState> = createSetting(EMPTY_NOTIFICATION_STATE),
  ) {}

  /** Fires the triggers whose time has come, as iOS does: without running the app. */
  fireDueTriggers(): void {
    const now = this.core.clock.now().toISOString();
    for (const { notification } of this.state
      .get()
      .triggers.filter(({ fireAt }) => fireAt <= now)) {
      void this.cancelScheduled(notification.id);
      void this.displayNotification(notification);
    }
  }

  async emitEvent(type: NotificationEvent['type'], notification: LocalNotification): Promise<void> {
    if (type === 'press') {
      await this.cancelDisplayed(notification.id);
    }
    await this.eventHandler?.({ type, notification });
  }

  setEventHandler(handler: (event: NotificationEvent) => Promise<void>): void {
    this.eventHandler = handler;
  }

  setLabels(labels: NotificationLabels): Promise<void> {
    return this.updateState({ labels });
  }

  scheduleNotification(
    notification: LocalNotification,
    fireAt: Date,
    isExact: boolean,
  ): Promise<void> {
    if (fireAt <= this.core.clock.now()) {
      return Promise.reject(new Error('fireAt must be in the future'));
    }
    const triggers = this.state
      .get()
      .triggers.filter(trigger => trigger.notification.id !== notification.id);
    triggers.push({ notification, fireAt: fireAt.toISOString(), isExact });
    triggers.sort((first, second) => first.fireAt.localeCompare(second.fireAt));
    return this.updateState({ triggers });
  }

  listScheduledIds(): Promise<string[]> {
    return Promise.resolve(this.state.get().triggers.map(trigger => trigger.notification.id));
  }

  cancelScheduled(id: string): Promise<void> {
    return this.updateState({
      triggers: this.state.get().triggers.filter(trigger => trigger.notification.id !== id),
    });
  }

  displayNotification(notification: LocalNotification): Promise<void> {
    const others = this.state.get().displayed.filter(({ id }) => id !== notification.id);
    return this.updateState({ displayed: [notification, ...others] });
  }

  listDisplayed(): Promise<LocalNotification[]> {
    return Promise.resolve(this.state.get().displayed);
  }

  cancelDisplayed(id: string): Promise<void> {
    return this.updateState({
      displayed: this.state.get().displayed.filter(notification => notification.id !== id),
    });
  }

  cancelAll(): Promise<void> {
    return this.updateState({ triggers: [], displayed: [] });
  }

  async listRestrictions(): Promise<ReminderRestriction[]> {
    const isRestricted: Record<ReminderRestriction, boolean> = {
      notifications: (await this.core.permissions.getStatus('notifications')) !== 'granted',
      exactAlarms: this.isExactAlarmDenied.get(),
      battery: this.isBatteryRestricted.get(),
    };
    return (['notifications', 'exactAlarms', 'battery'] as const).filter(
      name => isRestricted[name],
    );
  }

  openSettings(restriction: ReminderRestriction): Promise<void> {
    this.openedSettings.push(restriction);
    return this.core.permissions.openSettings();
  }

  private updateState(changes: Partial<NotificationSystemState>): Promise<void> {
    this.state.set({ ...this.state.get(), ...changes });
    return Promise.resolve();
  }
}
