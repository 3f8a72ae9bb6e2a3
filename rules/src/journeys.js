export const TRANSIT_MODES = ['train', 'metro', 'tram', 'bus', 'ferry'];
export const PREFERENCES = ['fastest', 'cheapest', 'greenest'];

const SORT_KEYS = {
  fastest: (journey) => journey.durationMin,
  cheapest: (journey) => journey.priceCents ?? Number.MAX_SAFE_INTEGER,
  greenest: (journey) => journey.co2Grams,
};

export function isRide(leg) {
  return TRANSIT_MODES.includes(leg.mode);
}

export function getRides(journey) {
  return journey.legs.filter(isRide);
}

/** Sorts by `preference`, then fewest transfers, then departure. Unpriced journeys are dearest. */
export function sortJourneys(journeys, preference) {
  const getSortKey = SORT_KEYS[preference];
  return [...journeys].sort(
    (first, second) =>
      getSortKey(first) - getSortKey(second) ||
      first.transfers - second.transfers ||
      Date.parse(first.departAt) - Date.parse(second.departAt),
  );
}

/** Returns the preferences under which `journey` sorts first among `journeys`. */
export function getJourneyTags(journey, journeys) {
  return PREFERENCES.filter((preference) => {
    const isUnpriced = preference === 'cheapest' && journey.priceCents === null;
    return !isUnpriced && sortJourneys(journeys, preference)[0].id === journey.id;
  });
}
