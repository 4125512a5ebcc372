import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAsyncPress } from '../controls/useAsyncPress';
import { useTheme } from '../theme';

export interface RefreshProps {
  /** Enables pull to refresh. A returned promise keeps the indicator until it settles. */
  onRefresh?: () => unknown;
}

export function useRefreshControl({
  onRefresh,
}: RefreshProps): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const { isPending, handlePress } = useAsyncPress(() => onRefresh?.());
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={handlePress}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
