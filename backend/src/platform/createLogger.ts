import { type DestinationStream, type Logger, pino } from 'pino';

// Errors of pg and body-parser carry row values, connection passwords and request bodies in their other properties.
function serializeError(error: NodeJS.ErrnoException): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

/** Writes one JSON object a line to `destination`, which defaults to standard output. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError }, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}
