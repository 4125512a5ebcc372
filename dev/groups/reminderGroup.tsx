import type { ReminderServices } from '../../src/shared/services/reminderServices';
import type { PreviewEnvironment, PreviewGroup } from '../preview/previewGroup';

export async function createReminderGroup(
  _environment: PreviewEnvironment,
): Promise<PreviewGroup<ReminderServices>> {
  return { services: {} };
}
