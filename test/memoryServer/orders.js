import { randomInt, randomUUID } from 'node:crypto';
import { getOperators, summarizeJourney } from '@perron/rules/orderJourneys';
import { getSaleError } from '@perron/rules/orders';
import { getTicketStatus, getTicketValidity } from '@perron/rules/tickets';
import { needsTicket, priceOrder } from '@perron/rules/totals';
import { ApiError } from '@perron/server/ApiError';
import { FARES, JOURNEYS } from './fixedData.js';
import { findById } from './lookups.js';
import { createPaymentPage } from './paymentRoutes.js';

function issueTickets(order, now) {
  return order.travellers.filter(needsTicket).map(({ name, fareClass, priceCents }, index) => ({
    id: randomUUID(),
    orderId: order.id,
    reference: `${order.reference}-${index + 1}`,
    travellerName: name,
    fareClass,
    priceCents,
    ...getOperators(order.journey),
    validFrom: order.validFrom,
    validUntil: order.validUntil,
    qrPayload: `unsigned|${order.id}|${index}`,
    status: getTicketStatus(order, now),
    journeyId: order.journeyId,
    journey: order.journey,
  }));
}

function settleOrder(context, order, { last4, declineReason }) {
  if (order.status !== 'pending') return;
  const now = context.clock.now();
  const outcome = declineReason
    ? { status: 'failed', failureReason: declineReason }
    : { status: 'paid', paidAt: now, cardLast4: last4, tickets: issueTickets(order, now) };
  Object.assign(order, outcome, { redirectUrl: null });
}

function priceRequest(user, journey, { includeSelf, companionIds, expectedTotalCents }) {
  const self = { name: user.profile.displayName, birthDate: user.profile.birthDate };
  const companions = companionIds.map((id) => findById(user.companions, id));
  const price = priceOrder(
    journey,
    includeSelf ? [self, ...companions] : companions,
    FARES.classMultipliers,
  );
  if (price.ticketCount === 0) throw new ApiError('no_paying_traveller');
  if (price.totalCents !== expectedTotalCents) {
    throw new ApiError('price_changed', { totalCents: price.totalCents });
  }
  return price;
}

export function createOrder(context, user, request) {
  const journey = findById(JOURNEYS, request.journeyId, 'journey_invalid');
  const saleError = getSaleError(journey, context.clock.now());
  if (saleError) throw new ApiError(saleError);
  const { travellers, totalCents, feeCents } = priceRequest(user, journey, request);

  const order = {
    id: randomUUID(),
    reference: `PRN-${randomInt(10_000, 100_000)}`,
    userId: user.profile.id,
    kind: 'tickets',
    status: 'pending',
    journeyId: journey.id,
    swipeTripId: null,
    journey: summarizeJourney(journey),
    travellers: travellers.map(({ name, fareClass, priceCents }) => ({
      name,
      fareClass,
      priceCents,
    })),
    totalCents,
    feeCents,
    refundedCents: 0,
    paymentMethod: request.paymentMethod,
    cardLast4: null,
    paymentIntentId: randomUUID(),
    failureReason: null,
    ...getTicketValidity(journey),
    createdAt: context.clock.now(),
    paidAt: null,
    redirectUrl: createPaymentPage(context, (answer) => settleOrder(context, order, answer)),
    tickets: [],
  };
  if (request.savedMethodId) {
    settleOrder(context, order, findById(user.savedMethods, request.savedMethodId));
  }
  user.orders.unshift(order);
  return order;
}
