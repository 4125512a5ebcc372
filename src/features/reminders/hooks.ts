import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { z } from 'zod';
import { useServices } from '../../shared/services';
import type { RootNavigation } from '../navigation';
import { useAppSelector, useRuntime } from '../runtime/RuntimeContext';
import { useStoredValue, type StoredValue } from '../sync/useStoredValue';
import { SHOWS_DETAILS_KEY } from './reminders';
import { notificationOpened, type ReminderProblem } from './reminderSlice';
import type { NoticeId } from './reminderText';

const PERMISSION_REQUESTED_KEY = 'isNotificationPermissionRequested';
const MESSAGE_NOTICE_ID: NoticeId = 'newMessage';

/** Shows the system's prompt once for each installation; after that, a banner offers it. */
function useNotificationPermissionRequest(): void {
  const { permissions } = useServices();
  const { storedValues, reminders } = useRuntime();
  useEffect(() => {
    async function requestPermission(): Promise<void> {
      const isRequestable = (await permissions.getStatus('notifications')) === 'requestable';
      if (
        isRequestable &&
        !(await storedValues.getValue('device', PERMISSION_REQUESTED_KEY, z.boolean()))
      ) {
        await permissions.requestPermission('notifications');
        await storedValues.setValue('device', PERMISSION_REQUESTED_KEY, true);
      }
    }
    void requestPermission().then(reminders.reconcile, reminders.reconcile);
  }, [permissions, storedValues, reminders]);
}

/** Asks for the notification permission, and opens what a pressed notification is about. */
export function useReminderNavigation(): void {
  const navigation = useNavigation<RootNavigation>();
  const { reduxStore } = useRuntime();
  const notification = useAppSelector(state => state.reminders.pressedNotification);
  useNotificationPermissionRequest();

  useEffect(() => {
    if (!notification) {
      return undefined;
    }
    // At launch the navigators' own effects run after this one, and would overwrite its route.
    const timer = setTimeout(() => {
      reduxStore.dispatch(notificationOpened());
      if (notification.target) {
        navigation.navigate('DoseConfirm', { taskId: notification.target.taskId });
      } else {
        navigation.popTo('Tabs', {
          screen: notification.id === MESSAGE_NOTICE_ID ? 'Messages' : 'Schedule',
        });
      }
    });
    return () => clearTimeout(timer);
  }, [notification, navigation, reduxStore]);
}

/** What stops or delays reminders, most serious first. */
export function useReminderProblems(): ReminderProblem[] {
  return useAppSelector(state => state.reminders.problems, shallowEqual);
}

export function useResolveReminderProblem(): (problem: ReminderProblem) => Promise<void> {
  const { notifications, permissions } = useServices();
  const { reminders } = useRuntime();

  async function requestPermission(): Promise<boolean> {
    return (
      (await permissions.getStatus('notifications')) === 'requestable' &&
      (await permissions.requestPermission('notifications')) === 'granted'
    );
  }

  return async problem => {
    const isGranted = problem === 'notifications' && (await requestPermission());
    if (problem !== 'failed' && !isGranted) {
      await notifications.openSettings(problem);
    }
    await reminders.reconcile();
  };
}

/** Whether notifications may name drugs and appointments. */
export function useReminderDetailsPreference(): StoredValue<boolean> {
  const { reminders } = useRuntime();
  const preference = useStoredValue('user', SHOWS_DETAILS_KEY, z.boolean(), false);
  return { ...preference, setValue: value => preference.setValue(value).then(reminders.reconcile) };
}

export function useBatteryAdviceDismissal(): StoredValue<boolean> {
  return useStoredValue('user', 'isBatteryAdviceDismissed', z.boolean(), false);
}
