import { createThreadRows, isMessageUnread, type ThreadEntry, type ThreadRow } from '@senda/domain';
import { spacing } from '@senda/theme';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useCallback, useMemo, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ViewToken } from 'react-native';
import type { Thread } from '../../features/messages/thread';
import { useReadReceipts } from '../../features/messages/useReadReceipts';
import { useFormatter } from '../../shared/localisation';
import { Button } from '../../shared/ui';
import { MessageRow } from './MessageRow';

/** A row counts as viewed when it is wholly on screen, or fills this much of the list. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 40 };
/** A new message scrolls into view only for a reader who is at the end of the thread. */
const VISIBLE_CONTENT_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

interface MessageListProps {
  thread: Thread;
  entries: ThreadEntry[];
  listRef: RefObject<FlatList<ThreadRow> | null>;
}

/** The list is inverted: index 0 is the newest message, at the bottom. */
export function MessageList({ thread, entries, listRef }: MessageListProps): ReactElement {
  const { t } = useTranslation('messages');
  const { timeZone } = useFormatter();
  const [viewableIds, setViewableIds] = useState<string[]>([]);
  const rows = useMemo(() => createThreadRows(entries, timeZone).reverse(), [entries, timeZone]);
  const unreadIds = rows
    .map(row => row.message)
    .filter(message => isMessageUnread(message, thread.side))
    .map(message => message.id);
  useReadReceipts(
    unreadIds.filter(id => viewableIds.includes(id)),
    thread.markRead,
  );

  const hiddenUnreadIds = unreadIds.filter(id => !viewableIds.includes(id));
  const nextUnreadIndex = rows.findIndex(row => hiddenUnreadIds.includes(row.message.id));
  const firstViewableIndex = rows.findIndex(row => viewableIds.includes(row.message.id));

  // A message that has just arrived below the visible ones is already scrolling into view.
  const isUnreadArriving = nextUnreadIndex === 0 && firstViewableIndex === 1;

  const handleViewableItemsChange = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<ThreadRow>[] }) =>
      setViewableIds(viewableItems.map(token => token.key)),
    [],
  );

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={rows}
        keyExtractor={row => row.message.id}
        renderItem={({ item }) => <MessageRow row={item} thread={thread} />}
        ListFooterComponent={
          thread.hasOlder ? (
            <Button
              label={t('showEarlier')}
              variant="plain"
              size="compact"
              onPress={thread.loadOlder}
            />
          ) : null
        }
        onEndReached={thread.hasOlder ? thread.loadOlder : undefined}
        onEndReachedThreshold={0.5}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChange}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        // With Android's default of true, text in a row cannot be selected.
        removeClippedSubviews={false}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {nextUnreadIndex !== -1 && firstViewableIndex !== -1 && !isUnreadArriving && (
        <Button
          label={t('unreadCount', { count: hiddenUnreadIds.length })}
          icon={nextUnreadIndex > firstViewableIndex ? ArrowUp : ArrowDown}
          variant="tinted"
          size="compact"
          onPress={() => listRef.current?.scrollToIndex({ index: nextUnreadIndex })}
          style={styles.unreadButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // Inverted, `flex-end` puts a short thread at the top and `paddingTop` is below the last message.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  unreadButton: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
});
