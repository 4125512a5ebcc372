import { spacing, type Tone } from '@senda/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableSurface } from '../controls/PressableSurface';
import { Icon, IconCircle, type IconComponent } from './Icon';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  accessibilityLabel?: string;
  onPress?: () => void;
}

/** Has no horizontal padding: the card around it gives that. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  accessibilityLabel,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconCircle icon={icon} tone={tone} size={40} /> : leading}
      <View style={styles.text}>
        <Text variant="bodyMedium">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="textMuted" size={20} />)}
    </>
  );
  if (onPress) {
    return (
      <PressableSurface
        accessibilityLabel={accessibilityLabel}
        onPress={onPress}
        style={styles.row}
      >
        {content}
      </PressableSurface>
    );
  }
  return <View style={styles.row}>{content}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
