import { methodSetupSchema } from '@perron/rules/paymentMethods';
import { ApiError } from '../ApiError.js';
import { removeSavedMethod } from '../services/paymentMethods/methodRemoval.js';
import { getUserMethodSetup, startMethodSetup } from '../services/paymentMethods/methodSetups.js';
import { listSavedMethods } from '../services/paymentMethods/savedMethods.js';
import { listPaymentOptions } from '../services/payments/paymentOptions.js';
import { handleWebhook } from '../services/payments/webhooks.js';
import { parseId } from './parseId.js';

function toSavedMethodJson({ id, paymentMethod, brand, last4, createdAt }) {
  return { id, paymentMethod, brand, last4, createdAt };
}

export function showPaymentOptions(req, res) {
  res.json({ options: listPaymentOptions(req.context) });
}

export async function showSavedMethods(req, res) {
  const savedMethods = await listSavedMethods(req.context, req.user.id);
  res.json({ paymentMethods: savedMethods.map(toSavedMethodJson) });
}

export async function deleteSavedMethod(req, res) {
  await removeSavedMethod(req.context, req.user.id, parseId(req.params.id));
  res.sendStatus(204);
}

export async function createMethodSetup(req, res) {
  const request = methodSetupSchema.parse(req.body);
  const { setup, redirectUrl } = await startMethodSetup(req.context, req.user, request);
  res.status(201).json({ setup: { id: setup.id, status: setup.status }, redirectUrl });
}

export async function showMethodSetup(req, res) {
  const { id, status } = await getUserMethodSetup(req.context, req.user.id, parseId(req.params.id));
  res.json({ setup: { id, status } });
}

export async function receiveWebhook(req, res) {
  if (!req.is('json') || !req.rawBody?.length) throw new ApiError('invalid_request');
  await handleWebhook(req.context, { headers: req.headers, rawBody: req.rawBody.toString() });
  res.sendStatus(204);
}
