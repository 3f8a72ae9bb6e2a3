import { ApiError } from '../ApiError.js';
import { renderPage } from '../pages/renderPage.js';
import {
  getPaymentPage,
  handleBrowserReturn,
  PAGE_COLLECTIONS,
} from '../services/payments/browserReturns.js';
import { getFormatters, getTranslator } from '../services/translation.js';
import { parseId } from './parseId.js';

function parsePageAddress({ collection, pageToken }) {
  if (!PAGE_COLLECTIONS.includes(collection)) throw new ApiError('not_found');
  return { collection, pageToken: parseId(pageToken) };
}

/** A page rather than a redirect, because Android may open a deep link only after a tap. */
function forwardToApp(res, { language, appLink }) {
  const title = getTranslator(language)('paymentPage.backToApp');
  res.set('Refresh', `0; url=${appLink}`).send(renderPage('return', { language, title, appLink }));
}

function getCardFormTitle({ language, attempt }, collection) {
  const t = getTranslator(language);
  if (collection === 'setups') return t('paymentPage.saveMethod');
  return t('paymentPage.pay', { price: getFormatters(language).formatPrice(attempt.totalCents) });
}

export async function showCardForm(req, res) {
  const { cardForm } = req.context.paymentProvider;
  if (!cardForm) throw new ApiError('not_found');

  const address = parsePageAddress(req.params);
  const page = await getPaymentPage(req.context, address);
  if (!page.isOpen) {
    forwardToApp(res, page);
    return;
  }
  const title = getCardFormTitle(page, address.collection);
  res.send(renderPage('cardForm', { ...page, ...address, ...cardForm, title }));
}

export async function returnToApp(req, res) {
  forwardToApp(res, await handleBrowserReturn(req.context, parsePageAddress(req.params)));
}

export async function cancelAndReturnToApp(req, res) {
  const address = parsePageAddress(req.params);
  forwardToApp(res, await handleBrowserReturn(req.context, { ...address, isCancellation: true }));
}
