import { DrizzleQueryError } from 'drizzle-orm';
import pino from 'pino';

/** Keeps an allowlist of fields: driver errors carry query parameters and row values. */
function serializeError(error) {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query };
  }
  return { type: error?.name, code: error?.code, message: error?.message, stack: error?.stack };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
