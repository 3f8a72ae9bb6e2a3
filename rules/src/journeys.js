export const TRANSIT_MODES = ['train', 'metro', 'tram', 'bus', 'ferry'];
export const PREFERENCES = ['fastest', 'cheapest', 'greenest'];

export const MINUTE_MS = 60_000;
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

export function getLegMinutes(leg) {
  return Math.ceil((Date.parse(leg.arriveAt) - Date.parse(leg.departAt)) / MINUTE_MS);
}

/** Compares displayed clock minutes, so that planned time plus delay equals the expected time. */
export function getDelayMinutes(plannedAt, expectedAt) {
  const getClockMinute = (instant) => Math.floor(Date.parse(instant) / MINUTE_MS);
  return getClockMinute(expectedAt) - getClockMinute(plannedAt);
}

/** Sorts by `preference`, then fewest transfers, then departure. Unpriced journeys sort last. */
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
