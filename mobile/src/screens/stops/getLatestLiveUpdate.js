/** Returns the instant of the newest live data among `departures`, or undefined. */
export function getLatestLiveUpdate(departures) {
  return departures
    .map((departure) => departure.liveUpdatedAt)
    .filter(Boolean)
    .sort((first, second) => Date.parse(second) - Date.parse(first))[0];
}
