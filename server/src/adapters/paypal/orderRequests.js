import { CURRENCY } from '../../services/payments/providerCalls.js';
import {
  EXPERIENCE_DEFAULTS,
  toAmount,
  toLocale,
  toRedirectUrls,
  WALLET_VAULT_OPTIONS,
} from './resources.js';

const BANK_COUNTRY_CODES = { bancontact: 'BE', ideal: 'NL', sofort: 'DE' };
// PayPal refuses a shorter account holder's name, and many Chinese names have two characters.
const MIN_HOLDER_NAME_LENGTH = 3;

function buildVaultAttributes({ customerId }, vaultOptions) {
  return {
    vault: { store_in_vault: 'ON_SUCCESS', ...vaultOptions },
    ...(customerId && { customer: { id: customerId } }),
  };
}

function buildSavedCard({ savedMethodToken, isMerchantInitiated, links }) {
  return {
    vault_id: savedMethodToken,
    stored_credential: {
      payment_initiator: isMerchantInitiated ? 'MERCHANT' : 'CUSTOMER',
      payment_type: isMerchantInitiated ? 'UNSCHEDULED' : 'ONE_TIME',
      usage: 'SUBSEQUENT',
    },
    experience_context: toRedirectUrls(links),
  };
}

function buildNewCard(payment) {
  return {
    attributes: {
      verification: { method: 'SCA_WHEN_REQUIRED' },
      ...(payment.saveMethod && buildVaultAttributes(payment)),
    },
    experience_context: toRedirectUrls(payment.links),
  };
}

function buildWallet(payment) {
  if (payment.savedMethodToken) return { vault_id: payment.savedMethodToken };
  return {
    experience_context: {
      ...EXPERIENCE_DEFAULTS,
      ...toRedirectUrls(payment.links),
      locale: toLocale(payment.language),
      user_action: 'PAY_NOW',
      payment_method_preference: 'IMMEDIATE_PAYMENT_REQUIRED',
    },
    ...(payment.saveMethod && {
      attributes: buildVaultAttributes(payment, WALLET_VAULT_OPTIONS),
    }),
  };
}

function buildBankPayment({ paymentMethod, payerName, payerEmail, links }) {
  const isNameAccepted = [...(payerName ?? '')].length >= MIN_HOLDER_NAME_LENGTH;
  return {
    name: isNameAccepted ? payerName : payerEmail,
    country_code: BANK_COUNTRY_CODES[paymentMethod],
    experience_context: { ...EXPERIENCE_DEFAULTS, ...toRedirectUrls(links) },
  };
}

function buildPaymentSource(payment) {
  if (payment.paymentMethod === 'paypal') return buildWallet(payment);
  if (payment.paymentMethod !== 'card') return buildBankPayment(payment);
  return payment.savedMethodToken ? buildSavedCard(payment) : buildNewCard(payment);
}

export function buildOrderRequest(payment) {
  const isBankPayment = payment.paymentMethod in BANK_COUNTRY_CODES;
  return {
    intent: 'CAPTURE',
    purchase_units: [
      {
        custom_id: payment.orderId,
        // PayPal refuses a second capture for one invoice id, also after the request id expires.
        invoice_id: payment.orderId,
        description: `Perron ${payment.reference}`,
        amount: toAmount(payment.amountCents, CURRENCY),
      },
    ],
    payment_source: { [payment.paymentMethod]: buildPaymentSource(payment) },
    ...(isBankPayment && { processing_instruction: 'ORDER_COMPLETE_ON_PAYMENT_APPROVAL' }),
  };
}
