// `keys` is `{ recipientKey, clientAddress }`. No limit depends on whether an account exists.
import { secondsInHour } from 'date-fns/constants';
import { SIGN_IN_CODE_COOLDOWN_SECONDS } from '@perron/rules/accounts';
import {
  assertBelowRateLimit,
  consumeRateLimit,
  releaseRateLimit,
  resetRateLimit,
  tryConsumeRateLimit,
} from '../rateLimits.js';

const SEND_COOLDOWN = {
  name: 'code-cooldown',
  maxCount: 1,
  windowSeconds: SIGN_IN_CODE_COOLDOWN_SECONDS,
};
const SEND_LIMIT = { name: 'code-sends', maxCount: 20, windowSeconds: secondsInHour };
// Lower than SEND_LIMIT, so that one client cannot use up the codes of someone else's address.
const CLIENT_SEND_LIMIT = { name: 'client-code-sends', maxCount: 6, windowSeconds: secondsInHour };
const ATTEMPT_LIMIT = { name: 'code-attempts', maxCount: 15, windowSeconds: 6 * secondsInHour };
const REQUESTS_PER_SIGN_IN = 2;

function getClientLimit({ settings }) {
  const maxCount = settings.signInRequestsPerHour;
  return { name: 'sign-in-requests', maxCount, windowSeconds: secondsInHour };
}

export function consumeClientLimit(context, { clientAddress }) {
  return consumeRateLimit(context, getClientLimit(context), clientAddress);
}

export async function consumeSendLimits(context, { recipientKey, clientAddress }) {
  // Checked first, so that a client at its limit cannot keep restarting the recipient's cooldown.
  await assertBelowRateLimit(context, CLIENT_SEND_LIMIT, [recipientKey, clientAddress]);
  await consumeRateLimit(context, SEND_COOLDOWN, recipientKey);
  await consumeRateLimit(context, CLIENT_SEND_LIMIT, [recipientKey, clientAddress]);
  await consumeRateLimit(context, SEND_LIMIT, recipientKey);
}

export function resetSendCooldown(context, { recipientKey }) {
  return resetRateLimit(context, SEND_COOLDOWN, recipientKey);
}

/** Counts an attempt at any of the recipient's codes, and returns whether it is within the limit. */
export function tryConsumeAttemptLimit(context, { recipientKey }) {
  return tryConsumeRateLimit(context, ATTEMPT_LIMIT, recipientKey);
}

/** Call it after a correct code. Many phones share one address, so their sign-ins do not count. */
export async function resetSignInLimits(context, { recipientKey, clientAddress }) {
  for (const limit of [SEND_COOLDOWN, SEND_LIMIT, ATTEMPT_LIMIT]) {
    await resetRateLimit(context, limit, recipientKey);
  }
  await resetRateLimit(context, CLIENT_SEND_LIMIT, [recipientKey, clientAddress]);
  await releaseRateLimit(context, getClientLimit(context), clientAddress, REQUESTS_PER_SIGN_IN);
}
