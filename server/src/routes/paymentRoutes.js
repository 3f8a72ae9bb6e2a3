import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import {
  createMethodSetup,
  deleteSavedMethod,
  receiveWebhook,
  showMethodSetup,
  showPaymentOptions,
  showSavedMethods,
} from '../controllers/paymentController.js';
import {
  cancelAndReturnToApp,
  returnToApp,
  showCardForm,
} from '../controllers/paymentPageController.js';
import { requireUser } from '../middlewares/requireUser.js';
import { allowPayPalContent, setPaymentPageHeaders } from '../middlewares/setPaymentPageHeaders.js';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../pages/public');
const FONT_DIRECTORY = path.dirname(
  fileURLToPath(import.meta.resolve('@fontsource-variable/inter/index.css')),
);

export const paymentRoutes = Router()
  .get('/api/payment-options', showPaymentOptions)
  .get('/api/payment-methods', requireUser, showSavedMethods)
  .delete('/api/payment-methods/:id', requireUser, deleteSavedMethod)
  .post('/api/payment-methods/setups', requireUser, createMethodSetup)
  .get('/api/payment-methods/setups/:id', requireUser, showMethodSetup)
  .post('/api/payments/webhook', receiveWebhook)
  .use('/pay/assets', express.static(ASSET_DIRECTORY))
  .use('/pay/fonts', express.static(FONT_DIRECTORY))
  .get('/pay/:collection/:pageToken/card', setPaymentPageHeaders, allowPayPalContent, showCardForm)
  .get('/pay/:collection/:pageToken/return', setPaymentPageHeaders, returnToApp)
  .get('/pay/:collection/:pageToken/cancel', setPaymentPageHeaders, cancelAndReturnToApp);
