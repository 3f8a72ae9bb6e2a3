import { MINIMUM_CENTS, SAVABLE_PAYMENT_METHODS } from '@perron/rules/paymentMethods';
import { ApiError } from '../../ApiError.js';

export function listPaymentOptions({ settings }) {
  return settings.paymentMethods.map((paymentMethod) => ({
    paymentMethod,
    minimumCents: MINIMUM_CENTS[paymentMethod],
    canBeSaved: SAVABLE_PAYMENT_METHODS.includes(paymentMethod),
  }));
}

export function assertMethodOffered({ settings }, paymentMethod) {
  if (!settings.paymentMethods.includes(paymentMethod)) {
    throw new ApiError('payment_method_unavailable');
  }
}

export function assertMinimumReached(paymentMethod, totalCents) {
  const minimumCents = MINIMUM_CENTS[paymentMethod];
  if (totalCents < minimumCents) throw new ApiError('payment_method_unavailable', { minimumCents });
}
