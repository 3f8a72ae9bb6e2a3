import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { ApiError } from '../../ApiError.js';
import { processDueRows } from '../../database/processDueRows.js';
import { orders } from '../../models/orders.js';
import { paymentMethods } from '../../models/paymentMethods.js';
import { swipeTrips } from '../../models/swipeTrips.js';
import { lockUser } from '../accounts/users.js';
import { getSavedMethod, listSavedMethods } from './savedMethods.js';

const DELETION_QUEUE = { table: paymentMethods, dueColumn: 'deletionDueAt', leaseSeconds: 10 * 60 };

async function isAboutToBeCharged(transaction, { id, userId }) {
  const orderCount = await transaction.$count(
    orders,
    and(
      eq(orders.userId, userId),
      eq(orders.savedMethodId, id),
      isNull(orders.paymentIntentId),
      isNotNull(orders.paymentCheckDueAt),
    ),
  );
  return orderCount > 0;
}

async function isLastMethodOfRunningTrip(transaction, userId) {
  const savedMethods = await listSavedMethods({ database: transaction }, userId);
  const tripCount = await transaction.$count(
    swipeTrips,
    and(eq(swipeTrips.userId, userId), eq(swipeTrips.status, 'in_progress')),
  );
  return savedMethods.length === 1 && tripCount > 0;
}

/** Hides the method at once. `deleteRemovedMethods` then deletes it at the provider. */
export function removeSavedMethod({ database, clock }, userId, methodId) {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const savedMethod = await getSavedMethod(transaction, userId, methodId);
    // A trip that closes in between has its order by the time of the second check.
    const isInUse =
      (await isLastMethodOfRunningTrip(transaction, userId)) ||
      (await isAboutToBeCharged(transaction, savedMethod));
    if (isInUse) throw new ApiError('payment_method_in_use');

    await transaction
      .update(paymentMethods)
      .set({ deletionDueAt: clock.now() })
      .where(eq(paymentMethods.id, methodId));
  });
}

async function deleteMethod({ database, paymentProvider }, savedMethod) {
  await paymentProvider.deleteSavedMethod(savedMethod.providerToken);
  await database.delete(paymentMethods).where(eq(paymentMethods.id, savedMethod.id));
}

export function deleteRemovedMethods(context) {
  return processDueRows(context, DELETION_QUEUE, deleteMethod);
}
