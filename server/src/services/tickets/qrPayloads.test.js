import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { signQrPayload, verifyQrPayload } from './qrPayloads.js';
import { generateSigningKey, parsePublicKey, parseSigningKey } from './signingKeys.js';

const CLAIMS = {
  kind: 'ticket',
  id: randomUUID(),
  validFrom: new Date('2027-03-09T08:00:00Z'),
  validUntil: new Date('2027-03-09T10:00:00Z'),
  from: 'Mariënberg',
  to: 'Utrecht, P+R | Science Park',
  fareClass: 'adult',
  operatorIds: ['IFF:NS', 'a,b'],
};

function createContext(ticketExtraPublicKeys = []) {
  return {
    settings: { ticketSigningKey: parseSigningKey(generateSigningKey()), ticketExtraPublicKeys },
  };
}

const context = createContext();
const payload = signQrPayload(context, CLAIMS);

test('a payload returns its claims, also with separators and accents in them', () => {
  assert.deepEqual(verifyQrPayload(context, payload), CLAIMS);
});

test('a payload is printable ASCII', () => {
  assert.match(payload, /^[\x21-\x7e]+$/);
});

test('changing any one character invalidates a payload', () => {
  for (const [index, character] of [...payload].entries()) {
    const changedPayload = [...payload].with(index, character === 'B' ? 'C' : 'B').join('');
    assert.equal(verifyQrPayload(context, changedPayload), null, `index ${index}`);
  }
});

test('a payload signed with an unknown key is invalid', () => {
  assert.equal(verifyQrPayload(createContext(), payload), null);
});

test('a payload stays valid after a key rotation that keeps the old public key', () => {
  const rotatedContext = createContext([parsePublicKey(context.settings.ticketSigningKey.jwk.x)]);
  assert.deepEqual(verifyQrPayload(rotatedContext, payload), CLAIMS);
});

test('a stop name is cut at 40 characters', () => {
  const longPayload = signQrPayload(context, { ...CLAIMS, from: 'x'.repeat(100) });
  assert.equal(verifyQrPayload(context, longPayload).from, 'x'.repeat(40));
});
