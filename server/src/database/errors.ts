import { z } from 'zod';

const driverErrorSchema = z.object({ cause: z.object({ originalCode: z.string() }) });

/** The places in which Prisma and pg report PostgreSQL's SQLSTATE. */
const sqlStateSchema = z.union([
  z
    .object({ meta: z.object({ driverAdapterError: driverErrorSchema }) })
    .transform(error => error.meta.driverAdapterError.cause.originalCode),
  driverErrorSchema.transform(error => error.cause.originalCode),
  z.object({ code: z.string() }).transform(error => error.code),
]);

/** How pg and Prisma report a failed connection attempt. The server connects to nothing else. */
const unreachableErrorSchema = z.union([
  z.object({ syscall: z.enum(['connect', 'getaddrinfo']) }),
  z.object({
    meta: z.object({
      driverAdapterError: z.object({
        cause: z.object({ kind: z.literal('DatabaseNotReachable') }),
      }),
    }),
  }),
]);

const UNIQUE_VIOLATION = '23505';
const DISK_FULL = '53100';
/** A refused connection, a shutdown, a crash, and a start or recovery in progress. */
const UNAVAILABLE_CODES = ['ECONNREFUSED', '57P01', '57P02', '57P03'];

export function isUniqueViolation(error: unknown): boolean {
  return sqlStateSchema.safeParse(error).data === UNIQUE_VIOLATION;
}

/** True when the database's disk or the server's own disk is full. */
export function isDiskFullError(error: unknown): boolean {
  const code = sqlStateSchema.safeParse(error).data;
  return code === DISK_FULL || code === 'ENOSPC';
}

export function isDatabaseUnavailableError(error: unknown): boolean {
  const code = sqlStateSchema.safeParse(error).data ?? '';
  return UNAVAILABLE_CODES.includes(code) || unreachableErrorSchema.safeParse(error).success;
}
