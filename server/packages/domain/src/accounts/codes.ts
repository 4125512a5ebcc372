import { z } from 'zod';

/** Holds at most one character of each look-alike set: 0/O/Q/D, 1/I/L, 2/Z, 5/S, 6/G, 8/B, U/V. */
export const CODE_ALPHABET = 'ACDEFHJKMNPRTVWXY23456789';
export const CODE_LENGTH = 8;

/** Converts a typed code to upper case and removes its separators. */
export function normalizeCode(text: string): string {
  return text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

export function formatCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}

/** An access, invitation or recovery code as a person types it. */
export const codeInputSchema = z
  .string()
  .max(32)
  .overwrite(normalizeCode)
  .refine(code => code.length === CODE_LENGTH, `Expected ${CODE_LENGTH} characters`);

export const codeStatusSchema = z
  .enum(['issued', 'used', 'revoked', 'expired'])
  .meta({ id: 'CodeStatus' });
export type CodeStatus = z.infer<typeof codeStatusSchema>;

interface CodeDates {
  expiresAt: Date;
  usedAt: Date | null;
  revokedAt: Date | null;
}

export function getCodeStatus(code: CodeDates, now: Date): CodeStatus {
  if (code.usedAt) {
    return 'used';
  }
  if (code.revokedAt) {
    return 'revoked';
  }
  return code.expiresAt <= now ? 'expired' : 'issued';
}
