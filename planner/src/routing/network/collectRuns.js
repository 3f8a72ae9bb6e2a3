import { SECONDS_PER_DAY, WHEELCHAIR } from '../../gtfs/constants.js';
import { getDayOrigin, isServiceRunning } from '../../gtfs/serviceDays.js';

// A search looks 26 hours ahead or back from any time of the day, and the journey itself follows.
const HORIZON_SECONDS = 36 * 3600;
const DAY_OFFSETS = [-3, -2, -1, 0, 1, 2];

/** Lists the runs around service day `dayIndex`, with the expected times of `liveOverlay`. */
export function createRunCollector({ feed, accessibility }, liveOverlay, dayIndex) {
  const { trips, stopLists, timeOffsets } = feed;
  const getDayShift = (day) => (getDayOrigin(feed, day) - getDayOrigin(feed, dayIndex)) | 0;
  const days = DAY_OFFSETS.map((offset) => dayIndex + offset)
    .filter((day) => day >= 0 && day < feed.dayCount)
    .map((day) => ({
      day,
      shift: getDayShift(day),
      isRunning: Uint8Array.from({ length: feed.services.count }, (_, service) =>
        isServiceRunning(feed, service, day),
      ),
      liveTripsByTrip: new Map(),
    }));
  const addedLiveTrips = [];
  liveOverlay?.tripIndices.forEach((trip, liveTrip) => {
    const serviceDay = days.find(({ day }) => day === liveOverlay.dayIndices[liveTrip]);
    if (trip >= 0) serviceDay?.liveTripsByTrip.set(trip, liveTrip);
    else if (!liveOverlay.cancelled[liveTrip]) addedLiveTrips.push(liveTrip);
  });

  function createPlannedRun(trip, day, startTime) {
    return {
      trip,
      day,
      liveTrip: -1,
      isAccessible: accessibility.trips[trip] === WHEELCHAIR.yes,
      startTime,
      arrivalStart: trips.arrivalStarts[trip],
      departureStart: trips.departureStarts[trip],
    };
  }

  function createLiveRun(liveTrip) {
    const trip = liveOverlay.tripIndices[liveTrip];
    const day = liveOverlay.dayIndices[liveTrip];
    const arrivalStart = timeOffsets.length + liveOverlay.callStarts[liveTrip];
    return {
      trip,
      day,
      liveTrip,
      isAccessible: liveOverlay.accessible[liveTrip] === 1,
      startTime: getDayShift(day) + liveOverlay.startTimes[liveTrip],
      arrivalStart,
      departureStart: arrivalStart + liveOverlay.stopIndices.length,
    };
  }

  function listRuns(stopList) {
    const lastPosition = stopLists.callStarts[stopList + 1] - stopLists.callStarts[stopList] - 1;
    const endTrip = stopLists.tripStarts[stopList + 1];
    const { serviceIndices } = trips;
    const runs = [];
    for (const { day, shift, isRunning, liveTripsByTrip } of days) {
      for (let trip = stopLists.tripStarts[stopList]; trip < endTrip; trip++) {
        if (!isRunning[serviceIndices[trip]]) continue;
        const startTime = shift + trips.startTimes[trip];
        const endTime = startTime + timeOffsets[trips.arrivalStarts[trip] + lastPosition];
        if (endTime < -HORIZON_SECONDS || startTime > SECONDS_PER_DAY + HORIZON_SECONDS) continue;

        const liveTrip = liveTripsByTrip.get(trip);
        if (liveTrip === undefined) runs.push(createPlannedRun(trip, day, startTime));
        else if (!liveOverlay.cancelled[liveTrip]) runs.push(createLiveRun(liveTrip));
      }
    }
    return runs;
  }

  return { listRuns, addedRuns: addedLiveTrips.map(createLiveRun) };
}
