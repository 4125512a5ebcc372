import { instantSchema, localDateSchema, uuidSchema } from '@senda/domain';
import { z } from 'zod';
import { pageQuerySchema } from '../../http/route';
import { searchTextSchema } from '../patients/search';
import { colleagueSchema } from '../staff/schemas';

export const auditEntrySchema = z
  .object({
    id: z.int(),
    createdAt: instantSchema,
    professional: colleagueSchema,
    patient: z.object({ name: z.string(), recordNumber: z.string() }).nullable(),
    action: z.string().meta({ description: 'An operationId or the name of a socket event.' }),
    isWrite: z.boolean(),
    subject: z.string().nullable().meta({
      description: "The professional's name or the content key that the action addressed.",
    }),
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditQuerySchema = pageQuerySchema.pick({ limit: true }).extend({
  q: searchTextSchema,
  professionalId: uuidSchema.optional(),
  kind: z.enum(['all', 'read', 'write']).default('all'),
  fromDate: localDateSchema.optional(),
  toDate: localDateSchema.optional(),
  // An offset would shift with every new entry, and reading the log adds one.
  beforeId: z.coerce.number().int().min(1).optional(),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;
