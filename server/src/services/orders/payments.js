import { addHours } from 'date-fns/addHours';
import { findUser } from '../accounts/users.js';
import { findSavedMethod } from '../paymentMethods/savedMethods.js';
import { getDeclineDelaySeconds } from '../payments/declineThrottle.js';
import { getPageLinks, hasTimedOut } from '../payments/pageLinks.js';
import { callProvider } from '../payments/providerCalls.js';
import { cancelOrder } from './orderCancellation.js';
import { applyPaymentOutcome } from './paymentOutcomes.js';

// PayPal honours a request id for 6 hours. After that, repeating the call would charge again.
const REQUEST_ID_LIFETIME_HOURS = 5;

export function hasRequestIdExpired(order, now) {
  return now >= addHours(order.createdAt, REQUEST_ID_LIFETIME_HOURS);
}

/** A swipe order never times out: its trip was made, so the fare is owed. */
export function isOverdue(order, now) {
  return order.status === 'pending' && order.kind === 'tickets' && hasTimedOut(order, now);
}

async function startPayment(context, order) {
  const { database } = context;
  const [user, savedMethod] = await Promise.all([
    findUser(database, order.userId),
    order.savedMethodId && findSavedMethod(database, order.userId, order.savedMethodId),
  ]);
  // A method can be removed at the instant that an auto-closed swipe trip selects it.
  if (order.savedMethodId && !savedMethod)
    return { status: 'declined', declineReason: 'payment_declined' };

  return callProvider(context, (provider) =>
    provider.createPayment({
      orderId: order.id,
      reference: order.reference,
      amountCents: order.totalCents,
      paymentMethod: order.paymentMethod,
      savedMethodToken: savedMethod?.providerToken,
      saveMethod: order.saveMethod,
      isMerchantInitiated: order.kind === 'swipe',
      payerName: user.displayName,
      payerEmail: user.email,
      customerId: user.paymentCustomerId,
      language: user.language,
      links: getPageLinks(context, 'orders', order.pageToken),
    }),
  );
}

async function canCapture(context, order) {
  if (order.status !== 'pending' || isOverdue(order, context.clock.now())) return false;
  // Without this, orders opened in advance would bypass the delay after declines.
  return (await getDeclineDelaySeconds(context, order.userId)) === 0;
}

/** Starts, reads back or captures the payment, whichever is next. Null means: unknown. */
export async function fetchPaymentOutcome(context, order) {
  const paymentId = order.paymentIntentId;
  const canStart = order.paymentCheckDueAt && !hasRequestIdExpired(order, context.clock.now());
  if (!paymentId && !canStart) return null;

  const outcome = paymentId
    ? await callProvider(context, (provider) => provider.getPayment(paymentId))
    : await startPayment(context, order);
  if (outcome?.status !== 'approved' || !(await canCapture(context, order))) return outcome;
  return callProvider(context, (provider) => provider.capturePayment(outcome.paymentId));
}

/** Cancels an overdue order whose payment never started, so that a late charge is refunded. */
export function cancelIfNeverStarted(context, order) {
  const isAbandoned = !order.paymentIntentId && isOverdue(order, context.clock.now());
  return isAbandoned ? cancelOrder(context, order.id, 'timeout') : order;
}

/** Brings `order` up to date with the provider and returns it. Call it outside any transaction. */
export async function syncPayment(context, storedOrder) {
  const order = await cancelIfNeverStarted(context, storedOrder);
  if (!order.paymentCheckDueAt) return order;
  const outcome = await fetchPaymentOutcome(context, order);
  return outcome ? applyPaymentOutcome(context, order.id, outcome) : order;
}
