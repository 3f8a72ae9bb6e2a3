import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseSettings } from '../../config/parseSettings.js';
import { paymentSettings } from '../../config/paymentSettings.js';
import { generateSigningKey } from '../tickets/signingKeys.js';
import { assertMethodOffered, assertMinimumReached } from './paymentOptions.js';

test('Sofort is refused unless the settings list it', () => {
  const settings = parseSettings(paymentSettings, { TICKET_SIGNING_KEY: generateSigningKey() });
  assert.throws(() => assertMethodOffered({ settings }, 'sofort'), {
    code: 'payment_method_unavailable',
  });
});

test('Bancontact is refused below one euro, with its minimum', () => {
  assert.throws(() => assertMinimumReached('bancontact', 99), { details: { minimumCents: 100 } });
});
