import { spacing } from '@senda/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../shared/ui';

export const SHEET_IMAGE_SIZE = 112;

interface SheetHeadingProps {
  image: ReactNode;
  title: string;
  children: ReactNode;
}

export function SheetHeading({ image, title, children }: SheetHeadingProps): ReactElement {
  return (
    <View style={styles.container}>
      {image}
      <Text variant="title" align="center" isHeading style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.sm },
  title: { marginTop: spacing.sm },
});
