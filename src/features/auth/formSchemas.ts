import {
  codeInputSchema,
  currentPasswordSchema,
  emailSchema,
  localDateSchema,
  newPasswordSchema,
} from '@senda/domain';
import { z } from 'zod';

const datePartsSchema = z.object({ day: z.string(), month: z.string(), year: z.string() });

/** A date as typed into three fields. */
export type DateParts = z.infer<typeof datePartsSchema>;

export const EMPTY_DATE_PARTS: DateParts = { day: '', month: '', year: '' };

function joinDateParts({ day, month, year }: DateParts): string {
  return [year, month, day].map(part => part.trim().padStart(2, '0')).join('-');
}

export const typedDateSchema = datePartsSchema.transform(joinDateParts).pipe(localDateSchema);

export const activationFormSchema = z.object({ code: codeInputSchema, birthDate: typedDateSchema });

export const registrationFormSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const signInFormSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
  totpCode: z.string().transform(text => text.trim() || undefined),
});

export const patientRecoveryFormSchema = activationFormSchema.extend({
  password: newPasswordSchema,
});

/** The server holds no birth date for staff. */
export const staffRecoveryFormSchema = patientRecoveryFormSchema.extend({
  birthDate: datePartsSchema.transform((): string | undefined => undefined),
});
