import { spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../shared/ui';

interface FormIntroProps {
  title: string;
  message: string;
}

export function FormIntro({ title, message }: FormIntroProps): ReactElement {
  return (
    <View style={styles.container}>
      <Text variant="title" isHeading>
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
