import {
  contentDefinitions,
  contentKeySchema,
  createTextSchema,
  instantSchema,
  languageSchema,
  MAX_SEARCH_LENGTH,
  type ContentBodyOf,
  type ContentKind,
} from '@senda/domain';
import { z } from 'zod';
import { createNotFoundError } from '../../http/ApiError';
import { defineRoute, pageQuerySchema, type Route } from '../../http/route';
import {
  discardDraft,
  getEntry,
  listEntries,
  publishDraft,
  saveDraft,
  setWithdrawal,
} from './drafts';
import { getContentVersion, listPublishedContent } from './publishedContent';

const params = z.object({ key: contentKeySchema });
const issueSchema = z.object({ code: z.string(), path: z.string() }).meta({ id: 'ContentIssue' });

/** Each kind has its own paths, so that OpenAPI describes its body exactly. */
export function createContentRoutes(kind: ContentKind): Route[] {
  const name = kind.charAt(0).toUpperCase() + kind.slice(1);
  const body: z.ZodType<ContentBodyOf<ContentKind>> = contentDefinitions[kind].schema;
  const publishedSchema = z
    .object({
      kind: z.literal(kind),
      key: z.string(),
      version: z.int(),
      body,
      isWithdrawn: z.boolean(),
    })
    .meta({ id: `Published${name}` });
  const entrySchema = z
    .object({
      key: z.string(),
      published: z
        .object({
          version: z.int(),
          body,
          publishedAt: instantSchema,
          isStarterContent: z.boolean(),
          isWithdrawn: z.boolean(),
        })
        .nullable(),
      draft: z.object({ body, updatedAt: instantSchema, issues: z.array(issueSchema) }).nullable(),
      starterBody: body.nullable(),
    })
    .meta({ id: `${name}ContentEntry` });
  const editorAccess = kind === 'drug' ? 'professional' : 'administrator';

  return [
    defineRoute({
      method: 'get',
      path: `/published-content/${kind}`,
      operationId: `listPublished${name}s`,
      summary: 'List the newest published version of each item',
      access: 'member',
      response: z.object({ items: z.array(publishedSchema) }),
      handle: async ({ services, actor }) => ({
        items: await listPublishedContent(services.prisma, actor, kind),
      }),
    }),
    defineRoute({
      method: 'get',
      path: `/published-content/${kind}/{key}`,
      operationId: `getPublished${name}`,
      summary: 'Read one published version, by default the newest',
      access: 'member',
      params,
      query: z.object({ version: z.coerce.number().int().min(1).max(1_000_000).optional() }),
      response: publishedSchema,
      handle: async ({ services, actor, params: { key }, query }) => {
        const item = await getContentVersion(services.prisma, actor, kind, key, query.version);
        if (!item) {
          throw createNotFoundError('key');
        }
        return item;
      },
    }),
    defineRoute({
      method: 'get',
      path: `/content/${kind}`,
      operationId: `list${name}Entries`,
      summary: 'List items with their drafts',
      access: 'professional',
      skipAudit: true,
      query: pageQuerySchema.extend({
        q: createTextSchema(MAX_SEARCH_LENGTH, 0).default(''),
        status: z.enum(['all', 'draft']).default('all'),
        language: languageSchema.default('en'),
      }),
      response: z.object({ items: z.array(entrySchema), totalCount: z.int() }),
      handle: ({ services, actor, query }) =>
        listEntries(services, actor.centreId, kind, {
          ...query,
          onlyDrafts: query.status === 'draft',
        }),
    }),
    defineRoute({
      method: 'get',
      path: `/content/${kind}/{key}`,
      operationId: `get${name}Entry`,
      summary: 'Read an item with its draft',
      access: 'professional',
      skipAudit: true,
      params,
      response: entrySchema,
      handle: ({ services, actor, params: { key } }) =>
        getEntry(services, actor.centreId, kind, key),
    }),
    defineRoute({
      method: 'put',
      path: `/content/${kind}/{key}/draft`,
      operationId: `save${name}Draft`,
      summary: 'Create or replace the draft of an item',
      access: editorAccess,
      params,
      body,
      response: entrySchema,
      handle: async ({ services, actor, params: { key }, body: draftBody }) => {
        await saveDraft(services, actor, kind, key, draftBody);
        return getEntry(services, actor.centreId, kind, key);
      },
    }),
    defineRoute({
      method: 'delete',
      path: `/content/${kind}/{key}/draft`,
      operationId: `discard${name}Draft`,
      summary: 'Discard the draft of an item',
      access: editorAccess,
      params,
      handle: ({ services, actor, params: { key } }) => discardDraft(services, actor, kind, key),
    }),
    defineRoute({
      method: 'post',
      path: `/content/${kind}/{key}/publish`,
      operationId: `publish${name}`,
      summary: 'Validate the draft and publish it as the next version',
      access: editorAccess,
      params,
      response: entrySchema,
      handle: async ({ services, actor, params: { key } }) => {
        await publishDraft(services, actor, kind, key);
        return getEntry(services, actor.centreId, kind, key);
      },
    }),
    defineRoute({
      method: 'post',
      path: `/content/${kind}/{key}/withdrawal`,
      operationId: `withdraw${name}`,
      summary: 'Stop offering a published item; records that name it still use it',
      access: editorAccess,
      params,
      handle: ({ services, actor, params: { key } }) =>
        setWithdrawal(services, actor, { kind, key, isWithdrawn: true }),
    }),
    defineRoute({
      method: 'delete',
      path: `/content/${kind}/{key}/withdrawal`,
      operationId: `restore${name}`,
      summary: 'Offer a withdrawn item again',
      access: editorAccess,
      params,
      handle: ({ services, actor, params: { key } }) =>
        setWithdrawal(services, actor, { kind, key, isWithdrawn: false }),
    }),
  ];
}
