import { Router } from 'express';
import { idempotencyKeySchema, orderSchema } from '@perron/rules/orders';
import { getTicketStatus } from '@perron/rules/tickets';
import { ApiError } from '@perron/server/ApiError';
import { findById, requireUser } from './lookups.js';
import { createOrder } from './orders.js';

export const orderRoutes = Router();

orderRoutes.post('/api/orders', requireUser, (req, res) => {
  const { requestsByKey } = req.user;
  const key = idempotencyKeySchema.parse(req.get('Idempotency-Key'));
  const request = orderSchema.parse(req.body);
  if (!requestsByKey.has(key)) {
    requestsByKey.set(key, { request, order: createOrder(req.context, req.user, request) });
  }
  const { request: firstRequest, order } = requestsByKey.get(key);
  if (JSON.stringify(request) !== JSON.stringify(firstRequest)) {
    throw new ApiError('idempotency_conflict', { orderId: order.id });
  }
  res.status(201).json({ order, redirectUrl: order.redirectUrl });
});

orderRoutes.get('/api/orders', requireUser, ({ user }, res) => {
  res.json({ orders: user.orders, nextCursor: null });
});

orderRoutes.get('/api/orders/:id', requireUser, ({ user, params }, res) => {
  res.json({ order: findById(user.orders, params.id) });
});

orderRoutes.post('/api/orders/:id/cancel', requireUser, ({ user, params }, res) => {
  const order = findById(user.orders, params.id);
  if (order.status === 'pending') Object.assign(order, { status: 'cancelled', redirectUrl: null });
  res.json({ order });
});

orderRoutes.get('/api/tickets', requireUser, ({ context, user }, res) => {
  const tickets = user.orders
    .flatMap((order) => order.tickets)
    .map((ticket) => ({ ...ticket, status: getTicketStatus(ticket, context.clock.now()) }));
  res.json({ tickets });
});
