import { min } from 'date-fns/min';
import { getSaleError } from '@perron/rules/orders';
import { getTicketStatus } from '@perron/rules/tickets';
import { orders } from '@perron/server/models/orders';
import { findOrCreateUser } from '@perron/server/services/accounts/users';
import { listTicketOrders } from '@perron/server/services/orders/orderHistory';
import { quoteOrder } from '@perron/server/services/orders/orderQuotes';
import { syncPayment } from '@perron/server/services/orders/payments';
import {
  listSavedMethods,
  storeSavedMethod,
  toOrderColumns,
} from '@perron/server/services/paymentMethods/savedMethods';
import { searchJourneys } from '@perron/server/services/planning/journeys';
import { FAMILY_LOGIN } from '../../logins.js';
import { createSavedMethod } from './vault.js';

export const SAMPLE_TRIP_QUERY = {
  from: { label: 'Amsterdam Centraal', lat: 52.3789, lon: 4.9003, stopId: null },
  to: { label: 'Utrecht Centraal', lat: 52.0894, lon: 5.11, stopId: null },
  timeMode: 'depart',
  preference: 'fastest',
  wheelchair: false,
};

async function findOrSaveCard(context, user) {
  if ((await listSavedMethods(context, user.id)).length === 0) {
    const card = createSavedMethod({ paymentMethod: 'card', last4: '4242' });
    await storeSavedMethod(context, context.database, user.id, card);
  }
  return (await listSavedMethods(context, user.id))[0];
}

async function hasActiveTicket(context, user) {
  const tickets = (await listTicketOrders(context, user.id)).flatMap((order) => order.tickets);
  return tickets.some((ticket) => getTicketStatus(ticket, context.clock.now()) === 'active');
}

async function buyActiveTicket(context, user, savedMethod) {
  const now = context.clock.now();
  const { journeys } = await searchJourneys(context, {
    ...SAMPLE_TRIP_QUERY,
    time: now.toISOString(),
  });
  const [journey] = journeys
    .filter((candidate) => !getSaleError(candidate, now))
    .sort((first, second) => Date.parse(first.arriveAt) - Date.parse(second.arriveAt));
  // A feed other than the sample may not serve this trip.
  if (!journey) return;

  const request = {
    journeyId: journey.id,
    includeSelf: true,
    companionIds: [],
    expectedTotalCents: journey.priceCents,
  };
  const quote = await quoteOrder(context, { ...user, birthDate: null }, request);
  const [order] = await context.database
    .insert(orders)
    .values({
      ...quote,
      ...toOrderColumns(savedMethod),
      userId: user.id,
      kind: 'tickets',
      // At night the next train is hours away, and the ticket must still be active.
      validFrom: min([quote.validFrom, now]),
      createdAt: now,
      paymentCheckDueAt: now,
    })
    .returning();
  await syncPayment(context, order);
}

/** Gives the family login its saved card and an active ticket, unless it has them. */
export async function seedPurchases(context) {
  const user = await findOrCreateUser(context, { email: FAMILY_LOGIN.email });
  const savedMethod = await findOrSaveCard(context, user);
  if (!(await hasActiveTicket(context, user))) await buyActiveTicket(context, user, savedMethod);
}
