import { randomUUID } from 'node:crypto';
import { addSeconds } from 'date-fns/addSeconds';
import { secondsInHour } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';
import { and, eq, isNull, lte } from 'drizzle-orm';
import { ApiError } from '../../ApiError.js';
import { processDueRows } from '../../database/processDueRows.js';
import { methodSetups } from '../../models/methodSetups.js';
import { lockUser } from '../accounts/users.js';
import { assertNotThrottled } from '../payments/declineThrottle.js';
import { assertAllowedReturnUrl, getPageLinks, hasTimedOut } from '../payments/pageLinks.js';
import { assertMethodOffered } from '../payments/paymentOptions.js';
import { callProvider } from '../payments/providerCalls.js';
import { consumeRateLimit } from '../rateLimits.js';
import { storeSavedMethod } from './savedMethods.js';

// The lease is also the interval between checks.
const SETUP_QUEUE = { table: methodSetups, dueColumn: 'checkDueAt', leaseSeconds: 15 };
const SETUP_LIMIT = { name: 'method-setups', maxCount: 20, windowSeconds: secondsInHour };

export async function getMethodSetup(database, condition) {
  const [setup] = await database.select().from(methodSetups).where(condition);
  if (!setup) throw new ApiError('not_found');
  return setup;
}

export function getUserMethodSetup({ database }, userId, setupId) {
  return getMethodSetup(
    database,
    and(eq(methodSetups.id, setupId), eq(methodSetups.userId, userId)),
  );
}

/** The provider is called first: nothing is saved until the payer follows the returned link. */
export async function startMethodSetup(context, user, { paymentMethod, returnUrl }) {
  assertMethodOffered(context, paymentMethod);
  assertAllowedReturnUrl(context, returnUrl);
  await assertNotThrottled(context, user.id);
  await consumeRateLimit(context, SETUP_LIMIT, user.id);

  const id = randomUUID();
  const pageToken = randomUUID();
  const providerSetup = await callProvider(context, (provider) =>
    provider.createMethodSetup({
      requestId: id,
      paymentMethod,
      customerId: user.paymentCustomerId,
      language: user.language,
      links: getPageLinks(context, 'setups', pageToken),
    }),
  );
  if (!providerSetup) throw new ApiError('payment_unavailable');

  const createdAt = context.clock.now();
  const checkDueAt = addSeconds(createdAt, SETUP_QUEUE.leaseSeconds);
  const [setup] = await context.database
    .insert(methodSetups)
    .values({
      id,
      userId: user.id,
      providerSetupId: providerSetup.id,
      pageToken,
      returnUrl,
      createdAt,
      checkDueAt,
    })
    .returning();
  return { setup, redirectUrl: providerSetup.redirectUrl };
}

/** Gives `setup` its final `status`, if it is still pending. */
export function closeMethodSetup(context, setup, { status, savedMethod }) {
  return context.database.transaction(async (transaction) => {
    await lockUser(transaction, setup.userId);
    const { rowCount } = await transaction
      .update(methodSetups)
      .set({ status, checkDueAt: null })
      .where(and(eq(methodSetups.id, setup.id), eq(methodSetups.status, 'pending')));
    if (rowCount > 0 && savedMethod)
      await storeSavedMethod(context, transaction, setup.userId, savedMethod);
  });
}

/** Saves the method if the payer has approved it, and cancels a setup that has timed out. */
export async function syncMethodSetup(context, setup) {
  if (setup.status !== 'pending') return;
  const result = await callProvider(context, (provider) =>
    provider.completeMethodSetup(setup.providerSetupId),
  );
  if (result && result.status !== 'pending') {
    await closeMethodSetup(context, setup, result);
  } else if (hasTimedOut(setup, context.clock.now())) {
    await closeMethodSetup(context, setup, { status: 'cancelled' });
  }
}

export function reconcileMethodSetups(context) {
  return processDueRows(context, SETUP_QUEUE, syncMethodSetup);
}

export async function deleteClosedMethodSetups({ database, clock }) {
  const cutoff = subDays(clock.now(), 1);
  await database
    .delete(methodSetups)
    .where(and(isNull(methodSetups.checkDueAt), lte(methodSetups.createdAt, cutoff)));
}
