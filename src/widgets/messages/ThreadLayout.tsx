import type { ThreadRow } from '@senda/domain';
import { spacing } from '@senda/theme';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type FlatList } from 'react-native';
import type { Thread } from '../../features/messages/thread';
import { EmptyState, QueryState, Screen } from '../../shared/ui';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { ThreadSkeleton } from './ThreadSkeleton';

interface ThreadLayoutProps {
  thread: Thread;
  header: ReactNode;
  notice?: ReactNode;
}

/** A whole screen: the messages, above a composer that follows the keyboard. */
export function ThreadLayout({ thread, header, notice }: ThreadLayoutProps): ReactElement {
  const { t } = useTranslation('messages');
  const entries = thread.query.data;
  const listRef = useRef<FlatList<ThreadRow>>(null);
  return (
    <Screen header={header} isScrollable={false} contentStyle={styles.content}>
      <View style={styles.notice}>{notice}</View>
      <View style={styles.messages}>
        {entries?.length ? (
          <MessageList thread={thread} entries={entries} listRef={listRef} />
        ) : (
          <ScrollView contentContainerStyle={styles.empty}>
            <QueryState query={thread.query} skeleton={<ThreadSkeleton />}>
              {() => (
                <EmptyState
                  icon={MessageCircle}
                  title={t('empty.title')}
                  message={t(`empty.${thread.side}`)}
                />
              )}
            </QueryState>
          </ScrollView>
        )}
      </View>
      <MessageComposer
        thread={thread}
        onSent={() => listRef.current?.scrollToOffset({ offset: 0 })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0 },
  // On a small screen with the keyboard open, the notice gives way to the composer.
  notice: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  messages: { flex: 1 },
  empty: { flexGrow: 1 },
});
