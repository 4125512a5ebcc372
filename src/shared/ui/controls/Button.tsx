import { gradients, radius, sizes, spacing, type ColorName } from '@senda/theme';
import { LinearGradient } from 'expo-linear-gradient';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import { useTheme } from '../theme';
import { PressableSurface } from './PressableSurface';
import { useAsyncPress } from './useAsyncPress';

const VARIANT_COLORS = {
  primary: { background: 'primaryFill', content: 'onFill' },
  secondary: { background: 'border', content: 'text' },
  tinted: { background: 'primaryTint', content: 'primary' },
  surface: { background: 'surface', content: 'text' },
  danger: { background: 'dangerFill', content: 'onFill' },
  dangerTinted: { background: 'dangerTint', content: 'danger' },
  plain: { background: 'transparent', content: 'primary' },
  dangerPlain: { background: 'transparent', content: 'danger' },
  onHero: { background: 'onFill', content: 'primaryFill' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

/** A faded fill would leave its white label unreadable. */
const DISABLED_COLORS = { background: 'border', content: 'textMuted' } as const;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

export interface Action {
  label: string;
  icon?: IconComponent;
  /** A returned promise keeps the button busy until it settles. */
  onPress: () => unknown;
}

export interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isPending, handlePress } = useAsyncPress(onPress);
  const isBusy = isLoading || isPending;
  const { background, content } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <PressableSurface
      accessibilityLabel={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, style]}
    >
      {variant === 'primary' && !isDisabled && (
        <LinearGradient
          colors={gradients.button}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon icon={icon} color={content} size={20} />}
        <Text variant="bodyStrong" color={content} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[content]} style={StyleSheet.absoluteFill} />
      )}
    </PressableSurface>
  );
}

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <View key={button.key} style={styles.rowItem}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  regular: { minHeight: sizes.button },
  compact: { minHeight: sizes.minTarget },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  rowItem: { flexGrow: 1, maxWidth: '100%' },
});
