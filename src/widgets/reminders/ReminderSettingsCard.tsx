import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReminderDetailsPreference, useReminderProblems } from '../../features/reminders/hooks';
import { TEST_REMINDER_DELAY_SECONDS } from '../../features/reminders/reminders';
import { useRuntime } from '../../features/runtime/RuntimeContext';
import { Button, Card, Switch, useToast } from '../../shared/ui';
import { ReminderProblemBanner } from './ReminderProblemBanner';

export function ReminderSettingsCard(): ReactElement {
  const { t } = useTranslation('reminders');
  const { reminders } = useRuntime();
  const { showToast, showErrorToast } = useToast();
  const problems = useReminderProblems();
  const showsDetails = useReminderDetailsPreference();

  async function sendTestReminder(): Promise<void> {
    await reminders.scheduleTestReminder();
    showToast({ message: t('settings.testScheduled', { seconds: TEST_REMINDER_DELAY_SECONDS }) });
  }

  return (
    <>
      {problems.map(problem => (
        <ReminderProblemBanner key={problem} problem={problem} />
      ))}
      <Card>
        <Switch
          label={t('settings.showDetails')}
          description={t('settings.showDetailsHint')}
          value={showsDetails.value}
          onChange={value => void showsDetails.setValue(value).catch(showErrorToast)}
        />
        <Button
          label={t('settings.sendTest')}
          icon={BellRing}
          variant="tinted"
          isDisabled={problems.includes('notifications')}
          onPress={sendTestReminder}
        />
      </Card>
    </>
  );
}
