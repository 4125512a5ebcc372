import { z } from 'zod';
import { teamHoursSchema } from '../centres';
import {
  createTextSchema,
  languageSchema,
  MAX_LOCALIZED_TEXT_LENGTH,
  phoneNumberSchema,
  timeZoneSchema,
} from '../common';

/** A patient can switch the app's language at any time, so neither translation may be empty. */
function createTranslatedTextSchema(
  maxLength: number,
): z.ZodObject<{ en: z.ZodString; es: z.ZodString }> {
  return z.object({ en: createTextSchema(maxLength), es: createTextSchema(maxLength) });
}

export const centreSettingsInputSchema = z.object({
  name: createTextSchema(120),
  timeZone: timeZoneSchema,
  /** The first is preselected for a new patient. */
  languages: z.array(languageSchema).min(1).max(languageSchema.options.length),
  teamHours: teamHoursSchema,
  urgentPhone: phoneNumberSchema,
  emergencyPhone: phoneNumberSchema,
  emergencyInstructions: createTranslatedTextSchema(2000),
  redAlertDueMinutes: z.int().min(5).max(120),
  /** At most a day, which is what an amber result promises the patient. */
  amberAlertDueMinutes: z.int().min(60).max(1440),
  isTotpRequired: z.boolean(),
});
export type CentreSettingsInput = z.infer<typeof centreSettingsInputSchema>;

export const consentTermsInputSchema = z.object({
  consentTerms: createTranslatedTextSchema(MAX_LOCALIZED_TEXT_LENGTH),
});

export const setupCompletionSchema = z
  .object({
    /** The person or committee that reviewed the starter content. */
    contentApprovedBy: createTextSchema(200),
    isTotpRequired: z.boolean(),
  })
  .meta({ id: 'SetupCompletion' });
export type SetupCompletion = z.infer<typeof setupCompletionSchema>;
