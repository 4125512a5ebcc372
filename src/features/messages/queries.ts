import { UNREAD_MESSAGE_GROUP, type Message } from '@senda/domain';
import type { RecordStore } from '../sync/recordStore';

export function queryUnreadMessages(store: RecordStore): Promise<Message[]> {
  return store.listRecords('message', { groupKey: UNREAD_MESSAGE_GROUP });
}

/** Returns the last `limit` messages, in thread order. */
export async function queryLatestMessages(store: RecordStore, limit: number): Promise<Message[]> {
  return (await store.listRecords('message', { order: 'desc', limit })).reverse();
}
