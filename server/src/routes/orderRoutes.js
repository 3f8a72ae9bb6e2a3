import { Router } from 'express';
import {
  cancelOrder,
  createOrder,
  refundOrder,
  showOrder,
  showOrders,
} from '../controllers/orderController.js';
import { showPublicKeys, showRevocations, showTickets } from '../controllers/ticketController.js';
import { requireUser } from '../middlewares/requireUser.js';

export const orderRoutes = Router()
  .post('/api/orders', requireUser, createOrder)
  .get('/api/orders', requireUser, showOrders)
  .get('/api/orders/:id', requireUser, showOrder)
  .post('/api/orders/:id/cancel', requireUser, cancelOrder)
  .post('/api/orders/:id/refund', requireUser, refundOrder)
  .get('/api/tickets', requireUser, showTickets)
  .get('/api/inspection/keys', showPublicKeys)
  .get('/api/inspection/revocations', showRevocations);
