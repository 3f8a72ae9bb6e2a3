import { and, eq, gt, inArray, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { orders } from '../../models/orders.js';
import { paymentMethods } from '../../models/paymentMethods.js';
import { refunds } from '../../models/refunds.js';
import { tickets } from '../../models/tickets.js';

// The line and times of a leg identify its stops in the timetable, so the legs go too.
const JOURNEY_WITHOUT_ENDS = sql`${orders.journey} || '{"from": null, "to": null, "legs": []}'`;

function selectOrderIds(transaction, userId) {
  return transaction.select({ id: orders.id }).from(orders).where(eq(orders.userId, userId));
}

/** Whether the user has an unsettled payment or refund, or a paid ticket that has not expired. */
export async function hasOpenPayments({ clock }, transaction, userId) {
  const isOpen = or(
    eq(orders.status, 'pending'),
    isNotNull(orders.reviewReason),
    and(isNotNull(orders.savedMethodId), isNotNull(orders.paymentCheckDueAt)),
    and(eq(orders.status, 'paid'), gt(orders.validUntil, clock.now())),
  );
  const orderCount = await transaction.$count(orders, and(eq(orders.userId, userId), isOpen));
  const refundCount = await transaction.$count(
    refunds,
    and(
      eq(refunds.status, 'pending'),
      inArray(refunds.orderId, selectOrderIds(transaction, userId)),
    ),
  );
  return orderCount + refundCount > 0;
}

/** Erases names, stops and saved methods. Amounts, fare classes and operators stay in the books. */
export async function erasePaymentData({ clock }, transaction, userId) {
  await transaction
    .update(orders)
    .set({
      journeyId: null,
      journey: JOURNEY_WITHOUT_ENDS,
      travellers: sql`(
        select jsonb_agg(traveller || '{"name": ""}')
        from jsonb_array_elements(${orders.travellers}) as traveller)`,
      cardLast4: null,
      receiptDueAt: null,
      arrivalCheckDueAt: null,
    })
    .where(eq(orders.userId, userId));
  await transaction
    .update(tickets)
    .set({ travellerName: '', qrPayload: '' })
    .where(inArray(tickets.orderId, selectOrderIds(transaction, userId)));
  await transaction
    .update(paymentMethods)
    .set({ brand: null, last4: null, deletionDueAt: clock.now() })
    .where(and(eq(paymentMethods.userId, userId), isNull(paymentMethods.deletionDueAt)));
}

export async function eraseSwipeOrderStops(transaction, swipeTripIds) {
  await transaction
    .update(orders)
    .set({ journey: JOURNEY_WITHOUT_ENDS })
    .where(inArray(orders.swipeTripId, swipeTripIds));
}
