import { generateSigningKey, parseSigningKey } from '../services/tickets/signingKeys.js';

const signingKey = generateSigningKey();
const { keyId, jwk } = parseSigningKey(signingKey);

console.log(`# Key id ${keyId}, public key ${jwk.x}`);
console.log(`TICKET_SIGNING_KEY=${signingKey}`);
