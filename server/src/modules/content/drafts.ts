import {
  contentDefinitions,
  type ContentBodyOf,
  type ContentIssue,
  type ContentKind,
} from '@senda/domain';
import type { ProfessionalActor } from '../../access/actor';
import type { Database } from '../../database/client';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import type { Services } from '../../services';
import { writeCentreData } from './centreWrite';
import { findEntryKeys, type EntrySearch } from './entrySearch';

/** One item as its editor sees it. */
export interface ContentEntry<Kind extends ContentKind> {
  key: string;
  published: {
    version: number;
    body: ContentBodyOf<Kind>;
    publishedAt: string;
    isStarterContent: boolean;
    isWithdrawn: boolean;
  } | null;
  draft: { body: ContentBodyOf<Kind>; updatedAt: string; issues: ContentIssue[] } | null;
  /** Null unless the kind's publishing rules use it and the item began as starter content. */
  starterBody: ContentBodyOf<Kind> | null;
}

interface EntryFilter extends EntrySearch {
  limit: number;
  offset: number;
}

/** Administrators manage all content; pharmacists also maintain the drug table. */
function requireEditor(actor: ProfessionalActor, kind: ContentKind): void {
  if (!actor.isAdministrator && !(kind === 'drug' && actor.role === 'pharmacist')) {
    throw new ApiError(403, 'forbidden', `The role ${actor.role} cannot edit ${kind} content`);
  }
}

async function loadStarterBodies<Kind extends ContentKind>(
  database: Database,
  centreId: string,
  kind: Kind,
  keys: string[],
): Promise<Map<string, ContentBodyOf<Kind>>> {
  const where = { centreId, kind, key: { in: keys }, version: 1, publishedById: null };
  const rows = contentDefinitions[kind].usesStarterBody
    ? await database.contentVersion.findMany({ where })
    : [];
  return new Map(rows.map(row => [row.key, row.body as ContentBodyOf<Kind>]));
}

async function loadEntries<Kind extends ContentKind>(
  database: Database,
  centreId: string,
  kind: Kind,
  keys: string[],
): Promise<ContentEntry<Kind>[]> {
  const where = { centreId, kind, key: { in: keys } };
  const versions = await database.contentVersion.findMany({
    where,
    distinct: 'key',
    orderBy: { version: 'desc' },
  });
  const drafts = await database.contentDraft.findMany({ where });
  const starterBodies = await loadStarterBodies(database, centreId, kind, keys);
  const { findIssues } = contentDefinitions[kind];
  return keys.map(key => {
    const version = versions.find(row => row.key === key) ?? null;
    const draft = drafts.find(row => row.key === key) ?? null;
    const starterBody = starterBodies.get(key) ?? null;
    return {
      key,
      published: version && {
        version: version.version,
        body: version.body as ContentBodyOf<Kind>,
        publishedAt: version.publishedAt.toISOString(),
        isStarterContent: version.publishedById === null,
        isWithdrawn: version.isWithdrawn,
      },
      draft: draft && {
        body: draft.body as ContentBodyOf<Kind>,
        updatedAt: draft.updatedAt.toISOString(),
        issues: findIssues(draft.body as ContentBodyOf<Kind>, key, starterBody),
      },
      starterBody,
    };
  });
}

export async function listEntries<Kind extends ContentKind>(
  services: Services,
  centreId: string,
  kind: Kind,
  filter: EntryFilter,
): Promise<{ items: ContentEntry<Kind>[]; totalCount: number }> {
  const matchingKeys = await findEntryKeys(services.prisma, centreId, kind, filter);
  const keys = matchingKeys.slice(filter.offset, filter.offset + filter.limit);
  return {
    items: await loadEntries(services.prisma, centreId, kind, keys),
    totalCount: matchingKeys.length,
  };
}

export async function getEntry<Kind extends ContentKind>(
  services: Services,
  centreId: string,
  kind: Kind,
  key: string,
): Promise<ContentEntry<Kind>> {
  const [entry] = await loadEntries(services.prisma, centreId, kind, [key]);
  if (!entry?.published && !entry?.draft) {
    throw createNotFoundError('key');
  }
  return entry;
}

export async function saveDraft<Kind extends ContentKind>(
  services: Services,
  actor: ProfessionalActor,
  kind: Kind,
  key: string,
  body: ContentBodyOf<Kind>,
): Promise<void> {
  requireEditor(actor, kind);
  const id = { centreId: actor.centreId, kind, key };
  const data = { body, updatedAt: services.clock.now() };
  await services.prisma.contentDraft.upsert({
    where: { centreId_kind_key: id },
    create: { ...id, ...data },
    update: data,
  });
}

export async function discardDraft(
  services: Services,
  actor: ProfessionalActor,
  kind: ContentKind,
  key: string,
): Promise<void> {
  requireEditor(actor, kind);
  await services.prisma.contentDraft.deleteMany({ where: { centreId: actor.centreId, kind, key } });
}

export async function publishDraft<Kind extends ContentKind>(
  services: Services,
  actor: ProfessionalActor,
  kind: Kind,
  key: string,
): Promise<void> {
  requireEditor(actor, kind);
  const where = { centreId: actor.centreId, kind, key };
  await writeCentreData(services, actor.centreId, async ({ transaction, contentVersion, now }) => {
    const draft = await transaction.contentDraft.findFirst({ where });
    if (!draft) {
      throw new ApiError(409, 'draft_missing', `${kind} ${key} has no draft to publish`, 'key');
    }
    const body = draft.body as ContentBodyOf<Kind>;
    const starterBodies = await loadStarterBodies(transaction, actor.centreId, kind, [key]);
    const [issue] = contentDefinitions[kind].findIssues(body, key, starterBodies.get(key) ?? null);
    if (issue) {
      throw new ApiError(422, 'content_invalid', `${issue.path}: ${issue.code}`, issue.path);
    }
    const version = (await transaction.contentVersion.count({ where })) + 1;
    await transaction.contentVersion.create({
      data: {
        ...where,
        version,
        contentVersion,
        body,
        publishedAt: now,
        publishedById: actor.professionalId,
      },
    });
    // Matching updatedAt keeps a draft that a colleague saved during this transaction.
    await transaction.contentDraft.deleteMany({ where: { ...where, updatedAt: draft.updatedAt } });
  });
}

/** Withdraws or restores the newest version. Publishing another version also restores the item. */
export async function setWithdrawal(
  services: Services,
  actor: ProfessionalActor,
  { kind, key, isWithdrawn }: { kind: ContentKind; key: string; isWithdrawn: boolean },
): Promise<void> {
  requireEditor(actor, kind);
  if (isWithdrawn && contentDefinitions[kind].isRequired?.(key)) {
    throw new ApiError(409, 'content_required', `${kind} ${key} cannot be withdrawn`, 'key');
  }
  const where = { centreId: actor.centreId, kind, key };
  await writeCentreData(services, actor.centreId, async ({ transaction, contentVersion }) => {
    const version = await transaction.contentVersion.count({ where });
    if (version === 0) {
      throw createNotFoundError('key');
    }
    await transaction.contentVersion.updateMany({
      where: { ...where, version },
      data: { isWithdrawn, contentVersion },
    });
  });
}
