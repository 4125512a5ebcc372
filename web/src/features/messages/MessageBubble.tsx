import { Button, Group } from '@mantine/core';
import { getThreadSide, type MessageStatus, type ThreadRow } from '@senda/domain';
import { Check, CheckCheck, CircleAlert, Clock, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/format';
import { useAccount } from '../../shared/session';
import { AttachmentList } from '../attachments/AttachmentList';
import classes from './Thread.module.css';
import { useReadReceipt } from './useReadReceipt';

const STATUS_ICONS: Record<MessageStatus, LucideIcon> = {
  pending: Clock,
  sent: Check,
  read: CheckCheck,
  failed: CircleAlert,
};

/** From this delay on, the bubble also says when a message written offline arrived. */
const NOTABLE_DELAY_MS = 10 * 60_000;

interface MessageBubbleProps {
  row: ThreadRow;
  onRetry: () => void;
  onDiscard: () => void;
}

export function MessageBubble({ row, onRetry, onDiscard }: MessageBubbleProps): ReactNode {
  const { t } = useTranslation(['messages', 'common']);
  const { formatTime, formatDayTime } = useFormat();
  const account = useAccount();
  const { message, status, isFirstOfSender } = row;
  const { senderRole, sentAt, receivedAt, readAt } = message;
  const viewerSide = account.kind === 'patient' ? 'patient' : 'team';
  const readReceiptRef = useReadReceipt(message, viewerSide);
  const isOutgoing = getThreadSide(senderRole) === viewerSide;
  const isOwn = message.senderUserId === account.userId;
  const isDelayed =
    receivedAt !== null && Date.parse(receivedAt) - Date.parse(sentAt) >= NOTABLE_DELAY_MS;
  const StatusIcon = STATUS_ICONS[status];

  return (
    <article
      ref={readReceiptRef}
      className={classes.bubble}
      data-outgoing={isOutgoing}
      data-own={isOwn}
      data-first={isFirstOfSender}
      data-status={status}
    >
      {isFirstOfSender && !isOwn && senderRole !== 'patient' && (
        <div className={classes.sender}>
          {message.senderName} · {t(`common:roles.${senderRole}`)}
        </div>
      )}
      {message.attachmentIds.length > 0 && (
        <div className={classes.attachments}>
          <AttachmentList ids={message.attachmentIds} />
        </div>
      )}
      {message.body !== '' && <div className={classes.body}>{message.body}</div>}
      <div className={classes.footer}>
        <time dateTime={sentAt}>{formatTime(sentAt)}</time>
        {isDelayed && <span>· {t('receivedAt', { time: formatDayTime(receivedAt) })}</span>}
        {isOutgoing && (
          <>
            <span title={readAt ? formatDayTime(readAt) : undefined}>
              · {t(`status.${status}`)}
            </span>
            <StatusIcon size={15} />
          </>
        )}
      </div>
      {status === 'failed' && (
        <Group gap="xs" justify="flex-end" mt={4}>
          <Button variant="subtle" color="danger" size="xs" onClick={onDiscard}>
            {t('common:actions.delete')}
          </Button>
          <Button variant="filled" size="xs" onClick={onRetry}>
            {t('common:actions.retry')}
          </Button>
        </Group>
      )}
    </article>
  );
}
