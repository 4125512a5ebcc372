import { getLocalDate, type Message } from '@senda/domain';
import { spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ThreadSummary } from '../../features/messages/teamThreads';
import { useSession } from '../../features/session/hooks';
import { useFormatter } from '../../shared/localisation';
import { Avatar, Badge, PressableSurface, Text } from '../../shared/ui';

interface ThreadSummaryRowProps {
  summary: ThreadSummary;
  onPress: () => void;
}

export function ThreadSummaryRow({ summary, onPress }: ThreadSummaryRowProps): ReactElement {
  const { t } = useTranslation('messages');
  const { formatTime, formatRelativeDay, timeZone, today } = useFormatter();
  const { account } = useSession();
  const { patientName, lastMessage, unreadCount } = summary;

  function formatSentAt({ sentAt }: Message): string {
    const localDate = getLocalDate(sentAt, timeZone);
    return localDate === today ? formatTime(sentAt) : formatRelativeDay(localDate);
  }

  function formatPreview({
    body,
    attachmentIds,
    senderRole,
    senderUserId,
    senderName,
  }: Message): string {
    const text = body || t('threads.attachments', { count: attachmentIds.length });
    const sender = senderUserId === account?.userId ? t('threads.you') : senderName;
    return senderRole === 'patient' ? text : `${sender}: ${text}`;
  }

  return (
    <PressableSurface onPress={onPress} style={styles.row}>
      <Avatar name={patientName} />
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" style={styles.name}>
            {patientName}
          </Text>
          <Text variant="caption" color="textMuted">
            {lastMessage && formatSentAt(lastMessage)}
          </Text>
        </View>
        <Text variant="secondary" color={unreadCount > 0 ? 'text' : 'textMuted'} numberOfLines={2}>
          {lastMessage ? formatPreview(lastMessage) : t('empty.title')}
        </Text>
        {unreadCount > 0 && (
          <Badge label={t('unreadCount', { count: unreadCount })} tone="primary" />
        )}
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1, gap: spacing.xs },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flex: 1 },
});
