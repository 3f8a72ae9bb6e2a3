export const CURRENCY = 'EUR';

/** The provider gave no usable answer, so the call may or may not have taken effect. */
export class PaymentProviderError extends Error {
  name = 'PaymentProviderError';
}

/** Returns the result of `request(provider)`, or null if its outcome is unknown. */
export async function callProvider({ paymentProvider, logger }, request) {
  try {
    return await request(paymentProvider);
  } catch (error) {
    if (!(error instanceof PaymentProviderError)) throw error;
    logger.warn({ err: error }, 'Payment provider call failed');
    return null;
  }
}
