import { z } from 'zod';

export const PAYMENT_METHODS = ['card', 'paypal', 'sofort', 'bancontact', 'ideal'];
export const SAVABLE_PAYMENT_METHODS = ['card', 'paypal'];

/** Brand names are not translated. A card has the translation key `paymentMethods.card`. */
export const PAYMENT_BRAND_NAMES = {
  paypal: 'PayPal',
  sofort: 'Sofort',
  bancontact: 'Bancontact',
  ideal: 'iDEAL',
};

export const MINIMUM_CENTS = { card: 1, paypal: 1, sofort: 100, bancontact: 100, ideal: 1 };

export const returnUrlSchema = z
  .url()
  .max(500)
  .regex(/^[\x21-\x7e]+$/);

export const methodSetupSchema = z.object({
  paymentMethod: z.enum(SAVABLE_PAYMENT_METHODS),
  returnUrl: returnUrlSchema.optional(),
});
