import { Router } from 'express';
import * as orders from '../controllers/orderController.js';
import * as tickets from '../controllers/ticketController.js';
import { requireUser } from '../middlewares/requireUser.js';

export const orderRoutes = Router();

orderRoutes.post('/api/orders', requireUser, orders.postOrder);
orderRoutes.get('/api/orders', requireUser, orders.getOrders);
orderRoutes.get('/api/orders/:id', requireUser, orders.getOrder);
orderRoutes.post('/api/orders/:id/cancel', requireUser, orders.postCancellation);
orderRoutes.post('/api/orders/:id/refund', requireUser, orders.postRefund);

orderRoutes.get('/api/tickets', requireUser, tickets.getTickets);
orderRoutes.get('/api/inspection/keys', tickets.getPublicKeys);
orderRoutes.get('/api/inspection/revocations', tickets.getRevocations);
