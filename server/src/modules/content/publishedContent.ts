import type { Content, ContentBodyOf, ContentKind, ContentOf } from '@senda/domain';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../database/client';

/** An `Actor` and a `PatientWrite`'s patient both have this shape. */
export interface ContentScope {
  centreId: string;
  contentVersion: number;
}

interface CurrentContent {
  item: ContentOf<ContentKind>;
  /** The centre's content counter when the item last changed. */
  contentVersion: number;
}

/** Publishing increments the counter in the key, so no instance can serve an outdated entry. */
const currentContentCache = new LRUCache<string, CurrentContent[]>({ max: 32 });

async function loadCurrentContent(
  database: Database,
  scope: ContentScope,
): Promise<CurrentContent[]> {
  const cacheKey = `${scope.centreId}:${scope.contentVersion}`;
  const cachedEntries = currentContentCache.get(cacheKey);
  if (cachedEntries) {
    return cachedEntries;
  }
  const rows = await database.$queryRaw<(ContentOf<ContentKind> & { contentVersion: number })[]>`
    SELECT DISTINCT ON (kind, key) kind, key, version, body,
      is_withdrawn AS "isWithdrawn", content_version AS "contentVersion"
    FROM content_versions WHERE centre_id = ${scope.centreId}::uuid
    ORDER BY kind, key, version DESC`;
  const entries = rows.map(({ contentVersion, ...item }) => ({ item, contentVersion }));
  currentContentCache.set(cacheKey, entries);
  return entries;
}

/** Returns the newest version of each item of `kind`, ordered by key. Items are shared: do not mutate them. */
export async function listPublishedContent<Kind extends ContentKind>(
  database: Database,
  scope: ContentScope,
  kind: Kind,
): Promise<ContentOf<Kind>[]> {
  const entries = await loadCurrentContent(database, scope);
  return entries
    .map(entry => entry.item)
    .filter((item): item is ContentOf<Kind> => item.kind === kind);
}

export async function listContentSince(
  database: Database,
  scope: ContentScope,
  contentVersion: number,
): Promise<Content[]> {
  const entries = await loadCurrentContent(database, scope);
  return entries
    .filter(entry => entry.contentVersion > contentVersion)
    .map(entry => entry.item as Content);
}

/** Returns one published version, by default the newest, or null when it does not exist. */
export async function getContentVersion<Kind extends ContentKind>(
  database: Database,
  scope: ContentScope,
  kind: Kind,
  key: string,
  version?: number,
): Promise<ContentOf<Kind> | null> {
  const currentItem = (await listPublishedContent(database, scope, kind)).find(
    item => item.key === key,
  );
  if (version === undefined || currentItem?.version === version) {
    return currentItem ?? null;
  }
  const row = await database.contentVersion.findFirst({
    where: { centreId: scope.centreId, kind, key, version },
  });
  return (
    row && {
      kind,
      key,
      version,
      body: row.body as ContentBodyOf<Kind>,
      isWithdrawn: row.isWithdrawn,
    }
  );
}
