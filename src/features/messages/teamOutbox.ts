import { MessageOutbox } from '@senda/api-client';
import type { Core } from '../runtime/core';

/**
 * A professional's unsent messages. They stay in memory, because professional mode stores no
 * patient data. After a forced sign-out they wait for the same user's next sign-in.
 */
export function createTeamOutbox({ connection, lifecycle, getUserId }: Core): MessageOutbox {
  const outbox = new MessageOutbox();

  connection.subscribe(() => {
    const socket = connection.getSocket();
    if (socket) {
      outbox.setEntries(
        outbox.getEntries().filter(({ message }) => message.senderUserId === getUserId()),
      );
    }
    outbox.setSocket(socket);
  });
  lifecycle.register({
    countUnsent: () => Promise.resolve(outbox.listUnsent().length),
    clearData: ({ keepsUnsent }) =>
      Promise.resolve(outbox.setEntries(keepsUnsent ? outbox.listUnsent() : [])),
  });
  return outbox;
}
