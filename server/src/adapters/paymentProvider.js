import { createPayPalClient } from './paypal/client.js';
import { capturePayment, createPayment, getPayment } from './paypal/payments.js';
import { createRefund, getRefund } from './paypal/refunds.js';
import { completeMethodSetup, createMethodSetup, deleteSavedMethod } from './paypal/vault.js';
import { verifyWebhook } from './paypal/webhooks.js';

/** Implements the provider interface of docs/payments.md on PayPal's REST API. */
export function createPaymentProvider({ settings, clock }) {
  const client = createPayPalClient({ settings, clock });
  return {
    createPayment: (payment) => createPayment(client, payment),
    getPayment: (paymentId) => getPayment(client, paymentId),
    capturePayment: (paymentId) => capturePayment(client, paymentId),
    createRefund: (refund) => createRefund(client, refund),
    getRefund: (providerRefundId) => getRefund(client, providerRefundId),
    createMethodSetup: (setup) => createMethodSetup(client, setup),
    completeMethodSetup: (setupId) => completeMethodSetup(client, setupId),
    deleteSavedMethod: (token) => deleteSavedMethod(client, token),
    verifyWebhook: (delivery) => verifyWebhook(client, settings.paypalWebhookId, delivery),
    cardForm: { sdkUrl: settings.paypalSdkUrl, clientId: settings.paypalClientId },
  };
}
