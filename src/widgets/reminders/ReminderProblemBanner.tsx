import { spacing } from '@senda/theme';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useResolveReminderProblem } from '../../features/reminders/hooks';
import type { ReminderProblem } from '../../features/reminders/reminderSlice';
import { Banner, Button, type IconComponent } from '../../shared/ui';

const PROBLEM_ICONS: Record<ReminderProblem, IconComponent> = {
  failed: BellOff,
  notifications: BellOff,
  exactAlarms: AlarmClockOff,
  battery: BatteryWarning,
};

interface ReminderProblemBannerProps {
  problem: ReminderProblem;
  onDismiss?: () => unknown;
}

export function ReminderProblemBanner({
  problem,
  onDismiss,
}: ReminderProblemBannerProps): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const resolveProblem = useResolveReminderProblem();
  return (
    <Banner
      tone="warning"
      icon={PROBLEM_ICONS[problem]}
      title={t(`problems.${problem}.title`)}
      message={t(`problems.${problem}.message`)}
    >
      <View style={styles.actions}>
        <Button
          label={t(problem === 'failed' ? 'common:actions.retry' : 'common:actions.openSettings')}
          variant="surface"
          size="compact"
          onPress={() => resolveProblem(problem)}
        />
        {onDismiss && (
          <Button
            label={t('problems.dismiss')}
            variant="plain"
            size="compact"
            onPress={onDismiss}
          />
        )}
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
