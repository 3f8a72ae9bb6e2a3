import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import {
  SIGN_IN_CODE_COOLDOWN_SECONDS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@perron/rules/accounts';
import { ApiError } from '../../ApiError.js';
import { signInCodes } from '../../models/signInCodes.js';
import { createKeyedHash } from '../hashing.js';
import { sendMail } from '../mail/sendMail.js';
import { consumeRateLimit, resetRateLimit } from '../rateLimits.js';
import { getFormatters, getTranslator } from '../translation.js';

const MAX_ATTEMPTS_PER_CODE = 5;
const HOUR_SECONDS = 3600;

// These limits are per email address, and none depends on whether the address has an account.
const SEND_COOLDOWN = {
  name: 'code-cooldown',
  maxCount: 1,
  windowSeconds: SIGN_IN_CODE_COOLDOWN_SECONDS,
};
const SEND_LIMIT = { name: 'code-sends', maxCount: 6, windowSeconds: HOUR_SECONDS };
const ATTEMPT_LIMIT = { name: 'code-attempts', maxCount: 15, windowSeconds: 6 * HOUR_SECONDS };

/** `audience` (traveller or agent) keeps the codes and limits of the two kinds of account apart. */
function getRecipientKey(context, { audience, email }) {
  return createKeyedHash(context, ['sign-in-recipient', audience, email]);
}

function hashCode(context, recipientKey, code) {
  return createKeyedHash(context, ['sign-in-code', recipientKey, code]);
}

async function consumeClientLimit(context, clientAddress) {
  const maxCount = context.settings.signInRequestsPerHour;
  const limit = { name: 'sign-in-requests', maxCount, windowSeconds: HOUR_SECONDS };
  await consumeRateLimit(context, limit, clientAddress);
}

async function storeNewCode(context, recipientKey) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const columns = {
    codeHash: hashCode(context, recipientKey, code),
    attemptCount: 0,
    expiresAt: addMinutes(context.clock.now(), SIGN_IN_CODE_LIFETIME_MINUTES),
  };
  await context.database
    .insert(signInCodes)
    .values({ recipientKey, ...columns })
    .onConflictDoUpdate({ target: signInCodes.recipientKey, set: columns });
  return code;
}

function composeCodeMail({ email, language = 'en' }, code) {
  const t = getTranslator(language);
  const duration = getFormatters(language).formatDuration(SIGN_IN_CODE_LIFETIME_MINUTES);
  return {
    to: email,
    language,
    subject: t('signIn.mailSubject'),
    highlight: code,
    paragraphs: [t('signIn.mailBody', { duration })],
  };
}

/** Stores and returns a new code for `request`: `{ audience, email, clientAddress }`. */
export async function createSignInCode(context, request) {
  const recipientKey = getRecipientKey(context, request);
  await consumeClientLimit(context, request.clientAddress);
  await consumeRateLimit(context, SEND_COOLDOWN, recipientKey);
  await consumeRateLimit(context, SEND_LIMIT, recipientKey);
  return storeNewCode(context, recipientKey);
}

/** Creates a code for `request` and mails it in `request.language`. */
export async function sendSignInCode(context, request) {
  const code = await createSignInCode(context, request);
  try {
    await sendMail(context, composeCodeMail(request, code));
  } catch (error) {
    // SMTP replies quote the recipient, so only the error code is logged.
    context.logger.error({ errorCode: error.code }, 'Sending a sign-in code failed');
    await resetRateLimit(context, SEND_COOLDOWN, getRecipientKey(context, request));
    throw new ApiError('service_unavailable');
  }
}

/** Counts the attempt before the comparison, so that parallel requests get no extra attempts. */
async function countAttempt(context, recipientKey) {
  const [storedCode] = await context.database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.recipientKey, recipientKey),
        gt(signInCodes.expiresAt, context.clock.now()),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
      ),
    )
    .returning();
  if (!storedCode) throw new ApiError('code_expired');
  await consumeRateLimit(context, ATTEMPT_LIMIT, recipientKey);
}

/** Compares and deletes in one statement, which makes a code single-use. */
async function deleteMatchingCode(context, recipientKey, code) {
  const { rowCount } = await context.database
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.recipientKey, recipientKey),
        eq(signInCodes.codeHash, hashCode(context, recipientKey, code)),
      ),
    );
  if (rowCount === 0) throw new ApiError('code_incorrect');
}

/** Consumes `request.code`, or throws `code_incorrect`, `code_expired` or `rate_limited`. */
export async function redeemSignInCode(context, request) {
  const recipientKey = getRecipientKey(context, request);
  await consumeClientLimit(context, request.clientAddress);
  await countAttempt(context, recipientKey);
  await deleteMatchingCode(context, recipientKey, request.code);
  for (const limit of [SEND_COOLDOWN, SEND_LIMIT, ATTEMPT_LIMIT]) {
    await resetRateLimit(context, limit, recipientKey);
  }
}

export async function deleteExpiredSignInCodes({ database, clock }) {
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now()));
}
