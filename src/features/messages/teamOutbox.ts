import { MessageOutbox } from '@senda/api-client';
import { messageSchema } from '@senda/domain';
import { z } from 'zod';
import type { Core } from '../runtime/core';

const OUTBOX_KEY = 'messageOutbox';

const storedEntriesSchema = z.array(
  z.object({ message: messageSchema, status: z.enum(['pending', 'failed']) }),
);

/** A professional's unsent messages, which survive a restart and a forced sign-out. */
export function createTeamOutbox({ connection, lifecycle, storedValues }: Core): MessageOutbox {
  const outbox = new MessageOutbox(entries => storedValues.setValue('user', OUTBOX_KEY, entries));

  async function attachSocket(): Promise<void> {
    const socket = connection.getSocket();
    outbox.setSocket(socket);
    const storedEntries =
      socket && (await storedValues.getValue('user', OUTBOX_KEY, storedEntriesSchema));
    if (storedEntries && socket === connection.getSocket()) {
      outbox.setEntries(storedEntries);
    }
  }

  connection.subscribe(() => void attachSocket());
  lifecycle.register({
    countUnsent: () => Promise.resolve(outbox.listUnsent().length),
    clearData: () => Promise.resolve(outbox.setEntries([])),
  });
  return outbox;
}
