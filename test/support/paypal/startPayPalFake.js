import assert from 'node:assert/strict';
import express from 'express';
import { closeHttpServer, startHttpServer } from '@perron/server/lifecycle';
import { createCheckout } from './checkout.js';
import { createEventLog } from './events.js';
import { createRequestValidator } from './openApi.js';
import { createRefunds } from './refunds.js';
import { createId } from './resources.js';
import { createVault } from './vault.js';

const CREDENTIALS = {
  PAYPAL_CLIENT_ID: 'client',
  PAYPAL_CLIENT_SECRET: 'secret',
  PAYPAL_WEBHOOK_ID: 'WEBHOOK1',
};
const BASIC_AUTHORIZATION = `Basic ${btoa(`${CREDENTIALS.PAYPAL_CLIENT_ID}:${CREDENTIALS.PAYPAL_CLIENT_SECRET}`)}`;
export const TOKEN_LIFETIME_SECONDS = 32_400;

function listOperations({ events, vault, checkout, refunds }) {
  return [
    ['post', '/v2/checkout/orders', checkout.createOrder],
    ['get', '/v2/checkout/orders/:id', checkout.getOrder],
    ['post', '/v2/checkout/orders/:id/capture', checkout.captureOrder],
    ['post', '/v2/payments/captures/:capture_id/refund', refunds.refundCapture],
    ['get', '/v2/payments/refunds/:refund_id', refunds.getRefund],
    ['post', '/v3/vault/setup-tokens', vault.createSetupToken],
    ['get', '/v3/vault/setup-tokens/:id', vault.getSetupToken],
    ['post', '/v3/vault/payment-tokens', vault.createPaymentToken],
    ['delete', '/v3/vault/payment-tokens/:id', vault.deletePaymentToken],
    ['post', '/v1/notifications/verify-webhook-signature', events.verifySignature],
  ];
}

function createAuthenticatedApp(accessTokens) {
  const app = express();
  app.post('/v1/oauth2/token', (req, res) => {
    if (req.get('Authorization') !== BASIC_AUTHORIZATION)
      return res.status(401).json({ error: 'invalid_client' });
    const token = createId();
    accessTokens.add(`Bearer ${token}`);
    return res.json({ access_token: token, expires_in: TOKEN_LIFETIME_SECONDS });
  });
  app.use((req, res, next) =>
    accessTokens.has(req.get('Authorization'))
      ? next()
      : res.status(401).json({ error: 'invalid_token' }),
  );
  return app.use(
    express.json({ verify: (req, _res, buffer) => (req.rawBody = buffer.toString()) }),
  );
}

/**
 * Starts a local fake of PayPal's REST API. If PAYPAL_OPENAPI_DIRECTORY names PayPal's OpenAPI
 * files, each request is checked against them, and `close` fails on any violation.
 */
export async function startPayPalFake() {
  const openApiDirectory = process.env.PAYPAL_OPENAPI_DIRECTORY;
  const validateRequest = openApiDirectory ? createRequestValidator(openApiDirectory) : () => [];
  const events = createEventLog(CREDENTIALS.PAYPAL_WEBHOOK_ID);
  const vault = createVault();
  const checkout = createCheckout({ events, vault });
  const parts = { events, vault, checkout, refunds: createRefunds({ events, checkout }) };
  const accessTokens = new Set();
  const responsesByRequestId = new Map();
  const interceptors = new Map();
  const violations = new Set();

  function handleOnce(handleRequest, req) {
    const requestId = req.get('PayPal-Request-Id');
    if (!requestId) return handleRequest(req);
    if (!responsesByRequestId.has(requestId))
      responsesByRequestId.set(requestId, handleRequest(req));
    return responsesByRequestId.get(requestId);
  }

  const app = createAuthenticatedApp(accessTokens);
  for (const [method, path, handleRequest] of listOperations(parts)) {
    app[method](path, async (req, res) => {
      for (const error of validateRequest(req)) violations.add(`${method} ${path}: ${error}`);
      const proceed = () => handleOnce(handleRequest, req);
      const interceptor = interceptors.get(handleRequest.name);
      const { status, body } = await (interceptor ? interceptor(proceed) : proceed());
      res.status(status).json(body);
    });
  }
  const httpServer = await startHttpServer(app, { host: '127.0.0.1', port: 0 });

  return {
    ...parts,
    accessTokens,
    /** Maps an operation's name, such as 'createOrder', to `(proceed) => ({ status, body })`. */
    interceptors,
    environment: {
      ...CREDENTIALS,
      PAYPAL_API_URL: `http://127.0.0.1:${httpServer.address().port}`,
    },
    async close() {
      await closeHttpServer(httpServer);
      assert.deepEqual([...violations], [], "Requests violate PayPal's OpenAPI files");
    },
  };
}
