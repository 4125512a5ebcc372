import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { Platform } from 'react-native';
import type { LocalNotification } from '../services/notifications';
import { createNotifeeNotifications } from './notifeeNotifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const LABELS = { doses: 'Doses', general: 'Other', taken: 'Taken', postpone: 'Postpone' };
const NOTIFICATION: LocalNotification = {
  id: 'dose-1',
  channel: 'doses',
  title: 'Due',
  body: '<b>Drug</b>',
  actions: ['taken', 'postpone'],
  target: { taskId: 'task', dose: null },
  timeoutMs: 1000,
};

async function setUpNotifications() {
  const notifications = createNotifeeNotifications({ openSettings: jest.fn() });
  await notifications.setLabels(LABELS);
  return notifications;
}

async function convertNotification(notification = NOTIFICATION, isSilent = false) {
  await (await setUpNotifications()).displayNotification(notification, { isSilent });
  return jest.mocked(notifee.displayNotification).mock.lastCall?.[0] ?? {};
}

it.each([
  ['a reminder', NOTIFICATION, false],
  ['a silent update without buttons', { ...NOTIFICATION, actions: [], timeoutMs: null }, true],
])("passes Notifee's own validation for %s", async (_description, notification, isSilent) => {
  // The validator reports the other platform's options through console.error.
  const logError = jest.spyOn(console, 'error');

  expect(validateNotification(await convertNotification(notification, isSilent)).id).toBe('dose-1');
  expect(logError).not.toHaveBeenCalled();
});

it('creates channels with sound, which Android does not allow to be added later', async () => {
  await setUpNotifications();

  expect(notifee.createChannels).toHaveBeenCalledWith(
    expect.arrayContaining([
      { id: 'doses', name: 'Doses', importance: AndroidImportance.HIGH, sound: 'default' },
    ]),
  );
});

it('makes a dose reminder time-sensitive on iOS, with a registered category', async () => {
  const { ios } = await convertNotification();

  expect(ios).toEqual({
    categoryId: 'taken-postpone',
    interruptionLevel: 'timeSensitive',
    sound: 'default',
  });
  expect(
    jest.mocked(notifee.setNotificationCategories).mock.lastCall?.[0].map(({ id }) => id),
  ).toContain('taken-postpone');
});

it('escapes markup on Android, which would render it', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  expect((await convertNotification()).body).toBe('&lt;b>Drug&lt;/b>');
  platform.restore();
});

it.each([
  [true, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  [false, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('with isExact %s, uses an alarm that fires during Doze', async (isExact, type) => {
  await (await setUpNotifications()).scheduleNotification(NOTIFICATION, new Date(5000), isExact);

  expect(jest.mocked(notifee.createTriggerNotification).mock.lastCall?.[1]).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: 5000,
    alarmManager: { type },
  });
});

it('reports a blocked channel, denied alarms and battery optimisation', async () => {
  const settings = {
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
    android: { alarm: AndroidNotificationSetting.DISABLED },
  };
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValueOnce(settings as NotificationSettings);
  jest.mocked(notifee.isChannelBlocked).mockResolvedValueOnce(true);
  jest.mocked(notifee.isBatteryOptimizationEnabled).mockResolvedValueOnce(true);

  expect(await (await setUpNotifications()).listRestrictions()).toEqual([
    'notifications',
    'exactAlarms',
    'battery',
  ]);
});

it.each([
  [EventType.ACTION_PRESS, [[{ type: 'taken', notification: NOTIFICATION }]]],
  [EventType.DISMISSED, []],
  [EventType.TRIGGER_NOTIFICATION_CREATED, []],
])(
  'forwards a background event of type %i only when it is an answer',
  async (type, expectedCalls) => {
    const handler = jest.fn();
    const notification = await convertNotification();
    (await setUpNotifications()).setEventHandler(handler);

    await jest
      .mocked(notifee.onBackgroundEvent)
      .mock.lastCall?.[0]({ type, detail: { notification, pressAction: { id: 'taken' } } });

    expect(handler.mock.calls).toEqual(expectedCalls);
  },
);
