import { getUserOrder, lockOrder, recordEvent, updateOrder } from './orderRows.js';

/** Cancels the order if it is still pending, and returns it. `cause` goes into its timeline. */
export function cancelOrder(context, orderId, cause) {
  return context.database.transaction(async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    if (order.status !== 'pending') return order;

    await recordEvent(context, transaction, orderId, { type: 'cancelled', detail: cause });
    // The checks go on for as long as money can still arrive.
    const canStillBeCharged = order.paymentIntentId || order.savedMethodId;
    return updateOrder(transaction, orderId, {
      status: 'cancelled',
      paymentCheckDueAt: canStillBeCharged ? order.paymentCheckDueAt : null,
    });
  });
}

export async function cancelUserOrder(context, userId, orderId) {
  const order = await getUserOrder(context.database, userId, orderId);
  // The fare of a swipe trip is owed, so the traveller cannot cancel its order.
  return order.kind === 'tickets' ? cancelOrder(context, order.id, 'traveller') : order;
}
