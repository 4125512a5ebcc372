import { spacing, type Tone } from '@senda/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, IconCircle, Text, type IconComponent } from '../../../shared/ui';

export interface DetailCardProps {
  title: string;
  icon: IconComponent;
  tone?: Tone;
  children: ReactNode;
}

export function DetailCard({ title, icon, tone, children }: DetailCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <IconCircle icon={icon} tone={tone} size={36} />
        <Text variant="heading" isHeading style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
