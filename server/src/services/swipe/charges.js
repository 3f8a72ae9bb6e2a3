import { ApiError } from '../../ApiError.js';
import { syncPayment } from '../orders/payments.js';
import { createSwipeOrders } from '../orders/swipeOrders.js';
import { listSavedMethods } from '../paymentMethods/savedMethods.js';
import { assertNotThrottled } from '../payments/declineThrottle.js';
import { findTripOrder, isUnpaid, lockOwnTrip, updateTrip } from './trips.js';

export async function assertHasSavedMethod(transaction, userId) {
  const savedMethods = await listSavedMethods({ database: transaction }, userId);
  if (savedMethods.length === 0) throw new ApiError('swipe_payment_method_required');
}

/** Applies `changes` to the locked `trip`, and opens an order for its fare unless that is 0. */
export async function billTrip(context, transaction, trip, changes = {}) {
  const endedTrip = { ...trip, ...changes };
  const [order] =
    endedTrip.fareCents > 0 ? await createSwipeOrders(context, transaction, [endedTrip]) : [null];
  const billedTrip = await updateTrip(transaction, trip.id, {
    ...changes,
    orderId: order?.id ?? null,
  });
  return { trip: billedTrip, order };
}

/** Charges the record's order if it is pending. Call it after the transaction has committed. */
export async function collectFare(context, { trip, order }) {
  return { trip, order: order?.status === 'pending' ? await syncPayment(context, order) : order };
}

/** Charges a declined fare again, to the newest saved method. Any other trip stays as it is. */
export async function payTripDebt(context, userId, tripId) {
  await assertNotThrottled(context, userId);
  const record = await context.database.transaction(async (transaction) => {
    const trip = await lockOwnTrip(transaction, userId, tripId);
    const order = await findTripOrder(transaction, trip);
    if (!isUnpaid(order)) return { trip, order };
    await assertHasSavedMethod(transaction, userId);
    return billTrip(context, transaction, trip);
  });
  return collectFare(context, record);
}
