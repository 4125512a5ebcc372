import { radius, spacing } from '@senda/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableSurface, ProgressBar, Text, useTheme } from '../../shared/ui';

interface FileSummaryCardProps {
  thumbnail: ReactNode;
  title: string;
  detail: string;
  isError?: boolean;
  /** From 0 to 1; null hides the bar. */
  progress?: number | null;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function FileSummaryCard({
  thumbnail,
  title,
  detail,
  isError = false,
  progress = null,
  trailing,
  onPress,
}: FileSummaryCardProps): ReactElement {
  const { colors } = useTheme();
  const content = (
    <>
      {thumbnail}
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text
          variant="secondary"
          color={isError ? 'danger' : 'textMuted'}
          role={isError ? 'alert' : undefined}
        >
          {detail}
        </Text>
        {progress !== null && <ProgressBar progress={progress} label={title} />}
      </View>
    </>
  );
  return (
    <View
      style={[styles.card, { backgroundColor: isError ? colors.dangerTint : colors.surfaceMuted }]}
    >
      {onPress ? (
        <PressableSurface
          accessibilityLabel={`${title}, ${detail}`}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </PressableSurface>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.banner,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs, paddingRight: spacing.sm },
});
