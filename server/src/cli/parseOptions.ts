import { parseArgs } from 'node:util';
import type { z } from 'zod';

/** Parses `--name value` arguments, one for each key of `schema`, or throws an error ending in `usage`. */
export function parseOptions<Schema extends z.ZodObject>(
  args: string[],
  schema: Schema,
  usage: string,
): z.output<Schema> {
  const options = Object.fromEntries(
    Object.keys(schema.shape).map(name => [name, { type: 'string' as const }]),
  );
  try {
    const result = schema.safeParse({ ...parseArgs({ args, options }).values });
    if (!result.success) {
      throw new Error(
        result.error.issues.map(issue => `--${issue.path.join('.')}: ${issue.message}`).join('\n'),
      );
    }
    return result.data;
  } catch (error) {
    throw new Error(`${(error as Error).message}\n${usage}`, { cause: error });
  }
}
