import { getSuccessBody } from './client.js';
import { hasFailedAuthentication } from './orderOutcomes.js';
import {
  EXPERIENCE_DEFAULTS,
  findRedirectUrl,
  toLocale,
  toRedirectUrls,
  toSavedMethod,
  WALLET_VAULT_OPTIONS,
} from './resources.js';

const SETUP_TOKENS_PATH = '/v3/vault/setup-tokens';
const PAYMENT_TOKENS_PATH = '/v3/vault/payment-tokens';
// A setup token that we have already exchanged gives the same payment token for its request id.
const APPROVED_STATUSES = ['APPROVED', 'VAULTED', 'TOKENIZED'];

function buildSetupSource({ paymentMethod, language, links }) {
  const experience = { ...toRedirectUrls(links), locale: toLocale(language) };
  if (paymentMethod === 'card') {
    return { card: { verification_method: 'SCA_WHEN_REQUIRED', experience_context: experience } };
  }
  return {
    paypal: {
      ...WALLET_VAULT_OPTIONS,
      experience_context: { ...EXPERIENCE_DEFAULTS, ...experience },
    },
  };
}

export async function createMethodSetup(client, setup) {
  const response = await client.request('POST', SETUP_TOKENS_PATH, {
    requestId: setup.requestId,
    body: {
      payment_source: buildSetupSource(setup),
      ...(setup.customerId && { customer: { id: setup.customerId } }),
    },
  });
  const setupToken = getSuccessBody(response);
  const redirectUrl =
    setup.paymentMethod === 'card' ? setup.links.cardFormUrl : findRedirectUrl(setupToken);
  return { id: setupToken.id, redirectUrl };
}

async function createPaymentToken(client, setupId) {
  const response = await client.request('POST', PAYMENT_TOKENS_PATH, {
    requestId: `token-${setupId}`,
    body: { payment_source: { token: { id: setupId, type: 'SETUP_TOKEN' } } },
  });
  if (response.status === 422) return { status: 'failed' };
  const paymentToken = getSuccessBody(response);
  return {
    status: 'saved',
    savedMethod: toSavedMethod(paymentToken, paymentToken.payment_source.card),
  };
}

export async function completeMethodSetup(client, setupId) {
  const response = await client.request('GET', `${SETUP_TOKENS_PATH}/${setupId}`);
  const setupToken = getSuccessBody(response);
  if (!APPROVED_STATUSES.includes(setupToken.status)) return { status: 'pending' };
  if (hasFailedAuthentication(setupToken.payment_source?.card)) return { status: 'failed' };
  return createPaymentToken(client, setupId);
}

export async function deleteSavedMethod(client, token) {
  const response = await client.request('DELETE', `${PAYMENT_TOKENS_PATH}/${token}`);
  if (response.status !== 404) getSuccessBody(response);
}
