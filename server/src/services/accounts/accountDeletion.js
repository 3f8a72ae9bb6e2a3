import { eq } from 'drizzle-orm';
import { ApiError } from '../../ApiError.js';
import { users } from '../../models/users.js';
import { erasePaymentData, hasOpenPayments } from '../orders/accountErasure.js';
import { eraseSwipeTrips, hasOpenSwipeTrips } from '../swipe/erasure.js';
import { lockUser } from './users.js';

/** Erases the person and keeps the bookkeeping. Tokens, companions and chats cascade. */
export async function deleteAccount(context, userId) {
  await context.database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const isUnsettled =
      (await hasOpenSwipeTrips(transaction, userId)) ||
      (await hasOpenPayments(context, transaction, userId));
    if (isUnsettled) throw new ApiError('account_not_settled');

    await eraseSwipeTrips(transaction, userId);
    await erasePaymentData(context, transaction, userId);
    await transaction.delete(users).where(eq(users.id, userId));
  });
}
