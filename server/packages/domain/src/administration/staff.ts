import { z } from 'zod';
import { professionalRoleSchema } from '../accounts';
import { createTextSchema, uuidSchema } from '../common';

export const staffInputSchema = z
  .object({
    name: createTextSchema(120),
    role: professionalRoleSchema,
    isAdministrator: z.boolean(),
  })
  .meta({ id: 'StaffInput' });
export type StaffInput = z.infer<typeof staffInputSchema>;

export const handoverSchema = z
  .object({
    successorId: uuidSchema,
    /** True for cover during an absence: the colleague stays in the care teams. */
    keepsAccess: z.boolean(),
  })
  .meta({ id: 'Handover' });
export type Handover = z.infer<typeof handoverSchema>;

export const coverSchema = z.object({ successorId: uuidSchema });
