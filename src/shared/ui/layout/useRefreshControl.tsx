import type { ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAsyncPress } from '../controls/useAsyncPress';
import { useTheme } from '../theme';

export interface RefreshProps {
  /** Enables pull to refresh. A returned promise keeps the indicator until it settles. */
  onRefresh?: () => unknown;
}

export function useRefreshControl(
  { onRefresh }: RefreshProps,
  isOverHero = false,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { isPending, handlePress } = useAsyncPress(() => onRefresh?.());
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={handlePress}
      tintColor={isOverHero ? colors.onFill : colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      progressViewOffset={isOverHero ? top : 0}
      // iOS draws the indicator behind the content, where a hero would hide it.
      style={Platform.select({ ios: { zIndex: 1 } })}
    />
  );
}
