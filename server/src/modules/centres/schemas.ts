import { centreSchema, instantSchema } from '@senda/domain';
import { z } from 'zod';

export const centreSettingsSchema = z
  .object({
    ...centreSchema.shape,
    redAlertDueMinutes: z.int(),
    amberAlertDueMinutes: z.int(),
    isTotpRequired: z.boolean(),
    contentApprovedAt: instantSchema
      .nullable()
      .meta({ description: 'Null until the first run ends.' }),
    contentApprovedBy: z.string().nullable(),
  })
  .meta({ id: 'CentreSettings' });
export type CentreSettings = z.infer<typeof centreSettingsSchema>;
