import type { ContentKind, ContentOf } from '@senda/domain';
import type { Database } from '../../database/client';

/** An item that every new centre starts with, as its version 1. */
export type StarterContent = {
  [Kind in ContentKind]: Pick<ContentOf<Kind>, 'kind' | 'key' | 'body'>;
}[ContentKind];

/** Call it in the transaction that creates the centre. */
export async function insertStarterContent(
  transaction: Database,
  centreId: string,
  items: StarterContent[],
  now: Date,
): Promise<void> {
  await transaction.contentVersion.createMany({
    data: items.map(({ kind, key, body }) => ({
      centreId,
      kind,
      key,
      body,
      version: 1,
      contentVersion: 1,
      publishedAt: now,
    })),
  });
}
