import { and, desc, eq, isNull } from 'drizzle-orm';
import { ApiError } from '../../ApiError.js';
import { paymentMethods } from '../../models/paymentMethods.js';
import { users } from '../../models/users.js';

/** Returns the user's saved methods, newest first. */
export function listSavedMethods({ database }, userId) {
  return database
    .select()
    .from(paymentMethods)
    .where(and(eq(paymentMethods.userId, userId), isNull(paymentMethods.deletionDueAt)))
    .orderBy(desc(paymentMethods.number));
}

export async function findSavedMethod(database, userId, methodId) {
  const savedMethods = await listSavedMethods({ database }, userId);
  return savedMethods.find(({ id }) => id === methodId) ?? null;
}

export async function getSavedMethod(database, userId, methodId) {
  const savedMethod = await findSavedMethod(database, userId, methodId);
  if (!savedMethod) throw new ApiError('not_found');
  return savedMethod;
}

/** Returns the columns of an order that `savedMethod` pays for. */
export function toOrderColumns({ id, paymentMethod, last4 }) {
  return { savedMethodId: id, paymentMethod, cardLast4: last4 };
}

/** Stores the provider's `{ token, customerId, paymentMethod, brand, last4 }` for the user. */
export async function storeSavedMethod(
  { clock },
  transaction,
  userId,
  { token, customerId, ...details },
) {
  await transaction
    .update(users)
    .set({ paymentCustomerId: customerId })
    .where(and(eq(users.id, userId), isNull(users.paymentCustomerId)));
  await transaction
    .insert(paymentMethods)
    .values({ ...details, userId, providerToken: token, createdAt: clock.now() })
    .onConflictDoNothing();
}
