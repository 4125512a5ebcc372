import { spacing } from '@senda/theme';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Text } from '../../shared/ui';

interface StepHeadingProps {
  title: string;
  hint: string;
}

export function StepHeading({ title, hint }: StepHeadingProps): ReactElement {
  // The steps share one route, so a screen reader gets no navigation event for them.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <View style={styles.heading}>
      <Text variant="title" isHeading>
        {title}
      </Text>
      <Text color="textMuted">{hint}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
});
