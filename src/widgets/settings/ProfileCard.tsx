import { spacing } from '@senda/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, Text } from '../../shared/ui';

interface ProfileCardProps {
  name: string;
  /** One line each, under the name. */
  details: string[];
  children?: ReactNode;
}

export function ProfileCard({ name, details, children }: ProfileCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.row}>
        <Avatar name={name} size={56} />
        <View style={styles.text}>
          <Text variant="heading">{name}</Text>
          {details.map(detail => (
            <Text key={detail} variant="secondary" color="textMuted">
              {detail}
            </Text>
          ))}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
