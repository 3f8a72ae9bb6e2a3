import { SECONDS_PER_DAY, WHEELCHAIR } from '../../gtfs/constants.js';
import { getDayOrigin, isServiceRunning } from '../../gtfs/serviceDays.js';

// A search looks 26 hours ahead or back from any time of the day, and the journey itself follows.
const HORIZON_SECONDS = 36 * 3600;
const DAY_OFFSETS = [-3, -2, -1, 0, 1, 2];

/** Returns the service days whose trips can matter to a search on `dayIndex`. */
export function listServiceDays(feed, dayIndex) {
  return DAY_OFFSETS.map((offset) => dayIndex + offset)
    .filter((day) => day >= 0 && day < feed.dayCount)
    .map((day) => ({
      day,
      shift: (getDayOrigin(feed, day) - getDayOrigin(feed, dayIndex)) | 0,
      isRunning: Uint8Array.from({ length: feed.services.count }, (_, service) =>
        isServiceRunning(feed, service, day),
      ),
    }));
}

export function collectRuns({ feed, accessibility }, serviceDays, stopList) {
  const { trips, stopLists, timeOffsets } = feed;
  const { serviceIndices } = trips;
  const lastPosition = stopLists.callStarts[stopList + 1] - stopLists.callStarts[stopList] - 1;
  const endTrip = stopLists.tripStarts[stopList + 1];
  const runs = [];
  for (const { day, shift, isRunning } of serviceDays) {
    for (let trip = stopLists.tripStarts[stopList]; trip < endTrip; trip++) {
      if (!isRunning[serviceIndices[trip]]) continue;
      const startTime = shift + trips.startTimes[trip];
      const endTime = startTime + timeOffsets[trips.arrivalStarts[trip] + lastPosition];
      if (endTime < -HORIZON_SECONDS || startTime > SECONDS_PER_DAY + HORIZON_SECONDS) continue;
      runs.push({
        trip,
        day,
        liveTrip: -1,
        isAccessible: accessibility.trips[trip] === WHEELCHAIR.yes,
        startTime,
        arrivalStart: trips.arrivalStarts[trip],
        departureStart: trips.departureStarts[trip],
      });
    }
  }
  return runs;
}
