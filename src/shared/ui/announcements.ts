import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** The iOS counterpart of `aria-live`, which React Native implements only on Android. */
export function announceOnIos(text: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }
}

/** Announces `text` when it appears or changes, unless another route covers the caller's. */
export function useIosAnnouncement(text: string | null | undefined): void {
  // A sheet renders outside the navigator, where this context is undefined.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (text && (navigation?.isFocused() ?? true)) {
      announceOnIos(text);
    }
  }, [text, navigation]);
}
