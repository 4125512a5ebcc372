import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { DecodeStream } from 'encoding-sniffer';
import { Assembler } from 'stream-json/assembler.js';
import { parser, type Token } from 'stream-json/parser.js';
import { verifier } from 'stream-json/utils/verifier.js';
import { z } from 'zod';

const envelopeSchema = z.object({ results: z.array(z.unknown()) });
const syntaxErrorSchema = z.object({ line: z.number(), pos: z.number() });

function unwrapEnvelope(value: unknown): unknown[] {
  return envelopeSchema.safeParse(value).data?.results ?? [value];
}

/** Removes finished records from the value under assembly, so that memory holds one at a time. */
function takeCompleteRecords(assembler: Assembler): unknown[] {
  const { current, depth } = assembler;
  const isRecordList = depth <= 1 || (depth === 2 && assembler.path[0] === 'results');
  if (Array.isArray(current)) {
    return isRecordList ? current.splice(0).flatMap(unwrapEnvelope) : [];
  }
  return assembler.done ? unwrapEnvelope(current) : [];
}

/** Unlike the parser, the verifier reports the line and position of a syntax error. */
async function verifySyntax(path: string): Promise<void> {
  try {
    await pipeline(
      createReadStream(path),
      new DecodeStream({ defaultEncoding: 'utf-8' }),
      verifier.asStream({ jsonStreaming: true }),
    );
  } catch (error) {
    const location = syntaxErrorSchema.safeParse(error).data;
    throw location
      ? new Error(`invalid or truncated JSON at line ${location.line}, column ${location.pos}`, {
          cause: error,
        })
      : error;
  }
}

/**
 * Streams the records of an openFDA envelope, an array, a single record or JSON Lines.
 * Rejects before the first record when the file is unreadable or is not JSON.
 */
export async function readLabelFile(
  path: string,
  onRecord: (record: unknown) => void,
): Promise<void> {
  await verifySyntax(path);
  const assembler = new Assembler();
  await pipeline(
    createReadStream(path),
    new DecodeStream({ defaultEncoding: 'utf-8' }),
    parser.asStream({ jsonStreaming: true, streamValues: false }),
    async (tokens: AsyncIterable<Token>) => {
      for await (const token of tokens) {
        assembler.consume(token);
        takeCompleteRecords(assembler).forEach(record => onRecord(record));
      }
    },
  );
}
