import { timingSafeEqual } from 'node:crypto';
import { ApiError } from '../../ApiError.js';
import { createKeyedHash } from '../hashing.js';

// 20 base64url characters are 120 bits.
const SIGNATURE_LENGTH = 20;
const ID_PATTERN = new RegExp(`^([\\w-]+)\\.([\\w-]{${SIGNATURE_LENGTH}})$`);

function createSignature(context, reference) {
  return createKeyedHash(context, ['journey', reference]).slice(0, SIGNATURE_LENGTH);
}

/** Replaces the planner's unsigned id with a signed one. */
export function signJourney(context, journey) {
  return { ...journey, id: `${journey.id}.${createSignature(context, journey.id)}` };
}

/** Returns the planner's unsigned id, or throws journey_invalid. */
export function verifyJourneyId(context, id) {
  const match = ID_PATTERN.exec(id);
  if (match === null) throw new ApiError('journey_invalid');
  const [, reference, signature] = match;
  const expected = createSignature(context, reference);
  if (!timingSafeEqual(Buffer.from(signature), Buffer.from(expected))) {
    throw new ApiError('journey_invalid');
  }
  return reference;
}
