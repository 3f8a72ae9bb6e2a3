// The format is specified in docs/payments.md.
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { getUnixTime } from 'date-fns/getUnixTime';
import { hasValidSignature, signText } from './signingKeys.js';

const FORMAT_VERSION = 'PRN1';
const SEPARATOR = '|';
const FIELD_COUNT = 11;
const MAX_LABEL_LENGTH = 40;

/** Keeps the payload printable ASCII, which every scanner passes on unchanged. */
function encodeText(text) {
  return encodeURIComponent(text).replaceAll('%20', '+');
}

function decodeText(field) {
  return decodeURIComponent(field.replaceAll('+', ' '));
}

function encodeLabel(label) {
  return encodeText([...label].slice(0, MAX_LABEL_LENGTH).join(''));
}

/** Returns the signed QR text for a ticket or a swipe trip. `claims.kind` is 'ticket' or 'swipe'. */
export function signQrPayload(context, claims) {
  const text = [
    FORMAT_VERSION,
    context.settings.ticketSigningKey.keyId,
    claims.kind,
    claims.id,
    getUnixTime(claims.validFrom),
    getUnixTime(claims.validUntil),
    encodeLabel(claims.from),
    encodeLabel(claims.to),
    claims.fareClass,
    claims.operatorIds.map(encodeText).join(','),
  ].join(SEPARATOR);
  return `${text}${SEPARATOR}${signText(context, text)}`;
}

/** Returns the claims of `payload`, or null unless one of our keys signed it. */
export function verifyQrPayload(context, payload) {
  const fields = payload.split(SEPARATOR);
  const [
    version,
    keyId,
    kind,
    id,
    validFrom,
    validUntil,
    from,
    to,
    fareClass,
    operators,
    signature,
  ] = fields;
  if (version !== FORMAT_VERSION || fields.length !== FIELD_COUNT) return null;

  const text = fields.slice(0, -1).join(SEPARATOR);
  if (!hasValidSignature(context, { text, keyId, signature })) return null;
  return {
    kind,
    id,
    validFrom: fromUnixTime(Number(validFrom)),
    validUntil: fromUnixTime(Number(validUntil)),
    from: decodeText(from),
    to: decodeText(to),
    fareClass,
    operatorIds: operators.split(',').map(decodeText),
  };
}
