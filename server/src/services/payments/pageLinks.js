import { addMinutes } from 'date-fns/addMinutes';
import { ApiError } from '../../ApiError.js';

const PAYMENT_TIMEOUT_MINUTES = 30;

/** Whether the payer's time to complete `attempt`, an order or a method setup, is over. */
export function hasTimedOut(attempt, now) {
  return now >= addMinutes(attempt.createdAt, PAYMENT_TIMEOUT_MINUTES);
}

/** Returns the addresses of our pages for one row of `collection`: 'orders' or 'setups'. */
export function getPageLinks({ settings }, collection, pageToken) {
  const baseUrl = `${settings.publicUrl}/pay/${collection}/${pageToken}`;
  return {
    cardFormUrl: `${baseUrl}/card`,
    returnUrl: `${baseUrl}/return`,
    cancelUrl: `${baseUrl}/cancel`,
  };
}

/** The return page forwards to `returnUrl`, so anything but our own would be an open redirect. */
export function assertAllowedReturnUrl({ settings }, returnUrl) {
  if (!returnUrl) return;
  const { protocol, origin } = new URL(returnUrl);
  const allowedOrigins = [new URL(settings.publicUrl).origin, ...settings.extraReturnOrigins];
  if (protocol !== `${settings.appLinkScheme}:` && !allowedOrigins.includes(origin)) {
    const message = 'returnUrl must be a link into the app or on the origin of this server';
    throw new ApiError('invalid_request', {
      issues: [{ path: 'returnUrl', code: 'custom', message }],
    });
  }
}

/** Returns the link back into the app, with `parameters` in its query. */
export function getAppLink({ settings }, returnUrl, parameters) {
  const url = new URL(returnUrl ?? `${settings.appLinkScheme}://payment`);
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
  return url.href;
}
