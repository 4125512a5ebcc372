import { instantSchema, localDateSchema, professionalRoleSchema, uuidSchema } from '@senda/domain';
import { z } from 'zod';

export const staffParamsSchema = z.object({ professionalId: uuidSchema });

export const colleagueSchema = z
  .object({ id: uuidSchema, name: z.string(), role: professionalRoleSchema })
  .meta({ id: 'Colleague' });
export type Colleague = z.infer<typeof colleagueSchema>;

export const coverSchema = z
  .object({ professional: colleagueSchema, successor: colleagueSchema, endDate: localDateSchema })
  .meta({ id: 'Cover' });
export type Cover = z.infer<typeof coverSchema>;

export const staffMemberSchema = z
  .object({
    ...colleagueSchema.shape,
    isAdministrator: z.boolean(),
    status: z.enum(['invited', 'active', 'deactivated']),
    email: z.string().nullable(),
    invitationExpiresAt: instantSchema
      .nullable()
      .meta({ description: 'Null without a usable invitation.' }),
    isTotpEnabled: z.boolean(),
    cover: coverSchema.nullable(),
    patientCount: z.int(),
    solePatientCount: z
      .int()
      .meta({ description: 'Patients in follow-up who have no other active professional.' }),
  })
  .meta({ id: 'StaffMember' });
export type StaffMember = z.infer<typeof staffMemberSchema>;
