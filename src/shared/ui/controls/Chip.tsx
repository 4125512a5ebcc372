import { radius, sizes, spacing } from '@senda/theme';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import { createThemedStyles } from '../theme';
import { PressableSurface } from './PressableSurface';

interface ChipProps {
  label: string;
  /** Leave it out for a chip that acts as a plain button. */
  isSelected?: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  icon?: IconComponent;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  isSelected,
  role = 'radio',
  icon,
  ...pressableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'text';
  return (
    <PressableSurface
      role={isSelected === undefined ? 'button' : role}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selectedChip]}
      {...pressableProps}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Text variant="secondaryStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </PressableSurface>
  );
}

interface ChipGroupProps {
  children: ReactNode;
  /** Read by screen readers; not drawn. */
  label?: string;
  /** Keeps the chips on one line that scrolls to the screen's edges. */
  isScrollable?: boolean;
}

export function ChipGroup({ children, label, isScrollable = false }: ChipGroupProps): ReactElement {
  const styles = useStyles();
  if (isScrollable) {
    return (
      <ScrollView
        horizontal
        role="group"
        aria-label={label}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.scrollContent}
      >
        {children}
      </ScrollView>
    );
  }
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.minTarget,
    maxWidth: '100%',
    minHeight: sizes.minTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.banner,
    backgroundColor: colors.border,
  },
  selectedChip: { backgroundColor: colors.primaryFill },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
