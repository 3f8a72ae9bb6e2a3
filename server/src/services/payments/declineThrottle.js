import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, max } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { ApiError } from '../../ApiError.js';
import { methodSetups } from '../../models/methodSetups.js';
import { orders } from '../../models/orders.js';

const DECLINE_THRESHOLD = 5;
const MAX_DELAY_MINUTES = 30;

async function listDeclineTimes(database, userId, since) {
  const rows = await unionAll(
    database
      .select({ declinedAt: orders.failedAt })
      .from(orders)
      .where(and(eq(orders.userId, userId), gt(orders.failedAt, since))),
    database
      .select({ declinedAt: methodSetups.createdAt })
      .from(methodSetups)
      .where(
        and(
          eq(methodSetups.userId, userId),
          eq(methodSetups.status, 'failed'),
          gt(methodSetups.createdAt, since),
        ),
      ),
  );
  return rows.map(({ declinedAt }) => declinedAt);
}

/** Returns how long the user must wait after the last hour's declines in a row, or 0. */
export async function getDeclineDelaySeconds({ database, clock }, userId) {
  const now = clock.now();
  const declineTimes = await listDeclineTimes(database, userId, subHours(now, 1));
  if (declineTimes.length < DECLINE_THRESHOLD) return 0;

  const [{ lastPaidAt }] = await database
    .select({ lastPaidAt: max(orders.paidAt) })
    .from(orders)
    .where(eq(orders.userId, userId));
  const streak = declineTimes.filter((declinedAt) => !lastPaidAt || declinedAt > lastPaidAt);
  if (streak.length < DECLINE_THRESHOLD) return 0;

  const delayMinutes = Math.min(2 ** (streak.length - DECLINE_THRESHOLD), MAX_DELAY_MINUTES);
  const allowedAt = addMinutes(Math.max(...streak), delayMinutes);
  return Math.max(0, Math.ceil((allowedAt - now) / 1000));
}

export async function assertNotThrottled(context, userId) {
  const retryAfterSeconds = await getDeclineDelaySeconds(context, userId);
  if (retryAfterSeconds > 0) throw new ApiError('too_many_declines', { retryAfterSeconds });
}
