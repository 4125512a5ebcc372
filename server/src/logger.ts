import pino, { type DestinationStream, type Logger } from 'pino';

/** Omits the message, because database and parser errors quote the values that caused them. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const stack = error.stack ?? '';
  const messageEndIndex = stack.indexOf(error.message) + error.message.length;
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    frames: stack
      .slice(messageEndIndex)
      .match(/^ {4}at .+$/gm)
      ?.map(frame => frame.trim()),
  };
}

/** Writes in blocks, at least once a second and at exit, instead of once for each request. */
function createBufferedOutput(): DestinationStream {
  return pino.destination({ sync: false, minLength: 4096, periodicFlush: 1000 });
}

export function createLogger(level: string, destination = createBufferedOutput()): Logger {
  return pino({ level, base: null, serializers: { err: serializeError } }, destination);
}
