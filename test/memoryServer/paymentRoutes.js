import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { findTestCard, TEST_CARDS } from '@perron/dev/testCards';
import {
  methodSetupSchema,
  MINIMUM_CENTS,
  PAYMENT_METHODS,
  SAVABLE_PAYMENT_METHODS,
} from '@perron/rules/paymentMethods';
import { requireUser } from './lookups.js';

/** Returns a redirect URL. Posting a card to it calls `onAnswer({ last4, declineReason })`. */
export function createPaymentPage(context, onAnswer) {
  const id = randomUUID();
  context.paymentHandlersById.set(id, onAnswer);
  return `${context.url}/pay/${id}`;
}

export const paymentRoutes = Router();

paymentRoutes.post('/pay/:id', ({ context, params, body }, res) => {
  const digits = (body.cardNumber ?? TEST_CARDS.approved.number).replaceAll(' ', '');
  const onAnswer = context.paymentHandlersById.get(params.id);
  onAnswer({ last4: digits.slice(-4), declineReason: findTestCard(digits)?.declineReason });
  res.sendStatus(204);
});

paymentRoutes.get('/api/payment-options', (_req, res) => {
  const options = PAYMENT_METHODS.map((paymentMethod) => ({
    paymentMethod,
    minimumCents: MINIMUM_CENTS[paymentMethod],
    canBeSaved: SAVABLE_PAYMENT_METHODS.includes(paymentMethod),
  }));
  res.json({ options });
});

paymentRoutes.get('/api/payment-methods', requireUser, ({ user }, res) => {
  res.json({ paymentMethods: user.savedMethods });
});

paymentRoutes.post('/api/payment-methods/setups', requireUser, ({ context, user, body }, res) => {
  const { paymentMethod } = methodSetupSchema.parse(body);
  const id = randomUUID();
  const redirectUrl = createPaymentPage(context, ({ last4 }) => {
    user.savedMethods.unshift({
      id,
      paymentMethod,
      brand: 'Visa',
      last4,
      createdAt: context.clock.now(),
    });
  });
  res.status(201).json({ setup: { id, status: 'pending' }, redirectUrl });
});
