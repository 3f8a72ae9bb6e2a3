import { getOperators } from '@perron/rules/orderJourneys';
import { getTicketStatus } from '@perron/rules/tickets';

/** Returns the API shape of each ticket of `order`. */
export function serializeTickets(order, now) {
  const { operatorNames } = getOperators(order.journey);
  return order.tickets.map((ticket) => ({
    id: ticket.id,
    orderId: order.id,
    reference: `${order.reference}-${ticket.position}`,
    travellerName: ticket.travellerName,
    fareClass: ticket.fareClass,
    priceCents: ticket.priceCents,
    operatorIds: ticket.operatorIds,
    operatorNames,
    validFrom: ticket.validFrom,
    validUntil: ticket.validUntil,
    qrPayload: ticket.qrPayload,
    status: getTicketStatus(ticket, now),
    journeyId: order.journeyId,
    journey: order.journey,
  }));
}

export function serializeOrder(order, now) {
  return {
    id: order.id,
    reference: order.reference,
    userId: order.userId,
    kind: order.kind,
    status: order.status,
    journeyId: order.journeyId,
    swipeTripId: order.swipeTripId,
    journey: order.journey,
    travellers: order.travellers,
    totalCents: order.totalCents,
    feeCents: order.feeCents,
    refundedCents: order.refundedCents,
    paymentMethod: order.paymentMethod,
    cardLast4: order.cardLast4,
    paymentIntentId: order.paymentIntentId,
    failureReason: order.failureReason,
    validFrom: order.validFrom,
    validUntil: order.validUntil,
    createdAt: order.createdAt,
    paidAt: order.paidAt,
    redirectUrl: order.status === 'pending' ? order.redirectUrl : null,
    tickets: serializeTickets(order, now),
  };
}
