import { FREE_FARE_CLASS, getFareClass } from './fareClasses.js';

export const FEE_CENTS = 0;

const MULTIPLIER_SCALE = 10_000;

/** Returns `adultFareCents` times the multiplier of `fareClass`, rounded half up. */
export function getClassFareCents(adultFareCents, fareClass, classMultipliers) {
  if (fareClass === FREE_FARE_CLASS) return 0;
  // Integer arithmetic: a floating-point product can fall just below an exact half cent.
  const scaledMultiplier = Math.round(classMultipliers[fareClass] * MULTIPLIER_SCALE);
  return Math.round((adultFareCents * scaledMultiplier) / MULTIPLIER_SCALE);
}

export function needsTicket(traveller) {
  return traveller.fareClass !== FREE_FARE_CLASS;
}

/**
 * Prices `journey` for `travellers`, each with a nullable `birthDate`. The returned travellers
 * keep their fields and gain `fareClass` and `priceCents`.
 */
export function priceOrder(journey, travellers, classMultipliers) {
  const pricedTravellers = travellers.map((traveller) => {
    const fareClass = getFareClass(traveller.birthDate, journey.departAt);
    const priceCents = getClassFareCents(journey.priceCents, fareClass, classMultipliers);
    return { ...traveller, fareClass, priceCents };
  });
  return {
    travellers: pricedTravellers,
    ticketCount: pricedTravellers.filter(needsTicket).length,
    feeCents: FEE_CENTS,
    totalCents: pricedTravellers.reduce((sum, { priceCents }) => sum + priceCents, 0),
  };
}
