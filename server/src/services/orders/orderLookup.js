import { desc, eq, or } from 'drizzle-orm';
import { z } from 'zod';
import { orders } from '../../models/orders.js';
import { paymentEvents } from '../../models/paymentEvents.js';
import { refunds } from '../../models/refunds.js';
import { users } from '../../models/users.js';
import { findUser } from '../accounts/users.js';
import { attachTickets } from './orderHistory.js';
import { getOrder } from './orderRows.js';

const MAX_RESULT_COUNT = 50;
const LATEST_ORDER_COUNT = 10;
// An order reference, with or without its prefix, optionally followed by a ticket's position.
const REFERENCE_PATTERN = /^(?:prn-?)?(\d{1,15})(?:-\d)?$/;

/** \p{Cf} covers the direction marks that come along when copying from right-to-left mail. */
export function normalizeSearchText(text) {
  return text.replace(/[\s\p{Cf}]/gu, '').toLowerCase();
}

function getSearchCondition(text) {
  const query = normalizeSearchText(text);
  if (z.guid().safeParse(query).success)
    return or(eq(orders.id, query), eq(orders.swipeTripId, query));
  const [, number] = REFERENCE_PATTERN.exec(query) ?? [];
  return number ? eq(orders.number, Number(number)) : eq(users.email, query);
}

function selectOrdersWithEmail(database) {
  return database
    .select({ order: orders, email: users.email })
    .from(orders)
    .leftJoin(users, eq(users.id, orders.userId));
}

export function listLatestOrders({ database }) {
  return selectOrdersWithEmail(database).orderBy(desc(orders.number)).limit(LATEST_ORDER_COUNT);
}

/** `text` is an order id, an order or ticket reference, a swipe trip id or an email address. */
export function findOrders({ database }, text) {
  return selectOrdersWithEmail(database)
    .where(getSearchCondition(text))
    .orderBy(desc(orders.createdAt), desc(orders.number))
    .limit(MAX_RESULT_COUNT);
}

/** Returns the order with its user (null once deleted), tickets, timeline and refunds. */
export async function getOrderRecord(context, orderId) {
  const { database } = context;
  const order = await getOrder(database, eq(orders.id, orderId));
  const user = await findUser(database, order.userId);
  const [{ tickets }] = await attachTickets(context, [order]);
  return {
    order,
    user,
    tickets,
    events: await database
      .select()
      .from(paymentEvents)
      .where(eq(paymentEvents.orderId, orderId))
      .orderBy(paymentEvents.id),
    refunds: await database
      .select()
      .from(refunds)
      .where(eq(refunds.orderId, orderId))
      .orderBy(refunds.createdAt),
  };
}
