/** The `to_char` pattern that matches `Date.toISOString` in a UTC session. */
export const INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

/** Converts a nullable `timestamptz` column to a record's instant. */
export function toNullableInstant(date: Date | null): string | null {
  return date?.toISOString() ?? null;
}

/** Converts an optional value to a `jsonb` parameter, in which absence is SQL's NULL. */
export function toNullableJson(value: object | null | undefined): string | null {
  return value ? JSON.stringify(value) : null;
}

/** Converts a `date` column, which Prisma returns as UTC midnight, to `YYYY-MM-DD`. */
export function toLocalDate(date: Date): string {
  return date.toISOString().slice(0, 10);
}
