import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  LocalNotification,
  NotificationAction,
  NotificationChannel,
  NotificationEvent,
  NotificationLabels,
  Notifications,
  ReminderRestriction,
} from '../services/notifications';
import type { Permissions } from '../services/permissions';

const CHANNELS: NotificationChannel[] = ['doses', 'general'];
const ACTIONS: NotificationAction[] = ['taken', 'postpone'];
/** iOS shows buttons only through a category that is registered for each combination. */
const ACTION_SETS: NotificationAction[][] = [['taken'], ACTIONS];

/** Android renders a notification's text as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function parseNotification(notification: Notification | undefined): LocalNotification | null {
  const json = notification?.data?.json;
  return typeof json === 'string' ? (JSON.parse(json) as LocalNotification) : null;
}

/** A dismissal is no answer, and reacting to the creation of a trigger would loop. */
function getEventType({ type, detail }: Event): NotificationEvent['type'] | undefined {
  switch (type) {
    case EventType.DELIVERED:
      return 'delivered';
    case EventType.PRESS:
      return 'press';
    case EventType.ACTION_PRESS:
      return ACTIONS.find(action => action === detail.pressAction?.id);
    default:
      return undefined;
  }
}

async function listRestrictions(): Promise<ReminderRestriction[]> {
  const settings = await notifee.getNotificationSettings();
  const restrictions: ReminderRestriction[] = [];
  if (
    settings.authorizationStatus !== AuthorizationStatus.AUTHORIZED ||
    (await notifee.isChannelBlocked('doses'))
  ) {
    restrictions.push('notifications');
  }
  if (settings.android.alarm === AndroidNotificationSetting.DISABLED) {
    restrictions.push('exactAlarms');
  }
  if (await notifee.isBatteryOptimizationEnabled()) {
    restrictions.push('battery');
  }
  return restrictions;
}

/** Some manufacturers replace Android's battery setting with a stricter one of their own. */
async function openBatterySettings(): Promise<void> {
  const { activity } = await notifee.getPowerManagerInfo();
  await (activity ? notifee.openPowerManagerSettings() : notifee.openBatteryOptimizationSettings());
}

export function createNotifeeNotifications(
  permissions: Pick<Permissions, 'openSettings'>,
): Notifications {
  let labels: Partial<NotificationLabels> = {};

  function toNativeNotification(notification: LocalNotification, isSilent = false): Notification {
    const { id, channel, title, body, actions, timeoutMs } = notification;
    const interruptionLevel = channel === 'doses' ? 'timeSensitive' : 'active';
    // Notifee's validators refuse some keys whose value is undefined, so absent ones are left out.
    return {
      id,
      title: escapeText(title),
      body: escapeText(body),
      data: { json: JSON.stringify(notification) },
      android: {
        channelId: channel,
        smallIcon: 'ic_notification',
        category: AndroidCategory.REMINDER,
        style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
        onlyAlertOnce: true,
        showTimestamp: true,
        pressAction: { id: 'default' },
        actions: actions.map(action => ({
          title: labels[action] ?? action,
          pressAction: { id: action },
        })),
        ...(timeoutMs !== null && { timeoutAfter: timeoutMs }),
      },
      ios: {
        ...(actions.length > 0 && { categoryId: actions.join('-') }),
        ...(isSilent
          ? {
              interruptionLevel: 'passive',
              foregroundPresentationOptions: { banner: false, sound: false },
            }
          : { interruptionLevel, sound: 'default' }),
      },
    };
  }

  return {
    async setLabels(newLabels) {
      labels = newLabels;
      await notifee.createChannels(
        CHANNELS.map(id => ({
          id,
          name: newLabels[id],
          importance: AndroidImportance.HIGH,
          sound: 'default',
        })),
      );
      await notifee.setNotificationCategories(
        ACTION_SETS.map(actions => ({
          id: actions.join('-'),
          actions: actions.map(id => ({ id, title: newLabels[id] })),
        })),
      );
    },

    async scheduleNotification(notification, fireAt, isExact) {
      // Without the permission, an exact alarm is silently never scheduled.
      const type = isExact
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(toNativeNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAt.getTime(),
        alarmManager: { type },
      });
    },

    async displayNotification(notification, options) {
      await notifee.displayNotification(toNativeNotification(notification, options?.isSilent));
    },

    async listDisplayed() {
      const entries = await notifee.getDisplayedNotifications();
      return entries.flatMap(entry => parseNotification(entry.notification) ?? []);
    },

    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelScheduled: id => notifee.cancelTriggerNotification(id),
    cancelDisplayed: id => notifee.cancelDisplayedNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    listRestrictions,

    openSettings(restriction) {
      switch (restriction) {
        case 'notifications':
          return permissions.openSettings();
        case 'exactAlarms':
          return notifee.openAlarmPermissionSettings();
        case 'battery':
          return openBatterySettings();
      }
    },

    setEventHandler(handler) {
      async function handleEvent(event: Event): Promise<void> {
        const type = getEventType(event);
        const notification = parseNotification(event.detail.notification);
        if (type && notification) {
          await handler({ type, notification });
        }
      }
      notifee.onBackgroundEvent(handleEvent);
      notifee.onForegroundEvent(event => void handleEvent(event));
    },
  };
}
