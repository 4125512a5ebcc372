import type { CoreServices } from '../services/coreServices';
import type { ReminderServices } from '../services/reminderServices';
import { expoBackgroundScheduler } from './expoBackgroundScheduler';
import { createNotifeeNotifications } from './notifeeNotifications';

export function createNativeReminderServices(core: CoreServices): ReminderServices {
  return {
    notifications: createNotifeeNotifications(core.permissions),
    backgroundScheduler: expoBackgroundScheduler,
    pushGateway: null,
  };
}
