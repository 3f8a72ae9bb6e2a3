import { eq } from 'drizzle-orm';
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

/** Locks the user's row until `transaction` ends, which serializes it with account deletion. */
export async function lockUser(transaction, userId) {
  const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('update');
  if (!user) throw new ApiError('unauthorized');
  return user;
}

export async function updateProfile({ database }, userId, changes) {
  const [user] = await database.update(users).set(changes).where(eq(users.id, userId)).returning();
  if (!user) throw new ApiError('unauthorized');
  return user;
}
