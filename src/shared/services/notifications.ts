import type { Dose } from '@senda/domain';

export type NotificationChannel = 'doses' | 'general';
export type NotificationAction = 'taken' | 'postpone';

export interface LocalNotification {
  /** Scheduling or displaying an id again replaces the earlier notification. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  actions: NotificationAction[];
  /** The one dose that a press or an action applies to, as it was when scheduled. */
  target: { taskId: string; dose: Dose | null } | null;
  /** How long Android leaves it in the tray. iOS has no such limit. */
  timeoutMs: number | null;
}

export interface NotificationEvent {
  type: 'delivered' | 'press' | NotificationAction;
  notification: LocalNotification;
}

export type NotificationLabels = Record<NotificationChannel | NotificationAction, string>;

/** A system setting that stops or delays reminders. */
export type ReminderRestriction = 'notifications' | 'exactAlarms' | 'battery';

export interface Notifications {
  /** Creates or renames the channels and buttons. It must precede scheduling and displaying. */
  setLabels(labels: NotificationLabels): Promise<void>;
  /** Rejects when `fireAt` has passed. */
  scheduleNotification(
    notification: LocalNotification,
    fireAt: Date,
    isExact: boolean,
  ): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancelScheduled(id: string): Promise<void>;
  displayNotification(
    notification: LocalNotification,
    options?: { isSilent: boolean },
  ): Promise<void>;
  listDisplayed(): Promise<LocalNotification[]>;
  cancelDisplayed(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  listRestrictions(): Promise<ReminderRestriction[]>;
  openSettings(restriction: ReminderRestriction): Promise<void>;
  /** Receives every event, with the app open or closed. It may receive one event twice. */
  setEventHandler(handler: (event: NotificationEvent) => Promise<void>): void;
}
