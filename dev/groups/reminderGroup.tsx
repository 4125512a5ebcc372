import type { ReactElement } from 'react';
import type { NotificationEvent } from '../../src/shared/services/notifications';
import type { ReminderServices } from '../../src/shared/services/reminderServices';
import { FakeBackgroundScheduler } from '../fakes/fakeBackgroundScheduler';
import {
  EMPTY_NOTIFICATION_STATE,
  FakeNotifications,
  type NotificationSystemState,
} from '../fakes/fakeNotifications';
import { FakePushGateway } from '../fakes/fakePushGateway';
import { ControlButton, ControlSection, ControlSwitch } from '../preview/controls';
import type { PreviewEnvironment, PreviewGroup } from '../preview/previewGroup';
import { createStoredSetting, useSetting } from '../preview/setting';
import { NotificationTray } from './NotificationTray';

const TRIGGER_CHECK_INTERVAL_MS = 500;

export interface ReminderCommands {
  getNotifications: () => NotificationSystemState;
  /** Acts on the notification at the top of the tray. */
  emitNotificationEvent: (type: NotificationEvent['type']) => Promise<void>;
  setExactAlarmDenied: (isDenied: boolean) => void;
  setBatteryRestricted: (isRestricted: boolean) => void;
}

export function createReminderGroup({
  core,
  permissionStatuses,
}: PreviewEnvironment): Promise<PreviewGroup<ReminderServices>> {
  const notifications = new FakeNotifications(
    core,
    createStoredSetting('notifications', EMPTY_NOTIFICATION_STATE),
  );
  const backgroundScheduler = new FakeBackgroundScheduler();
  const pushGateway = new FakePushGateway();
  setInterval(() => notifications.fireDueTriggers(), TRIGGER_CHECK_INTERVAL_MS);

  // Like a permission, these are changed in the system settings, from which the user then returns.
  for (const setting of [notifications.isExactAlarmDenied, notifications.isBatteryRestricted]) {
    setting.subscribe(() => permissionStatuses.set(permissionStatuses.get()));
  }

  function ReminderControls(): ReactElement {
    const isAllowed = useSetting(permissionStatuses).notifications === 'granted';
    return (
      <ControlSection title="Notifications">
        {isAllowed ? (
          <NotificationTray notifications={notifications} timeZone={core.device.getTimeZone()} />
        ) : (
          <p>Not allowed</p>
        )}
        <ControlSwitch label="Exact alarms denied" setting={notifications.isExactAlarmDenied} />
        <ControlSwitch label="Battery restricted" setting={notifications.isBatteryRestricted} />
        <ControlButton label="Run background sync" onPress={() => backgroundScheduler.runTask()} />
        <ControlButton label="Send push" onPress={() => pushGateway.emitMessage()} />
      </ControlSection>
    );
  }

  const commands: ReminderCommands = {
    getNotifications: notifications.state.get,
    emitNotificationEvent: type => {
      const [notification] = notifications.state.get().displayed;
      return notification
        ? notifications.emitEvent(type, notification)
        : Promise.reject(new Error('The notification tray is empty'));
    },
    setExactAlarmDenied: notifications.isExactAlarmDenied.set,
    setBatteryRestricted: notifications.isBatteryRestricted.set,
  };

  return Promise.resolve({
    services: { notifications, backgroundScheduler, pushGateway },
    commands,
    Controls: ReminderControls,
  });
}
