import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundScheduler } from '../services/reminderServices';

const TASK_NAME = 'senda-background-sync';
/** The shortest interval that Android's WorkManager accepts. */
const INTERVAL_MINUTES = 15;

export const expoBackgroundScheduler: BackgroundScheduler = {
  schedulePeriodicTask(task) {
    // A headless start runs only the bundle's top level, so the definition must be synchronous.
    defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    return registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
  },
};
