import { idempotencyKeySchema, orderListSchema, orderSchema } from '@perron/rules/orders';
import { cancelUserOrder } from '../services/orders/orderCancellation.js';
import { attachTickets, listOrders } from '../services/orders/orderHistory.js';
import { getUserOrder } from '../services/orders/orderRows.js';
import { createTicketOrder } from '../services/orders/ticketOrders.js';
import { refundUserOrder } from '../services/refunds/refundRequests.js';
import { toOrderJson } from './orderJson.js';
import { parseId } from './parseId.js';

async function loadOrderJson(context, order) {
  const [orderWithTickets] = await attachTickets(context, [order]);
  return toOrderJson(orderWithTickets, context.clock.now());
}

export async function createOrder(req, res) {
  const idempotencyKey = idempotencyKeySchema.parse(req.get('Idempotency-Key'));
  const request = orderSchema.parse(req.body);
  const createdOrder = await createTicketOrder(req.context, req.user, idempotencyKey, request);
  const order = await loadOrderJson(req.context, createdOrder);
  res.status(201).json({ order, redirectUrl: order.redirectUrl });
}

export async function showOrders(req, res) {
  const { cursor } = orderListSchema.parse(req.query);
  const { orders, nextCursor } = await listOrders(req.context, req.user.id, cursor);
  const now = req.context.clock.now();
  res.json({ orders: orders.map((order) => toOrderJson(order, now)), nextCursor });
}

export async function showOrder(req, res) {
  const order = await getUserOrder(req.context.database, req.user.id, parseId(req.params.id));
  res.json({ order: await loadOrderJson(req.context, order) });
}

export async function cancelOrder(req, res) {
  const order = await cancelUserOrder(req.context, req.user.id, parseId(req.params.id));
  res.json({ order: await loadOrderJson(req.context, order) });
}

export async function refundOrder(req, res) {
  const order = await refundUserOrder(req.context, req.user.id, parseId(req.params.id));
  res.json({ order: await loadOrderJson(req.context, order) });
}
