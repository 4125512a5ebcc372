import type { ReminderServices } from '../../src/shared/services/reminderServices';
import type { TestCoreServices } from './coreServices';

export interface TestReminderServices extends ReminderServices {}

export async function createTestReminderServices(
  _core: TestCoreServices,
): Promise<TestReminderServices> {
  return {};
}
