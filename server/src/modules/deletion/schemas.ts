import { currentPasswordSchema, instantSchema, uuidSchema } from '@senda/domain';
import { z } from 'zod';

export const passwordBodySchema = z.object({ password: currentPasswordSchema });

export const deletionReceiptSchema = z
  .object({ requestedAt: instantSchema, deadlineAt: instantSchema })
  .meta({ id: 'DeletionReceipt' });
export type DeletionReceipt = z.infer<typeof deletionReceiptSchema>;

/** Holds no clinical content, because an administrator needs no CareLink to read it. */
const deletionRequestSchema = z
  .object({
    id: uuidSchema,
    ...deletionReceiptSchema.shape,
    /** Null once erased. */
    patient: z.object({ name: z.string(), recordNumber: z.string(), phone: z.string() }).nullable(),
    /** The alerts that were open when the record was locked. */
    openRedAlertCount: z.int(),
    openAmberAlertCount: z.int(),
    confirmedAt: instantSchema.nullable(),
    confirmedByName: z.string().nullable(),
  })
  .meta({ id: 'DeletionRequest' });
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const deletionQueueSchema = z
  .object({ pending: z.array(deletionRequestSchema), confirmed: z.array(deletionRequestSchema) })
  .meta({ id: 'DeletionQueue' });
export type DeletionQueue = z.infer<typeof deletionQueueSchema>;
