import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Turns the status bar white while a route with a dark top edge lies under it. */
export function LightStatusBar(): ReactElement | null {
  const isFocused = useIsFocused();
  // The inset is 0 while an app-wide banner occupies the status bar area.
  const isUnderStatusBar = useSafeAreaInsets().top > 0;
  return isFocused && isUnderStatusBar ? <StatusBar barStyle="light-content" /> : null;
}
