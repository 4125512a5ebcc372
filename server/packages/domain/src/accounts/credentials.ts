import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

/** Length is the only rule: composition rules make passwords harder to type, not to guess. */
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const currentPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const professionalRoleSchema = z
  .enum(['pharmacist', 'physician', 'nurse'])
  .meta({ id: 'ProfessionalRole' });
export type ProfessionalRole = z.infer<typeof professionalRoleSchema>;
