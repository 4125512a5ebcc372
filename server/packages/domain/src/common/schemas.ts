import { z } from 'zod';
import { isKnownTimeZone } from './time';

const MIN_DATE = '1900';
const MAX_DATE = '2200';

/** PostgreSQL's `text` and `jsonb` cannot store U+0000 or an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text);
}

export const uuidSchema = z.uuid().toLowerCase();

/** A UTC instant, normalised to millisecond precision so that instants sort as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(text => new Date(text).toISOString())
  // Wide enough for any wrong clock, and within what date arithmetic and PostgreSQL accept.
  .refine(text => /^[1-8]\d{3}-/.test(text), 'Expected a year in 1000-8999');

export const localDateSchema = z.iso
  .date()
  .refine(date => date > MIN_DATE && date < MAX_DATE, `Expected a year in ${MIN_DATE}-${MAX_DATE}`);

export const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected HH:mm');

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isKnownTimeZone, 'Expected an IANA time zone name');

/** Trimmed user text. Pass `minLength` 0 for a text that may be empty. */
export function createTextSchema(maxLength: number, minLength = 1): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(isStorableText, 'Text contains U+0000 or an unpaired surrogate');
}

export const phoneNumberSchema = z
  .string()
  .trim()
  .max(32)
  .regex(/^\+?[ ().-]*(\d[ ().-]*){3,}$/, 'Expected a telephone number of at least 3 digits');

/** Identifies one item of centre content within its kind, such as `capecitabine` or `skin_rash`. */
export const contentKeySchema = z
  .string()
  .regex(/^[a-z0-9][a-z0-9_-]{0,99}$/, 'Expected a lower-case slug');

/** Fits a PostgreSQL `integer`. */
export const versionNumberSchema = z.int32().min(1);
