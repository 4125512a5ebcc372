import {
  centreSchema,
  CONTENT_KINDS,
  contentDefinitions,
  instantSchema,
  MAX_OPERATIONS_PER_PUSH,
  OPERATION_TYPES,
  operationPayloadSchemas,
  RECORD_TYPES,
  recordDefinitions,
  uuidSchema,
  type Content,
  type Operation,
  type RecordsByType,
} from '@senda/domain';
import { z } from 'zod';

/** Zod cannot infer a union that is built from a runtime list, so the caller states its type. */
function createUnionSchema<Output>(
  discriminator: string,
  options: z.ZodObject[],
): z.ZodType<Output> {
  const schema: z.ZodType = z.discriminatedUnion(discriminator, options as [z.ZodObject]);
  return schema as z.ZodType<Output>;
}

export const operationSchema = createUnionSchema<Operation>(
  'type',
  OPERATION_TYPES.map(type =>
    z.object({
      id: uuidSchema,
      type: z.literal(type),
      occurredAt: instantSchema,
      payload: operationPayloadSchemas[type],
    }),
  ),
).meta({ id: 'Operation' });

const contentSchema = createUnionSchema<Content>(
  'kind',
  CONTENT_KINDS.map(kind =>
    z.object({
      kind: z.literal(kind),
      key: z.string(),
      version: z.int(),
      body: contentDefinitions[kind].schema,
      isWithdrawn: z.boolean(),
    }),
  ),
).meta({ id: 'Content' });

const recordsSchema = z.object(
  Object.fromEntries(
    RECORD_TYPES.map(type => [type, z.array(recordDefinitions[type].schema).optional()]),
  ),
) as z.ZodType<RecordsByType>;

export const pullResultSchema = z
  .object({
    cursor: z.string().meta({ description: 'Opaque; pass it as `since` in the next pull.' }),
    hasMore: z.boolean(),
    remainingCount: z.int().meta({ description: 'Records that follow this page.' }),
    isReset: z.boolean().meta({ description: 'Discard the synced records and content first.' }),
    records: recordsSchema,
    content: z.array(contentSchema),
    centre: centreSchema.nullable(),
  })
  .meta({ id: 'PullResult' });
export type PullResult = z.infer<typeof pullResultSchema>;

/** Checks only what a result needs, so that one invalid operation cannot fail its batch. */
export const pushEnvelopeSchema = z.object({
  operations: z.array(z.looseObject({ id: z.string().max(64) })).max(MAX_OPERATIONS_PER_PUSH),
});

export const pushRequestSchema = z.object({
  operations: z.array(operationSchema).max(MAX_OPERATIONS_PER_PUSH),
});

export const operationResultSchema = z
  .object({
    id: z.string(),
    status: z
      .enum(['applied', 'rejected', 'failed'])
      .meta({ description: 'Drop a rejected operation; send a failed one again.' }),
    code: z.string().optional(),
    field: z.string().optional(),
  })
  .meta({ id: 'OperationResult' });
export type OperationResult = z.infer<typeof operationResultSchema>;
