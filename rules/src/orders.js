import { isAfter } from 'date-fns/isAfter';
import { isBefore } from 'date-fns/isBefore';
import { z } from 'zod';
import { getRides } from './journeys.js';
import { PAYMENT_METHODS, returnUrlSchema } from './paymentMethods.js';

export const MAX_TRAVELLERS = 9;

export const idempotencyKeySchema = z.string().regex(/^[\x21-\x7e]{1,128}$/);

function hasValidTravellerCount({ includeSelf, companionIds }) {
  const travellerCount = companionIds.length + (includeSelf ? 1 : 0);
  return travellerCount >= 1 && travellerCount <= MAX_TRAVELLERS;
}

export const orderSchema = z
  .object({
    journeyId: z.string().min(1).max(4000),
    includeSelf: z.boolean(),
    companionIds: z
      .array(z.uuid().toLowerCase())
      .refine((ids) => new Set(ids).size === ids.length, 'companionIds must be unique')
      .default([]),
    paymentMethod: z.enum(PAYMENT_METHODS),
    expectedTotalCents: z.int().min(0),
    savedMethodId: z.uuid().nullish(),
    saveMethod: z.boolean().default(false),
    returnUrl: returnUrlSchema.optional(),
  })
  .refine(hasValidTravellerCount, {
    path: ['companionIds'],
    message: `includeSelf and companionIds must name 1 to ${MAX_TRAVELLERS} travellers`,
  });

export const orderListSchema = z.object({
  cursor: z.coerce.number().int().positive().optional(),
});

/** Returns the error code that keeps `journey` from being sold at `now`, or null. */
export function getSaleError(journey, now) {
  const [firstRide] = getRides(journey);
  if (!firstRide || !journey.priceCents) return 'journey_not_for_sale';
  if (journey.status !== 'ok') return 'journey_disrupted';
  return isAfter(now, firstRide.departAt) ? 'journey_departed' : null;
}

/** Returns the error code that keeps `order` from being refunded in whole at `now`, or null. */
export function getRefundError(order, now) {
  if (order.status === 'refunded') return 'already_refunded';
  if (order.status !== 'paid' || order.kind !== 'tickets') return 'not_refundable';
  return isBefore(now, order.validFrom) ? null : 'refund_too_late';
}
