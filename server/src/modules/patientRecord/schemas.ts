import {
  instantSchema,
  localDateSchema,
  professionalRoleSchema,
  timelineCategorySchema,
  timelineEntrySchema,
  uuidSchema,
} from '@senda/domain';
import { z } from 'zod';

/** Returns the instant and the record id in a value of `getTimelineCursor`. */
export function splitTimelineCursor(cursor: string): { occurredAt: string; recordId: string } {
  const [occurredAt = '', entryId = ''] = cursor.split('_');
  return { occurredAt, recordId: entryId.split(':')[0] ?? '' };
}

const cursorPartsSchema = z.object({ occurredAt: instantSchema, recordId: uuidSchema });

export const timelineQuerySchema = z.object({
  category: timelineCategorySchema.optional(),
  before: z
    .string()
    .max(100)
    .refine(
      cursor => cursorPartsSchema.safeParse(splitTimelineCursor(cursor)).success,
      'Expected the nextBefore of an earlier page',
    )
    .optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type TimelineQuery = z.infer<typeof timelineQuerySchema>;

export const timelinePageSchema = z
  .object({ items: z.array(timelineEntrySchema), nextBefore: z.string().nullable() })
  .meta({ id: 'TimelinePage' });
export type TimelinePage = z.infer<typeof timelinePageSchema>;

export const ownCareTeamSchema = z
  .object({
    members: z.array(
      z.object({
        id: uuidSchema,
        name: z.string(),
        role: professionalRoleSchema,
        grantedAt: instantSchema,
      }),
    ),
  })
  .meta({ id: 'OwnCareTeam' });
export type OwnCareTeam = z.infer<typeof ownCareTeamSchema>;

/** One professional's use of the record on one day. */
const recordAccessSchema = z
  .object({
    professionalName: z.string(),
    role: professionalRoleSchema,
    localDate: localDateSchema,
    lastAccessAt: instantSchema,
    hasChanges: z.boolean(),
  })
  .meta({ id: 'RecordAccess' });
export type RecordAccess = z.infer<typeof recordAccessSchema>;

export const accessLogPageSchema = z
  .object({ items: z.array(recordAccessSchema), nextBefore: instantSchema.nullable() })
  .meta({ id: 'AccessLogPage' });
export type AccessLogPage = z.infer<typeof accessLogPageSchema>;
