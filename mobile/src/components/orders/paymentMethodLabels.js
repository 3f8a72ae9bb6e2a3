import { PAYMENT_BRAND_NAMES } from '@perron/rules/paymentMethods';
import { i18n } from '../../i18n/i18n';

export const PAYMENT_METHOD_ICONS = {
  card: 'card-outline',
  paypal: 'logo-paypal',
  sofort: 'swap-horizontal',
  bancontact: 'wallet-outline',
  ideal: 'business-outline',
};

export function getPaymentMethodLabel({ paymentMethod, last4 }) {
  const name = PAYMENT_BRAND_NAMES[paymentMethod] ?? i18n.t('paymentMethods.card');
  return last4 ? `${name} ·· ${last4}` : name;
}
