import { Eta } from 'eta';
import express, { Router } from 'express';
import { z } from 'zod';
import { normalizeDigits } from '@perron/rules/digits';
import { PAYMENT_BRAND_NAMES } from '@perron/rules/paymentMethods';
import { FEE_CENTS } from '@perron/rules/totals';
import { ApiError } from '@perron/server/ApiError';
import { renderLayout } from '@perron/server/pages/renderPage';
import { getFormatters, getTranslator } from '@perron/server/services/translation';
import { findTestCard, TEST_CARDS } from '../../testCards.js';
import { PAGE_PATH } from './provider.js';

const CARD_NUMBER_PATTERN = /^\d{12,19}$/;

const templates = new Eta({ views: import.meta.dirname, cache: true });

const answerSchema = z.object({
  action: z.enum(['approve', 'decline', 'cancel', 'lose_return']),
  cardNumber: z.string().default(TEST_CARDS.approved.number),
});

function renderSessionPage(templateName, session, data = {}) {
  const { language, paymentMethod, amountCents } = session;
  const t = getTranslator(language);
  const { formatPrice } = getFormatters(language);
  const title = amountCents
    ? t('paymentPage.pay', { price: formatPrice(amountCents) })
    : t('paymentPage.saveMethod');
  const body = templates.render(templateName, {
    t,
    title,
    session,
    methodName: PAYMENT_BRAND_NAMES[paymentMethod] ?? t('paymentMethods.card'),
    fee: formatPrice(FEE_CENTS),
    cardNumber: TEST_CARDS.approved.number,
    // No-break spaces keep the groups of digits in order in right-to-left text.
    declinedNumber: TEST_CARDS.declined.number.replaceAll(' ', '\u00a0'),
    ...data,
  });
  return renderLayout({ language, title, body });
}

function getSource({ paymentMethod }, action, digits) {
  const card = paymentMethod === 'card' && { ...findTestCard(digits), last4: digits.slice(-4) };
  const refusal = action === 'decline' && {
    declineReason: 'payment_declined',
    isSetupDeclined: true,
  };
  return { paymentMethod, ...card, ...refusal };
}

/** The stand-in's payment page. It lies outside /dev, so that a phone on the network can open it. */
export function createPageRoutes({ sessions, authorize, sendWebhook }) {
  function getSession(req) {
    if (!sessions.has(req.params.id)) throw new ApiError('not_found');
    return sessions.get(req.params.id);
  }

  function showPage(req, res) {
    const session = getSession(req);
    if (session.status !== 'awaiting_payer') return res.redirect(303, session.links.returnUrl);
    return res.send(renderSessionPage('payment', session));
  }

  async function submitAnswer(req, res) {
    const session = getSession(req);
    const { action, cardNumber } = answerSchema.parse(req.body);
    if (action === 'cancel') return res.redirect(303, session.links.cancelUrl);

    const digits = normalizeDigits(cardNumber).replace(/[\s-]/g, '');
    if (action !== 'decline' && !CARD_NUMBER_PATTERN.test(digits)) {
      return res
        .status(400)
        .send(renderSessionPage('payment', session, { cardNumber, hasError: true }));
    }

    authorize(session, getSource(session, action, digits));
    if (session.orderId) await sendWebhook(session);
    if (action === 'lose_return') return res.send(renderSessionPage('lostReturn', session));
    return res.redirect(303, session.links.returnUrl);
  }

  return Router()
    .get(`${PAGE_PATH}/:id`, showPage)
    .post(`${PAGE_PATH}/:id`, express.urlencoded(), submitAnswer);
}
