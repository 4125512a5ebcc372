import type { BackgroundScheduler } from '../../src/shared/services/reminderServices';

/** Runs the periodic task only when asked to. */
export class FakeBackgroundScheduler implements BackgroundScheduler {
  private task: (() => Promise<void>) | null = null;

  schedulePeriodicTask(task: () => Promise<void>): Promise<void> {
    this.task = task;
    return Promise.resolve();
  }

  async runTask(): Promise<void> {
    await this.task?.();
  }
}
