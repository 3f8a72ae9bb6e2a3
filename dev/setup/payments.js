import { createHash } from 'node:crypto';
import { PAYMENT_METHODS } from '@perron/rules/paymentMethods';
import { createPageRoutes } from '../stand-ins/payments/pageRoutes.js';
import { createPaymentStandIn } from '../stand-ins/payments/provider.js';
import { seedPurchases } from '../stand-ins/payments/seedPurchases.js';
import { TEST_CARDS } from '../testCards.js';

const ED25519_PKCS8_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');

/** The same key on every start, so that tickets in the dev database stay valid. */
function deriveDevSigningKey() {
  const seed = createHash('sha256').update('development-only-ticket-key').digest();
  return Buffer.concat([ED25519_PKCS8_PREFIX, seed]).toString('base64');
}

export function setUpPayments({ url, publicUrl }) {
  const standIn = createPaymentStandIn({ url, publicUrl });
  return {
    environment: {
      TICKET_SIGNING_KEY: deriveDevSigningKey(),
      PAYMENT_METHODS: PAYMENT_METHODS.join(','),
      EXTRA_RETURN_ORIGINS: [url, url.replace('localhost', '127.0.0.1')].join(','),
    },
    parts: { paymentProvider: standIn.provider },
    router: createPageRoutes(standIn),
    cards: Object.values(TEST_CARDS).map(({ label, number }) => ({ label, number })),
    async afterStart(context) {
      // A test can hand in another provider, which does not know the stand-in's cards.
      if (context.paymentProvider === standIn.provider) await seedPurchases(context);
    },
  };
}
