import { pino, type DestinationStream, type Logger } from 'pino';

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

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, base: null, serializers: { err: serializeError } }, destination);
}
