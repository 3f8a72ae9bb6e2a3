import { DrizzleQueryError } from 'drizzle-orm';

const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
];
// SQLSTATE 08: connection exception; 57P: server shutdown or startup; 53300: too many connections.
const CONNECTION_SQLSTATE_PATTERN = /^(08|57P|53300)/;
// pg reports these conditions with a message and no code.
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

export function isConnectionError(error) {
  const { code, message } = error instanceof DrizzleQueryError ? error.cause : error;
  return (
    SOCKET_ERROR_CODES.includes(code) ||
    CONNECTION_SQLSTATE_PATTERN.test(code) ||
    CONNECTION_MESSAGE_PATTERN.test(message)
  );
}
