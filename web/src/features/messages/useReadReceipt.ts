import { useDocumentVisibility, useIntersection } from '@mantine/hooks';
import { isMessageUnread, type Message, type ThreadSide } from '@senda/domain';
import { useEffect, type RefCallback } from 'react';
import { useIsConnected, useRealtime } from '../../shared/api';
import { serverClock } from '../../shared/format';
import { useIsIdleLocked } from '../../shared/session';

/** Low enough for a message that is several times taller than the thread. */
const VISIBLE_FRACTION = 0.2;

/** Marks `message` as read once the element of the returned ref is in front of the user. */
export function useReadReceipt(
  message: Message,
  viewerSide: ThreadSide,
): RefCallback<HTMLElement> | undefined {
  const { id, patientId } = message;
  const { ref, entry } = useIntersection<HTMLElement>({ threshold: VISIBLE_FRACTION });
  const realtime = useRealtime();
  const isConnected = useIsConnected();
  const isTabVisible = useDocumentVisibility() === 'visible';
  const isLocked = useIsIdleLocked();
  const isUnread = isMessageUnread(message, viewerSide);
  const isSeen = isUnread && isTabVisible && !isLocked && entry?.isIntersecting === true;

  useEffect(() => {
    if (isSeen && isConnected) {
      // After a failure it stays unread, and is reported when it is next seen.
      realtime
        ?.markMessagesRead({ patientId, messageIds: [id], readAt: serverClock.now().toISOString() })
        .catch(() => undefined);
    }
  }, [isSeen, isConnected, realtime, patientId, id]);

  return isUnread ? ref : undefined;
}
