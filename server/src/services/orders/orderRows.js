import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../ApiError.js';
import { orders } from '../../models/orders.js';
import { paymentEvents } from '../../models/paymentEvents.js';

export async function findOrder(database, condition) {
  const [order] = await database.select().from(orders).where(condition);
  return order ?? null;
}

export async function getOrder(database, condition) {
  const order = await findOrder(database, condition);
  if (!order) throw new ApiError('not_found');
  return order;
}

export function getUserOrder(database, userId, orderId) {
  return getOrder(database, and(eq(orders.id, orderId), eq(orders.userId, userId)));
}

/** Every change to an order, its tickets or its refunds takes this lock first. */
export async function lockOrder(transaction, orderId) {
  const [order] = await transaction
    .select()
    .from(orders)
    .where(eq(orders.id, orderId))
    .for('update');
  if (!order) throw new ApiError('not_found');
  return order;
}

export async function updateOrder(transaction, orderId, changes) {
  const [order] = await transaction
    .update(orders)
    .set(changes)
    .where(eq(orders.id, orderId))
    .returning();
  return order;
}

/** Appends `event`, which is `{ type, amountCents, detail }`, to the order's timeline. */
export async function recordEvent({ clock }, transaction, orderId, event) {
  await transaction.insert(paymentEvents).values({ ...event, orderId, createdAt: clock.now() });
}
