import { createHmac } from 'node:crypto';

/** HMAC of `parts` under SIGNING_SECRET, so that a database dump cannot be brute-forced. */
export function createKeyedHash({ settings }, parts) {
  return createHmac('sha256', settings.signingSecret)
    .update(JSON.stringify(parts))
    .digest('base64url');
}
