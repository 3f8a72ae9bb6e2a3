import { getAutoCloseTime } from '@perron/rules/swipe';
import { isUnpaid } from '../../services/swipe/trips.js';
import { signQrPayload } from '../../services/tickets/qrPayloads.js';

function signTrip(context, trip) {
  return signQrPayload(context, {
    kind: 'swipe',
    id: trip.id,
    validFrom: trip.startedAt,
    validUntil: getAutoCloseTime(trip),
    from: trip.startStop.label,
    to: '',
    fareClass: trip.fareClass,
    operatorIds: [trip.operatorId],
  });
}

function serializePayment(order) {
  const { reference, paymentMethod, cardLast4, totalCents, feeCents, refundedCents } = order;
  const status = isUnpaid(order) ? 'unpaid' : order.status;
  return { status, reference, paymentMethod, cardLast4, totalCents, feeCents, refundedCents };
}

export function serializeSwipeTrip(context, { trip, order }) {
  const { isUnverified, mailDueAt, ...publicFields } = trip;
  return {
    ...publicFields,
    qrPayload: trip.status === 'in_progress' ? signTrip(context, trip) : null,
    payment: order ? serializePayment(order) : null,
  };
}
