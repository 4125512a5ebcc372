import { gradients, radius, type Tone } from '@senda/theme';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme';

interface ProgressBarProps {
  /** 0 to 1. */
  progress: number;
  /** Read by screen readers; not drawn. */
  label: string;
  /** Without a tone the bar is the brand gradient. */
  tone?: Tone;
}

export function ProgressBar({ progress, label, tone }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <LinearGradient
        colors={tone ? [tones[tone].color, tones[tone].color] : gradients.progress}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.fill, { width: `${percent}%` }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.round },
}));
