import { getThreadSide, type MessageStatus, type ThreadRow, type ThreadSide } from '@senda/domain';
import { radius, spacing } from '@senda/theme';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '../../features/session/hooks';
import { useFormatter } from '../../shared/localisation';
import { createThemedStyles, Icon, Text, type IconComponent } from '../../shared/ui';
import { AttachmentList } from '../attachments/AttachmentList';

const STATUS_ICONS: Record<MessageStatus, IconComponent> = {
  pending: Clock,
  sent: Check,
  read: CheckCheck,
  failed: CircleAlert,
};

const TEXT_COLORS = {
  own: { body: 'onFill', footer: 'onFill' },
  failed: { body: 'text', footer: 'danger' },
  colleague: { body: 'text', footer: 'textMuted' },
  incoming: { body: 'text', footer: 'textMuted' },
} as const;

type Appearance = keyof typeof TEXT_COLORS;

interface MessageBubbleProps {
  row: ThreadRow;
  viewerSide: ThreadSide;
}

function getAppearance(
  { message, status }: ThreadRow,
  viewerSide: ThreadSide,
  userId?: string,
): Appearance {
  if (getThreadSide(message.senderRole) !== viewerSide) {
    return 'incoming';
  }
  if (status === 'failed') {
    return 'failed';
  }
  return message.senderUserId === userId ? 'own' : 'colleague';
}

export function MessageBubble({ row, viewerSide }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const styles = useStyles();
  const { formatTime } = useFormatter();
  const { message, status, isFirstOfSender } = row;
  const appearance = getAppearance(row, viewerSide, useSession().account?.userId);
  const colors = TEXT_COLORS[appearance];
  const isOutgoing = appearance !== 'incoming';
  const isFromOtherUser = appearance === 'incoming' || appearance === 'colleague';
  const hasAttachments = message.attachmentIds.length > 0;

  return (
    <View
      testID="message"
      style={[
        styles.bubble,
        isOutgoing && styles.outgoing,
        styles[appearance],
        hasAttachments && styles.wide,
      ]}
    >
      {isFirstOfSender && isFromOtherUser && message.senderRole !== 'patient' && (
        <Text variant="captionStrong" color="accent">
          {message.senderName} · {t(`common:roles.${message.senderRole}`)}
        </Text>
      )}
      {hasAttachments && (
        <View style={styles.attachments}>
          <AttachmentList ids={message.attachmentIds} variant="bubble" />
        </View>
      )}
      {message.body !== '' && (
        <Text color={colors.body} selectable>
          {message.body}
        </Text>
      )}
      <View style={styles.footer}>
        <Text variant="caption" color={colors.footer} style={styles.footerText}>
          {formatTime(message.sentAt)}
          {isOutgoing && ` · ${t(`status.${status}`)}`}
        </Text>
        {isOutgoing && <Icon icon={STATUS_ICONS[status]} color={colors.footer} size={15} />}
      </View>
    </View>
  );
}

const TAIL_RADIUS = 6;

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '86%',
    gap: spacing.xxs,
    paddingHorizontal: 14,
    paddingTop: 10,
    paddingBottom: spacing.sm,
    borderRadius: radius.banner,
  },
  wide: { minWidth: 240 },
  outgoing: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL_RADIUS },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surface,
  },
  own: { backgroundColor: colors.primaryFill },
  colleague: { backgroundColor: colors.primaryTint },
  failed: { backgroundColor: colors.dangerTint },
  attachments: { paddingVertical: spacing.xs },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  footerText: { flexShrink: 1 },
}));
