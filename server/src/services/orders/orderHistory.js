import { and, desc, eq, gt, inArray, isNotNull, lt, lte } from 'drizzle-orm';
import { fetchPage } from '../../database/pagination.js';
import { orders } from '../../models/orders.js';
import { tickets } from '../../models/tickets.js';
import { extendIfDelayed } from '../tickets/ticketExtension.js';

const PAGE_SIZE = 30;

function listTickets(database, orderIds) {
  return database
    .select()
    .from(tickets)
    .where(inArray(tickets.orderId, orderIds))
    .orderBy(tickets.position);
}

/** Returns `orderRows`, each with its `tickets`. */
export async function attachTickets({ database }, orderRows) {
  const paidOrderIds = orderRows.filter((order) => order.paidAt).map((order) => order.id);
  const ticketRows = paidOrderIds.length > 0 ? await listTickets(database, paidOrderIds) : [];
  return orderRows.map((order) => ({
    ...order,
    tickets: ticketRows.filter((ticket) => ticket.orderId === order.id),
  }));
}

/** Returns a page of the user's orders, newest first. `cursor` is an earlier `nextCursor`. */
export async function listOrders(context, userId, cursor) {
  const query = context.database
    .select()
    .from(orders)
    .where(and(eq(orders.userId, userId), cursor && lt(orders.number, cursor)))
    .orderBy(desc(orders.number));
  const { rows, nextCursor } = await fetchPage(query, PAGE_SIZE, (order) => String(order.number));
  return { orders: await attachTickets(context, rows), nextCursor };
}

/** Returns the orders with tickets that have not expired, and the latest past ones. */
export async function listTicketOrders(context, userId) {
  const now = context.clock.now();
  const selectOrders = (condition) =>
    context.database
      .select()
      .from(orders)
      .where(and(eq(orders.userId, userId), isNotNull(orders.paidAt), condition))
      .orderBy(desc(orders.validUntil));

  const currentOrders = await selectOrders(gt(orders.validUntil, now));
  const pastOrders = await selectOrders(lte(orders.validUntil, now)).limit(PAGE_SIZE);
  for (const order of currentOrders) await extendIfDelayed(context, order);
  return attachTickets(context, [...currentOrders, ...pastOrders]);
}
