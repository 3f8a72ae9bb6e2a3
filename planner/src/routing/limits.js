const HOUR_SECONDS = 3600;

export const MAX_ITINERARY_COUNT = 6;
/** Six transfers. */
export const MAX_RIDE_COUNT = 7;
/** The stride of arrays that hold one value per stop and ride count, from 0 to MAX_RIDE_COUNT. */
export const RIDE_SLOTS = MAX_RIDE_COUNT + 1;

export const WINDOW_SECONDS = HOUR_SECONDS;
export const FIRST_JOURNEY_LOOKAHEAD_SECONDS = 24 * HOUR_SECONDS;
export const THIN_SERVICE_WINDOW_SECONDS = 2 * HOUR_SECONDS;
/** Service is thin when the window holds fewer connections than this. */
export const MIN_CONNECTION_COUNT = 3;

export const MAX_ACCESS_WALK_METERS = 1500;
export const MAX_DIRECT_WALK_METERS = 2000;

/** Later than any time in a network. The sum of two is still a small integer for V8. */
export const UNREACHED = 2 ** 28;

/**
 * CO₂ is an estimate, so a saving under 2% per extra transfer is a tie, which fewer transfers win.
 * The greenest journey is the one with the lowest of these scores.
 */
export function getCo2Score(co2Grams, transfers) {
  return co2Grams * 1.02 ** transfers;
}

/** Returns the longest duration that is offered beside a journey of `fastestSeconds`. */
export function getMaxDuration(fastestSeconds) {
  return Math.floor(1.5 * fastestSeconds) + 10 * 60;
}
