import { z } from 'zod';
import { PAYMENT_METHODS } from '@perron/rules/paymentMethods';
import { parsePublicKey, parseSigningKey } from '../services/tickets/signingKeys.js';
import { createListSchema, httpUrlSchema } from './schemas.js';

function createKeySchema(parseKey) {
  return z.string().transform((text, context) => {
    try {
      return parseKey(text);
    } catch {
      context.addIssue('expected an Ed25519 key from `npm run generate:key`');
      return z.NEVER;
    }
  });
}

export const paymentSettings = {
  TICKET_SIGNING_KEY: createKeySchema(parseSigningKey),
  TICKET_EXTRA_PUBLIC_KEYS: createListSchema(createKeySchema(parsePublicKey)),
  // PayPal ended Sofort in April 2024, so it is offered only where it is listed.
  PAYMENT_METHODS: createListSchema(z.enum(PAYMENT_METHODS), 'card,paypal,bancontact,ideal'),
  APP_LINK_SCHEME: z
    .string()
    .regex(/^[a-z][a-z0-9+.-]*$/)
    .default('perron'),
  EXTRA_RETURN_ORIGINS: createListSchema(httpUrlSchema.transform((url) => new URL(url).origin)),
};

export const paymentAdapterSettings = {
  PAYPAL_API_URL: httpUrlSchema,
  PAYPAL_SDK_URL: httpUrlSchema.default('https://www.paypal.com/web-sdk/v6/core'),
  PAYPAL_CLIENT_ID: z.string(),
  PAYPAL_CLIENT_SECRET: z.string(),
  PAYPAL_WEBHOOK_ID: z.string(),
};
