import type { CoreServices } from '../services/coreServices';
import type { ReminderServices } from '../services/reminderServices';

export function createNativeReminderServices(_core: CoreServices): ReminderServices {
  return {};
}
