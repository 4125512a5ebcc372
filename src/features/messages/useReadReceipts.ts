import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Thread } from './thread';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppVisible(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

/** Marks `viewableUnreadIds` as read, but only while their screen is the one in front of the user. */
export function useReadReceipts(viewableUnreadIds: string[], markRead: Thread['markRead']): void {
  const isFocused = useIsFocused();
  const isVisible = useSyncExternalStore(subscribeToAppState, isAppVisible);
  const reportedIdsRef = useRef(new Set<string>());

  useEffect(() => {
    const reportedIds = reportedIdsRef.current;
    const messageIds = viewableUnreadIds.filter(id => !reportedIds.has(id));
    if (isFocused && isVisible && markRead && messageIds.length > 0) {
      messageIds.forEach(id => reportedIds.add(id));
      // After a failure they stay unread, and are reported when they are next viewed.
      markRead(messageIds).catch(() => messageIds.forEach(id => reportedIds.delete(id)));
    }
  }, [viewableUnreadIds, isFocused, isVisible, markRead]);
}
