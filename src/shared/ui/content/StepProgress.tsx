import { spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface StepProgressProps {
  /** 0 to 1. */
  progress: number;
  label: string;
}

/** The first row of each page of a multi-step flow. */
export function StepProgress({ progress, label }: StepProgressProps): ReactElement {
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.bar}>
        <ProgressBar progress={progress} label={label} />
      </View>
      <Text variant="secondary" color="textMuted" maxFontSizeMultiplier={1.4}>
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
