import type { Notifications } from './notifications';
import type { PushGateway } from './pushGateway';

export interface BackgroundScheduler {
  /** Runs `task` about every 15 minutes while the app is closed, as far as the system allows. */
  schedulePeriodicTask(task: () => Promise<void>): Promise<void>;
}

export interface ReminderServices {
  notifications: Notifications;
  backgroundScheduler: BackgroundScheduler;
  /** Null in a build without a push vendor. */
  pushGateway: PushGateway | null;
}
