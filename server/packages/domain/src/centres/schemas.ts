import { z } from 'zod';
import { languageSchema, localizedTextSchema, localTimeSchema, uuidSchema } from '../common';

export const teamHoursSchema = z
  .object({
    /** ISO weekdays: 1 is Monday. */
    weekdays: z.array(z.int().min(1).max(7)).min(1).max(7),
    opensAt: localTimeSchema,
    closesAt: localTimeSchema,
  })
  .refine(hours => hours.opensAt < hours.closesAt, {
    path: ['closesAt'],
    message: 'closesAt must be later than opensAt',
  })
  .meta({ id: 'TeamHours' });
export type TeamHours = z.infer<typeof teamHoursSchema>;

/** What patients and staff may read of their centre. */
export const centreSchema = z
  .object({
    id: uuidSchema,
    name: z.string(),
    timeZone: z.string(),
    languages: z.array(languageSchema),
    teamHours: teamHoursSchema,
    /** The 24-hour line. Empty only before the centre's first run ends. */
    urgentPhone: z.string(),
    emergencyPhone: z.string(),
    /** One step a line. */
    emergencyInstructions: localizedTextSchema,
    consentVersion: z.int(),
    consentTerms: localizedTextSchema,
  })
  .meta({ id: 'Centre' });
export type Centre = z.infer<typeof centreSchema>;
