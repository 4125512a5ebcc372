import type { ReactElement } from 'react';
import { useBatteryAdviceDismissal, useReminderProblems } from '../../features/reminders/hooks';
import { ReminderProblemBanner } from './ReminderProblemBanner';

/** Shows only the most serious problem, so that the day's doses stay in view. */
export function ReminderBanners(): ReactElement | null {
  const [problem] = useReminderProblems();
  const dismissal = useBatteryAdviceDismissal();
  if (problem !== 'battery') {
    return problem ? <ReminderProblemBanner problem={problem} /> : null;
  }
  // Android cannot report a manufacturer's own battery setting, so the patient ends this advice.
  return dismissal.isLoading || dismissal.value ? null : (
    <ReminderProblemBanner problem={problem} onDismiss={() => dismissal.setValue(true)} />
  );
}
