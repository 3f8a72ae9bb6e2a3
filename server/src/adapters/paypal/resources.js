// Conversions that several of PayPal's resources share.
import { matchLanguage } from '@perron/locales/languages';

export const EXPERIENCE_DEFAULTS = { brand_name: 'Perron', shipping_preference: 'NO_SHIPPING' };

// By default, two of our users who save the same PayPal account would get one shared token.
export const WALLET_VAULT_OPTIONS = {
  usage_type: 'MERCHANT',
  permit_multiple_payment_tokens: true,
};

export function toAmount(amountCents, currency) {
  return { currency_code: currency, value: (amountCents / 100).toFixed(2) };
}

/** A reversal carries a negative amount. */
export function toCents(amount) {
  return Math.abs(Math.round(Number(amount.value) * 100));
}

export function toRedirectUrls(links) {
  return { return_url: links.returnUrl, cancel_url: links.cancelUrl };
}

/** PayPal wants a language with a region: 'nl' becomes 'nl-NL', and 'zh-Hant' becomes 'zh-TW'. */
export function toLocale(languageTag) {
  const { language, region } = new Intl.Locale(matchLanguage(languageTag)).maximize();
  return `${language}-${region}`;
}

export function findLink(resource, relations) {
  return resource.links?.find((link) => relations.includes(link.rel))?.href;
}

export function findRedirectUrl(resource) {
  return findLink(resource, ['payer-action', 'approve']);
}

/** `vaultEntry` has the token's `id` and its `customer`; `card` is absent for a PayPal account. */
export function toSavedMethod(vaultEntry, card) {
  return {
    token: vaultEntry.id,
    customerId: vaultEntry.customer?.id ?? null,
    paymentMethod: card ? 'card' : 'paypal',
    brand: card?.brand?.toLowerCase() ?? null,
    last4: card?.last_digits ?? null,
  };
}

/** Our own refunds carry their id as `invoice_id`. */
export function toCompletedRefund(refund) {
  return { id: refund.id, refundId: refund.invoice_id, amountCents: toCents(refund.amount) };
}
