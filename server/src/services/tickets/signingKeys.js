import {
  createHash,
  createPrivateKey,
  createPublicKey,
  generateKeyPairSync,
  sign,
  verify,
} from 'node:crypto';

const KEY_ID_LENGTH = 8;

function describePublicKey(publicKey) {
  if (publicKey.asymmetricKeyType !== 'ed25519') {
    throw new TypeError(`Expected an ed25519 key, received ${publicKey.asymmetricKeyType}`);
  }
  const jwk = publicKey.export({ format: 'jwk' });
  const keyId = createHash('sha256').update(jwk.x).digest('hex').slice(0, KEY_ID_LENGTH);
  return { keyId, publicKey, jwk: { ...jwk, kid: keyId } };
}

/** Parses the value of TICKET_SIGNING_KEY: a PKCS #8 private key in base64. */
export function parseSigningKey(text) {
  const privateKey = createPrivateKey({
    key: Buffer.from(text, 'base64'),
    format: 'der',
    type: 'pkcs8',
  });
  return { ...describePublicKey(createPublicKey(privateKey)), privateKey };
}

/** Parses the `x` member of an Ed25519 JWK. */
export function parsePublicKey(text) {
  return describePublicKey(
    createPublicKey({ key: { kty: 'OKP', crv: 'Ed25519', x: text }, format: 'jwk' }),
  );
}

export function generateSigningKey() {
  const { privateKey } = generateKeyPairSync('ed25519');
  return privateKey.export({ format: 'der', type: 'pkcs8' }).toString('base64');
}

export function listVerificationKeys({ settings }) {
  return [settings.ticketSigningKey, ...settings.ticketExtraPublicKeys];
}

export function signText({ settings }, text) {
  return sign(null, Buffer.from(text), settings.ticketSigningKey.privateKey).toString('base64url');
}

export function hasValidSignature(context, { text, keyId, signature }) {
  const key = listVerificationKeys(context).find((candidate) => candidate.keyId === keyId);
  const signatureBytes = Buffer.from(signature, 'base64url');
  // Node's decoder ignores stray characters and unused bits, so require the canonical encoding.
  if (!key || signatureBytes.toString('base64url') !== signature) return false;
  return verify(null, Buffer.from(text), key.publicKey, signatureBytes);
}
