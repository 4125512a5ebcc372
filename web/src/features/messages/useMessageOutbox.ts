import { MessageOutbox } from '@senda/api-client';
import { useEffect } from 'react';
import { useRealtime } from '../../shared/api';
import { useAccount } from '../../shared/session';

const outboxesByUserId = new Map<string, MessageOutbox>();

/** It stays in memory, because a hospital computer is shared. Closing the tab asks first. */
function createOutbox(): MessageOutbox {
  const outbox = new MessageOutbox();
  window.addEventListener('beforeunload', event => {
    if (outbox.listUnsent().some(entry => entry.status === 'pending')) {
      event.preventDefault();
    }
  });
  return outbox;
}

function getOutbox(userId: string): MessageOutbox {
  const outbox = outboxesByUserId.get(userId) ?? createOutbox();
  outboxesByUserId.set(userId, outbox);
  return outbox;
}

/** The signed-in user's outbox, which continues to send after its thread unmounts. */
export function useMessageOutbox(): MessageOutbox {
  const outbox = getOutbox(useAccount().userId);
  const realtime = useRealtime();
  useEffect(() => outbox.setSocket(realtime), [outbox, realtime]);
  return outbox;
}
