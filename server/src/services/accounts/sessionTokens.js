import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_LENGTH = 32;

/** Returns the secret of a traveller's or an agent's session. Only its hash is stored. */
export function generateToken() {
  return randomBytes(TOKEN_BYTE_LENGTH).toString('base64url');
}

export function hashToken(token) {
  return createHash('sha256').update(token).digest('base64url');
}
