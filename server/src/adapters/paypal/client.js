import { addSeconds } from 'date-fns/addSeconds';
import { PaymentProviderError } from '../../services/payments/providerCalls.js';

// Below the app's own timeout of 10 s, so that the traveller gets an answer from us.
const REQUEST_TIMEOUT_MS = 8000;
const TOKEN_EXPIRY_MARGIN_SECONDS = 60;

async function fetchJson(url, options) {
  try {
    const response = await fetch(url, {
      ...options,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const text = await response.text();
    return { ok: response.ok, status: response.status, body: text ? JSON.parse(text) : {} };
  } catch (error) {
    throw new PaymentProviderError(`PayPal did not answer ${options.method} ${url.pathname}`, {
      cause: error,
    });
  }
}

export function getIssue({ body }) {
  return body.details?.[0]?.issue ?? body.name ?? body.error;
}

/** Returns the body of a successful `response`, and throws for any other. */
export function getSuccessBody(response) {
  if (response.ok) return response.body;
  const { status, body } = response;
  throw new PaymentProviderError(
    `PayPal answered ${status} ${getIssue(response)} (debug_id ${body.debug_id})`,
  );
}

export function createPayPalClient({ settings, clock }) {
  let token = null;
  let tokenRequest = null;

  async function fetchToken() {
    const credentials = Buffer.from(`${settings.paypalClientId}:${settings.paypalClientSecret}`);
    const response = await fetchJson(new URL('/v1/oauth2/token', settings.paypalApiUrl), {
      method: 'POST',
      headers: { Authorization: `Basic ${credentials.toString('base64')}` },
      body: new URLSearchParams({ grant_type: 'client_credentials' }),
    });
    const { access_token: value, expires_in: lifetimeSeconds } = getSuccessBody(response);
    return {
      value,
      expiresAt: addSeconds(clock.now(), lifetimeSeconds - TOKEN_EXPIRY_MARGIN_SECONDS),
    };
  }

  async function getAccessToken() {
    if (!token || token.expiresAt <= clock.now()) {
      // Concurrent calls share one token request.
      tokenRequest ??= fetchToken().finally(() => {
        tokenRequest = null;
      });
      token = await tokenRequest;
    }
    return token.value;
  }

  async function sendRequest(method, path, { body, rawBody, requestId }) {
    return fetchJson(new URL(path, settings.paypalApiUrl), {
      method,
      headers: {
        Authorization: `Bearer ${await getAccessToken()}`,
        'Content-Type': 'application/json',
        Prefer: 'return=representation',
        ...(requestId && { 'PayPal-Request-Id': requestId }),
      },
      body: rawBody ?? JSON.stringify(body),
    });
  }

  return {
    /** Returns `{ ok, status, body }`. `options` are `requestId`, and `body` or `rawBody`. */
    async request(method, path, options = {}) {
      const response = await sendRequest(method, path, options);
      if (response.status !== 401) return response;
      token = null;
      return sendRequest(method, path, options);
    },
  };
}
