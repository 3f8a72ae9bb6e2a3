import { eq } from 'drizzle-orm';
import { MAX_NAME_LENGTH } from '@perron/rules/accounts';
import { ApiError } from '../../ApiError.js';
import { users } from '../../models/users.js';

/** Returns the user with `email`. `profile` applies only if the user has to be created. */
export async function findOrCreateUser({ database, clock }, { email, ...profile }) {
  const [user] = await database
    .insert(users)
    .values({ ...profile, email, createdAt: clock.now() })
    // DO NOTHING would return no row for an existing user.
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return user;
}

/** Returns null for a deleted account, whose orders and trips have a null `userId`. */
export async function findUser(database, userId) {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  return user ?? null;
}

/**
 * Locks the user's row until `transaction` ends. Locks are taken in the order user, trip, order.
 * FOR UPDATE would also block the foreign-key checks of a transaction that already holds a trip or
 * an order, and so deadlock with it.
 */
export async function lockUser(transaction, userId) {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) throw new ApiError('unauthorized');
  return user;
}

/** The name on a ticket. An inspector sees it, so the fallback is not the whole email address. */
export function getTravellerName({ displayName, email }) {
  return displayName ?? email.split('@')[0].slice(0, MAX_NAME_LENGTH);
}

export async function updateProfile({ database }, userId, changes) {
  const [user] = await database.update(users).set(changes).where(eq(users.id, userId)).returning();
  if (!user) throw new ApiError('unauthorized');
  return user;
}
