import { findRedirectUrl, toCents, toCompletedRefund, toSavedMethod } from './resources.js';

const CAPTURED_STATUSES = ['COMPLETED', 'PARTIALLY_REFUNDED', 'REFUNDED'];
const DECLINED_STATUSES = ['DECLINED', 'FAILED'];
// Not enrolled, system unavailable, bypassed: the issuer asked for no 3-D Secure challenge.
const UNCHALLENGED_ENROLLMENTS = ['N', 'U', 'B'];

// By the issue of a 422 response, or by the response code of the card processor.
const DECLINE_REASONS = {
  CARD_EXPIRED: 'card_expired',
  REFERENCED_CARD_EXPIRED: 'card_expired',
  PAYER_ACTION_REQUIRED: 'authentication_failed',
  5120: 'insufficient_funds',
  5400: 'card_expired',
};

export function toDecline(code) {
  const declineReason = DECLINE_REASONS[code] ?? 'payment_declined';
  return { status: 'declined', declineReason, declineCode: code };
}

export function hasFailedAuthentication(card) {
  const result = card?.authentication_result;
  if (!result?.liability_shift || ['POSSIBLE', 'YES'].includes(result.liability_shift))
    return false;
  const wasUnchallenged = UNCHALLENGED_ENROLLMENTS.includes(
    result.three_d_secure?.enrollment_status,
  );
  return !(result.liability_shift === 'NO' && wasUnchallenged);
}

function describeCapture(capture, { card, paypal }) {
  if (DECLINED_STATUSES.includes(capture.status))
    return toDecline(capture.processor_response?.response_code);
  if (!CAPTURED_STATUSES.includes(capture.status)) return { status: 'processing' };

  const vaultEntry = (card ?? paypal)?.attributes?.vault;
  return {
    status: 'captured',
    capture: {
      id: capture.id,
      amountCents: toCents(capture.amount),
      currency: capture.amount.currency_code,
    },
    cardLast4: card?.last_digits,
    savedMethod: vaultEntry?.id ? toSavedMethod(vaultEntry, card) : null,
  };
}

function describeUncapturedOrder(order, { card, paypal }) {
  if (order.status === 'VOIDED') return toDecline();
  if (order.status !== 'APPROVED')
    return { status: 'awaiting_payer', redirectUrl: findRedirectUrl(order) };
  if (hasFailedAuthentication(card))
    return { status: 'declined', declineReason: 'authentication_failed' };
  // PayPal captures the bank methods by itself.
  return { status: card || paypal ? 'approved' : 'processing' };
}

/** The capture decides, not the order's status: a COMPLETED order can hold a DECLINED capture. */
export function toOutcome(order) {
  const [unit] = order.purchase_units ?? [];
  const { captures = [], refunds = [] } = unit?.payments ?? {};
  const capture =
    captures.find(({ status }) => !DECLINED_STATUSES.includes(status)) ?? captures.at(-1);
  const source = order.payment_source ?? {};
  return {
    paymentId: order.id,
    orderId: capture?.custom_id ?? unit?.custom_id,
    refunds: refunds.filter(({ status }) => status === 'COMPLETED').map(toCompletedRefund),
    ...(capture ? describeCapture(capture, source) : describeUncapturedOrder(order, source)),
  };
}
