import { z } from 'zod';

export const errorBodySchema = z
  .object({
    code: z.string().meta({ description: 'Stable identifier that clients translate.' }),
    message: z.string().meta({ description: 'Technical English, not for display.' }),
    field: z.string().optional().meta({ description: 'Dotted path of the offending input.' }),
  })
  .meta({ id: 'ErrorBody' });
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A refusal that the client can act on. Any other error is a fault of the server. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, field: this.field };
  }
}

export function createNotFoundError(field: string): ApiError {
  return new ApiError(404, 'not_found', `No resource matches ${field}`, field);
}

/** Parses `input`, or throws a 400 that names the first invalid field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  inputName: string,
): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || inputName;
  throw new ApiError(400, 'validation_failed', `${field}: ${issue?.message}`, field);
}

export function createDatabaseUnavailableError(): ApiError {
  return new ApiError(503, 'database_unavailable', 'The database is not reachable');
}
