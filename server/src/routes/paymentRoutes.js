import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import * as payments from '../controllers/paymentController.js';
import * as pages from '../controllers/paymentPageController.js';
import { requireUser } from '../middlewares/requireUser.js';
import { allowPayPalContent, setPaymentPageHeaders } from '../middlewares/setPaymentPageHeaders.js';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../pages/public');
const FONT_DIRECTORY = path.dirname(
  fileURLToPath(import.meta.resolve('@fontsource-variable/inter/index.css')),
);

export const paymentRoutes = Router();

paymentRoutes.get('/api/payment-options', payments.getPaymentOptions);
paymentRoutes.get('/api/payment-methods', requireUser, payments.getSavedMethods);
paymentRoutes.delete('/api/payment-methods/:id', requireUser, payments.deleteSavedMethod);
paymentRoutes.post('/api/payment-methods/setups', requireUser, payments.postMethodSetup);
paymentRoutes.get('/api/payment-methods/setups/:id', requireUser, payments.getMethodSetup);
paymentRoutes.post('/api/payments/webhook', payments.postWebhook);

paymentRoutes.use('/pay/assets', express.static(ASSET_DIRECTORY));
paymentRoutes.use('/pay/fonts', express.static(FONT_DIRECTORY));
paymentRoutes.use('/pay', setPaymentPageHeaders);
paymentRoutes.get('/pay/:collection/:pageToken/card', allowPayPalContent, pages.showCardForm);
paymentRoutes.get('/pay/:collection/:pageToken/return', pages.returnToApp);
paymentRoutes.get('/pay/:collection/:pageToken/cancel', pages.cancelAndReturnToApp);
