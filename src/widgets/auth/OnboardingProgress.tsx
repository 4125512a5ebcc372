import { spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from '../../shared/ui';

const STEP_COUNT = 3;

export function OnboardingProgress({ step }: { step: number }): ReactElement {
  const { t } = useTranslation('auth');
  const label = t('step', { step, stepCount: STEP_COUNT });
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar progress={step / STEP_COUNT} label={label} />
      </View>
      <Text variant="secondary" color="textMuted" aria-hidden>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  bar: { flex: 1 },
});
