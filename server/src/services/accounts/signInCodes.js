import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@perron/rules/accounts';
import { ApiError } from '../../ApiError.js';
import { signInCodes } from '../../models/signInCodes.js';
import { createKeyedHash } from '../hashing.js';
import { sendMail } from '../mail/sendMail.js';
import { getFormatters, getTranslator } from '../translation.js';
import {
  consumeClientLimit,
  consumeSendLimits,
  resetSendCooldown,
  resetSignInLimits,
  tryConsumeAttemptLimit,
} from './signInLimits.js';

const MAX_ATTEMPTS_PER_CODE = 5;

/** `audience` (traveller or agent) keeps the codes and limits of the two kinds of account apart. */
function getKeys(context, { audience, email, clientAddress }) {
  const recipientKey = createKeyedHash(context, ['sign-in-recipient', audience, email]);
  return { recipientKey, clientAddress };
}

function hashCode(context, recipientKey, code) {
  return createKeyedHash(context, ['sign-in-code', recipientKey, code]);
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

function composeCodeMail({ email, language }, code) {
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
  const keys = getKeys(context, request);
  await consumeClientLimit(context, keys);
  await consumeSendLimits(context, keys);
  return storeNewCode(context, keys.recipientKey);
}

/** Creates a code for `request` and mails it in `request.language`. */
export async function sendSignInCode(context, request) {
  const code = await createSignInCode(context, request);
  try {
    await sendMail(context, composeCodeMail(request, code));
  } catch (error) {
    context.logger.error({ err: error }, 'Sending a sign-in code failed');
    await resetSendCooldown(context, getKeys(context, request));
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
  const keys = getKeys(context, request);
  await consumeClientLimit(context, keys);
  await countAttempt(context, keys.recipientKey);
  const isWithinAttemptLimit = await tryConsumeAttemptLimit(context, keys);
  await deleteMatchingCode(context, keys.recipientKey, request.code);
  await resetSignInLimits(context, keys);
  // Over the limit, a correct code only resets it and the next code signs in. So a stranger's
  // guesses cost the owner one more mail, and a guess over the limit never gets a token.
  if (!isWithinAttemptLimit) throw new ApiError('code_expired');
}

export async function deleteExpiredSignInCodes({ database, clock }) {
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now()));
}
