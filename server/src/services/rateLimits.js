// Fixed-window counters that all servers share. A `limit` is `{ name, maxCount, windowSeconds }`.
// rate-limiter-flexible's PostgreSQL store reads Date.now(); these windows follow the clock part.
import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, gt, gte, lte, sql } from 'drizzle-orm';
import { ApiError } from '../ApiError.js';
import { rateLimits } from '../models/rateLimits.js';
import { createKeyedHash } from './hashing.js';

function hashKey(context, key) {
  return createKeyedHash(context, ['rate-limit', key]);
}

function matchCounter(context, limit, key) {
  return and(eq(rateLimits.name, limit.name), eq(rateLimits.keyHash, hashKey(context, key)));
}

function createRateLimitError(counter, now) {
  const retryAfterSeconds = Math.ceil((counter.expiresAt - now) / 1000);
  return new ApiError('rate_limited', { retryAfterSeconds });
}

async function incrementCounter(context, limit, key) {
  const now = context.clock.now();
  const isExpired = lte(rateLimits.expiresAt, now);
  const [counter] = await context.database
    .insert(rateLimits)
    .values({
      name: limit.name,
      keyHash: hashKey(context, key),
      count: 1,
      expiresAt: addSeconds(now, limit.windowSeconds),
    })
    .onConflictDoUpdate({
      target: [rateLimits.name, rateLimits.keyHash],
      set: {
        count: sql`case when ${isExpired} then 1 else ${rateLimits.count} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${rateLimits.expiresAt} end`,
      },
    })
    .returning();
  return counter;
}

/** Counts one event for `key` atomically, and returns whether it is within `limit`. */
export async function tryConsumeRateLimit(context, limit, key) {
  return (await incrementCounter(context, limit, key)).count <= limit.maxCount;
}

/** Counts one event for `key` atomically, and throws `rate_limited` if it exceeds `limit`. */
export async function consumeRateLimit(context, limit, key) {
  const counter = await incrementCounter(context, limit, key);
  if (counter.count > limit.maxCount) throw createRateLimitError(counter, context.clock.now());
}

/** Throws `rate_limited` if `key` has reached `limit`. Counts nothing. */
export async function assertBelowRateLimit(context, limit, key) {
  const now = context.clock.now();
  const [counter] = await context.database
    .select()
    .from(rateLimits)
    .where(
      and(
        matchCounter(context, limit, key),
        gt(rateLimits.expiresAt, now),
        gte(rateLimits.count, limit.maxCount),
      ),
    );
  if (counter) throw createRateLimitError(counter, now);
}

/** Takes back `eventCount` events that were counted for `key`. */
export async function releaseRateLimit(context, limit, key, eventCount) {
  await context.database
    .update(rateLimits)
    .set({ count: sql`greatest(${rateLimits.count} - ${eventCount}, 0)` })
    .where(matchCounter(context, limit, key));
}

export async function resetRateLimit(context, limit, key) {
  await context.database.delete(rateLimits).where(matchCounter(context, limit, key));
}

export async function deleteExpiredRateLimits({ database, clock }) {
  await database.delete(rateLimits).where(lte(rateLimits.expiresAt, clock.now()));
}
