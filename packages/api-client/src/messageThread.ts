import type { Message } from '@senda/domain';
import type { ApiClient } from './apiClient';

/** The loaded part of a thread: its latest messages, without gaps. */
export interface LoadedThread {
  messages: Message[];
  hasOlder: boolean;
  cursor: number;
}

function mergeMessages(messages: Message[], newerCopies: Message[]): Message[] {
  const messagesById = new Map([...messages, ...newerCopies].map(message => [message.id, message]));
  return [...messagesById.values()].sort((first, second) => first.sequence - second.sequence);
}

/** Fetches the latest page or, given `previous`, only what was sent or read since. */
export async function fetchThread(
  api: ApiClient,
  patientId: string,
  previous?: LoadedThread,
): Promise<LoadedThread> {
  const { items, hasMore, cursor } = await api.get('/messages', {
    query: { patientId, since: previous?.cursor },
  });
  if (!previous) {
    return { messages: items, hasOlder: hasMore, cursor };
  }
  // A message older than the loaded part may have been read; adding it would leave a gap.
  const firstSequence = previous.messages[0]?.sequence ?? 0;
  const changedMessages = items.filter(message => message.sequence >= firstSequence);
  const thread = {
    ...previous,
    messages: mergeMessages(previous.messages, changedMessages),
    cursor,
  };
  return hasMore ? fetchThread(api, patientId, thread) : thread;
}

/** Resolves a function that adds the page, since the thread may change while it is fetched. */
export async function fetchOlderMessages(
  api: ApiClient,
  patientId: string,
  { messages }: LoadedThread,
): Promise<(thread: LoadedThread | undefined) => LoadedThread | undefined> {
  const { items, hasMore } = await api.get('/messages', {
    query: { patientId, before: messages[0]?.sequence },
  });
  return thread =>
    thread && { ...thread, messages: mergeMessages(items, thread.messages), hasOlder: hasMore };
}
