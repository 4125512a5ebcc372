import { z } from 'zod';

const ERROR_LEVEL = 50;
const CONFIDENTIAL_TEXT = /eyJ|@\w+\.(example|org)|Carmen|Ortega|Marta|Vidal|capecitabin|°C/i;

const identifierSchema = z.string().regex(/^\w+$/);

/** Every field that a log line may have. Only `msg` and the stack frames can hold a sentence. */
const logLineSchema = z
  .strictObject({
    level: z.number(),
    time: z.number(),
    msg: z.string(),
    method: identifierSchema,
    operationId: identifierSchema,
    status: z.number(),
    durationMs: z.number(),
    err: z.strictObject({
      type: identifierSchema,
      code: identifierSchema.optional(),
      frames: z.array(z.string()).optional(),
    }),
  })
  .partial();

export function isErrorLine(line: string) {
  return JSON.parse(line).level >= ERROR_LEVEL;
}

/** True when `line` has an unknown field, a token, an e-mail address, a name or clinical text. */
export function isConfidentialLine(line: string) {
  return CONFIDENTIAL_TEXT.test(line) || !logLineSchema.safeParse(JSON.parse(line)).success;
}
