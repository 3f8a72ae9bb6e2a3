// The planner counts in epoch seconds, and the API in ISO 8601 strings.

export function formatInstant(epochSeconds) {
  return new Date(epochSeconds * 1000).toISOString();
}

/** Takes a Date or an ISO 8601 string. */
export function getEpochSeconds(instant) {
  return Math.floor(new Date(instant).getTime() / 1000);
}
