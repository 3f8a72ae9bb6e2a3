import { idempotencyKeySchema, orderListSchema, orderSchema } from '@perron/rules/orders';
import { cancelUserOrder } from '../services/orders/orderCancellation.js';
import { attachTickets, listOrders } from '../services/orders/orderHistory.js';
import { getUserOrder } from '../services/orders/orderRows.js';
import { createTicketOrder } from '../services/orders/ticketOrders.js';
import { refundUserOrder } from '../services/refunds/refundRequests.js';
import { parseId } from './parseId.js';
import { serializeOrder } from './serializers/orders.js';

async function serializeWithTickets(context, order) {
  const [orderWithTickets] = await attachTickets(context, [order]);
  return serializeOrder(orderWithTickets, context.clock.now());
}

export async function postOrder(req, res) {
  const idempotencyKey = idempotencyKeySchema.parse(req.get('Idempotency-Key'));
  const request = orderSchema.parse(req.body);
  const createdOrder = await createTicketOrder(req.context, req.user, idempotencyKey, request);
  const order = await serializeWithTickets(req.context, createdOrder);
  res.status(201).json({ order, redirectUrl: order.redirectUrl });
}

export async function getOrders(req, res) {
  const { cursor } = orderListSchema.parse(req.query);
  const { orders, nextCursor } = await listOrders(req.context, req.user.id, cursor);
  const now = req.context.clock.now();
  res.json({ orders: orders.map((order) => serializeOrder(order, now)), nextCursor });
}

export async function getOrder(req, res) {
  const order = await getUserOrder(req.context.database, req.user.id, parseId(req.params.id));
  res.json({ order: await serializeWithTickets(req.context, order) });
}

export async function postCancellation(req, res) {
  const order = await cancelUserOrder(req.context, req.user.id, parseId(req.params.id));
  res.json({ order: await serializeWithTickets(req.context, order) });
}

export async function postRefund(req, res) {
  const order = await refundUserOrder(req.context, req.user.id, parseId(req.params.id));
  res.json({ order: await serializeWithTickets(req.context, order) });
}
