import { createTextSchema, MAX_SEARCH_LENGTH, messageSchema, uuidSchema } from '@senda/domain';
import { z } from 'zod';
import { pageQuerySchema } from '../../http/route';

const MAX_INTEGER = 2 ** 31 - 1;
const counterSchema = z.coerce.number().int().min(0).max(MAX_INTEGER);

export const messageQuerySchema = z.object({
  patientId: uuidSchema.optional().meta({ description: 'Required for a professional.' }),
  since: counterSchema.optional().meta({
    description:
      'A `cursor`: returns the messages sent or read after it. Overrides `before` and `limit`.',
  }),
  before: counterSchema
    .optional()
    .meta({ description: 'A `sequence`: returns the page before it.' }),
  limit: pageQuerySchema.shape.limit,
});
export type MessageQuery = z.infer<typeof messageQuerySchema>;

export const messagePageSchema = z
  .object({
    items: z.array(messageSchema).meta({ description: 'In thread order.' }),
    hasMore: z
      .boolean()
      .meta({ description: 'More changes with `since`, otherwise older messages.' }),
    cursor: z.int(),
  })
  .meta({ id: 'MessagePage' });
export type MessagePage = z.infer<typeof messagePageSchema>;

export const threadQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(MAX_SEARCH_LENGTH, 0)
    .default('')
    .meta({ description: 'Name or record number. A search also lists patients without messages.' }),
});
export type ThreadQuery = z.infer<typeof threadQuerySchema>;

const messageThreadSchema = z
  .object({
    patientId: uuidSchema,
    patientName: z.string(),
    recordNumber: z.string(),
    unreadCount: z.int(),
    lastMessage: messageSchema.nullable(),
  })
  .meta({ id: 'MessageThread' });

export const threadPageSchema = z.object({
  items: z.array(messageThreadSchema),
  hasMore: z.boolean(),
});
export type ThreadPage = z.infer<typeof threadPageSchema>;
