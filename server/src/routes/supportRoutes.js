import { Router } from 'express';
import * as support from '../controllers/supportController.js';
import { requireUser } from '../middlewares/requireUser.js';

export const supportRoutes = Router();

supportRoutes.get('/api/support/hours', support.getHours);
supportRoutes.get('/api/support/messages', requireUser, support.getMessages);
supportRoutes.post('/api/support/messages', requireUser, support.postMessage);
supportRoutes.get('/api/support/unread', requireUser, support.getUnreadCount);
supportRoutes.post('/api/support/read-receipts', requireUser, support.postReadReceipt);
