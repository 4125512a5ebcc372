import { sizes, spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  icon?: IconComponent;
}

export function SectionHeader({ title, icon }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <Icon icon={icon} color="textMuted" size={sizes.iconSmall} />}
      <Text variant="secondaryMedium" color="textMuted" isHeading style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1 },
});
