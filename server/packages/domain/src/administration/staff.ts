import { z } from 'zod';
import { professionalRoleSchema } from '../accounts';
import { createTextSchema, localDateSchema, uuidSchema } from '../common';

export const staffInputSchema = z
  .object({
    name: createTextSchema(120),
    role: professionalRoleSchema,
    isAdministrator: z.boolean(),
  })
  .meta({ id: 'StaffInput' });
export type StaffInput = z.infer<typeof staffInputSchema>;

export const handoverSchema = z.object({ successorId: uuidSchema }).meta({ id: 'Handover' });

export const coverInputSchema = z
  .object({
    successorId: uuidSchema,
    /** The last covered day, in the centre's time zone. */
    endDate: localDateSchema,
  })
  .meta({ id: 'CoverInput' });
export type CoverInput = z.infer<typeof coverInputSchema>;
