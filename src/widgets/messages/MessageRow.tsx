import type { ThreadRow } from '@senda/domain';
import { spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Thread } from '../../features/messages/thread';
import { capitalizeText, useFormatter } from '../../shared/localisation';
import { Button, Text } from '../../shared/ui';
import { MessageBubble } from './MessageBubble';

interface MessageRowProps {
  row: ThreadRow;
  thread: Thread;
}

export function MessageRow({ row, thread }: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatter();
  return (
    <View style={row.isFirstOfSender ? styles.firstOfSender : styles.continued}>
      {row.separatorDate !== null && (
        <Text
          variant="captionStrong"
          color="textMuted"
          align="center"
          isHeading
          style={styles.separator}
        >
          {capitalizeText(formatRelativeDay(row.separatorDate))}
        </Text>
      )}
      <MessageBubble row={row} viewerSide={thread.side} />
      {row.status === 'failed' && (
        <View style={styles.actions}>
          <Button
            label={t('actions.delete')}
            variant="dangerPlain"
            size="compact"
            onPress={() => thread.discardMessage(row.message)}
          />
          <Button
            label={t('actions.retry')}
            variant="tinted"
            size="compact"
            onPress={() => thread.retryMessage(row.message)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  firstOfSender: { paddingTop: spacing.md },
  continued: { paddingTop: spacing.xs },
  separator: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
});
