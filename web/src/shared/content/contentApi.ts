import type { ContentBodyOf, ContentKind, Language } from '@senda/domain';
import { api } from '../api';

export interface ContentEntry<Kind extends ContentKind> {
  key: string;
  published: {
    version: number;
    body: ContentBodyOf<Kind>;
    publishedAt: string;
    isStarterContent: boolean;
    isWithdrawn: boolean;
  } | null;
  draft: { body: ContentBodyOf<Kind>; updatedAt: string } | null;
  starterBody: ContentBodyOf<Kind> | null;
}

export interface ContentPage<Kind extends ContentKind> {
  items: ContentEntry<Kind>[];
  totalCount: number;
}

interface ContentFilter {
  q: string;
  status: 'all' | 'draft';
  language: Language;
  limit: number;
  offset: number;
}

// Each kind has its own routes. TypeScript cannot relate a generic kind to its path's types, so
// these functions call the union of the paths and narrow the result.
function getBasePath(kind: ContentKind): `/content/${ContentKind}` {
  return `/content/${kind}`;
}

export async function fetchEntries<Kind extends ContentKind>(
  kind: Kind,
  query: ContentFilter,
): Promise<ContentPage<Kind>> {
  return (await api.get(getBasePath(kind), { query })) as ContentPage<Kind>;
}

export async function fetchEntry<Kind extends ContentKind>(
  kind: Kind,
  key: string,
): Promise<ContentEntry<Kind>> {
  return (await api.get(`${getBasePath(kind)}/{key}`, { params: { key } })) as ContentEntry<Kind>;
}

export async function saveDraft<Kind extends ContentKind>(
  kind: Kind,
  key: string,
  body: ContentBodyOf<ContentKind>,
): Promise<ContentEntry<Kind>> {
  const path = `${getBasePath(kind)}/{key}/draft` as const;
  return (await api.put(path, { params: { key }, body: body as never })) as ContentEntry<Kind>;
}

export async function publishDraft<Kind extends ContentKind>(
  kind: Kind,
  key: string,
): Promise<ContentEntry<Kind>> {
  return (await api.post(`${getBasePath(kind)}/{key}/publish`, {
    params: { key },
  })) as ContentEntry<Kind>;
}

export async function discardDraft(kind: ContentKind, key: string): Promise<void> {
  await api.delete(`${getBasePath(kind)}/{key}/draft`, { params: { key } });
}

export async function withdrawEntry(kind: ContentKind, key: string): Promise<void> {
  await api.post(`${getBasePath(kind)}/{key}/withdrawal`, { params: { key } });
}

export async function restoreEntry(kind: ContentKind, key: string): Promise<void> {
  await api.delete(`${getBasePath(kind)}/{key}/withdrawal`, { params: { key } });
}

/** The body that an editor works on: the draft, or else the published version. */
export function getLatestBody<Kind extends ContentKind>(
  entry: ContentEntry<Kind>,
): ContentBodyOf<Kind> {
  const latest = entry.draft ?? entry.published;
  if (!latest) {
    throw new Error(`Content entry ${entry.key} has neither a draft nor a published version`);
  }
  return latest.body;
}

export function isSameRevision<Kind extends ContentKind>(
  first: ContentEntry<Kind>,
  second: ContentEntry<Kind>,
): boolean {
  return (
    first.published?.version === second.published?.version &&
    first.draft?.updatedAt === second.draft?.updatedAt
  );
}
