import { methodSetupSchema } from '@perron/rules/paymentMethods';
import { ApiError } from '../ApiError.js';
import { removeSavedMethod } from '../services/paymentMethods/methodRemoval.js';
import { getUserMethodSetup, startMethodSetup } from '../services/paymentMethods/methodSetups.js';
import { listSavedMethods } from '../services/paymentMethods/savedMethods.js';
import { listPaymentOptions } from '../services/payments/paymentOptions.js';
import { handleWebhook } from '../services/payments/webhooks.js';
import { parseId } from './parseId.js';

function serializeSavedMethod({ id, paymentMethod, brand, last4, createdAt }) {
  return { id, paymentMethod, brand, last4, createdAt };
}

export function getPaymentOptions(req, res) {
  res.json({ options: listPaymentOptions(req.context) });
}

export async function getSavedMethods(req, res) {
  const savedMethods = await listSavedMethods(req.context, req.user.id);
  res.json({ paymentMethods: savedMethods.map(serializeSavedMethod) });
}

export async function deleteSavedMethod(req, res) {
  await removeSavedMethod(req.context, req.user.id, parseId(req.params.id));
  res.sendStatus(204);
}

export async function postMethodSetup(req, res) {
  const request = methodSetupSchema.parse(req.body);
  const { setup, redirectUrl } = await startMethodSetup(req.context, req.user, request);
  res.status(201).json({ setup: { id: setup.id, status: setup.status }, redirectUrl });
}

export async function getMethodSetup(req, res) {
  const { id, status } = await getUserMethodSetup(req.context, req.user.id, parseId(req.params.id));
  res.json({ setup: { id, status } });
}

export async function postWebhook(req, res) {
  if (!req.is('json') || !req.rawBody?.length) throw new ApiError('invalid_request');
  await handleWebhook(req.context, { headers: req.headers, rawBody: req.rawBody.toString() });
  // The provider sends every traveller's events from a few addresses, so only forged ones count.
  await req.releaseRateLimit();
  res.sendStatus(204);
}
