import { radius, sizes, type ColorName } from '@senda/theme';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconComponent } from '../content/Icon';
import { useTheme } from '../theme';
import { PressableSurface } from './PressableSurface';
import { useAsyncPress } from './useAsyncPress';

const VARIANT_COLORS = {
  tinted: { background: 'primaryTint', content: 'primary' },
  plain: { background: 'transparent', content: 'text' },
  muted: { background: 'surfaceMuted', content: 'text' },
  filled: { background: 'primaryFill', content: 'onFill' },
  danger: { background: 'dangerTint', content: 'danger' },
  onHero: { background: 'heroControl', content: 'onFill' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'tinted',
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isPending, handlePress } = useAsyncPress(onPress);
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <PressableSurface
      accessibilityLabel={label}
      aria-busy={isPending}
      isDisabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        <Icon icon={icon} color={content} />
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.minTarget,
    height: sizes.minTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
