import { crc32 } from 'node:zlib';
import { getArrivalTime, getCallCount } from '@perron/planner/gtfs/feedAccess';
import { getDayIndexAt, getDayOrigin, isTripRunning } from '@perron/planner/gtfs/serviceDays';

export const LEAD_SECONDS = 3600;
const TRAIL_SECONDS = 600;
const DELAYED_TRIP_INTERVAL = 12;
const MAX_DELAY_MINUTES = 4;

/** A script says how one trip departs from the timetable. Its collections use call positions. */
export function createScript(tripIndex, dayIndex) {
  return {
    tripIndex,
    dayIndex,
    delays: [],
    tracks: new Map(),
    skippedPositions: new Set(),
    isCancelled: false,
    alert: null,
  };
}

/** Gives a few trips a small delay, the same on every call. */
export function addSampleDelay(script) {
  const hash = crc32(`${script.dayIndex} ${script.tripIndex}`);
  if (hash % DELAYED_TRIP_INTERVAL !== 0) return;
  const minutes = 1 + ((hash >>> 8) % MAX_DELAY_MINUTES);
  script.delays.push({ fromPosition: 0, seconds: minutes * 60 });
}

/** Lists the trips that are under way at `now`, start within the hour or have just ended. */
export function listActiveTrips(feed, now) {
  const today = getDayIndexAt(feed, now);
  const trips = [];
  for (const dayIndex of [today - 1, today, today + 1]) {
    const time = now - getDayOrigin(feed, dayIndex);
    for (let tripIndex = 0; tripIndex < feed.trips.count; tripIndex++) {
      const endTime = getArrivalTime(feed, tripIndex, getCallCount(feed, tripIndex) - 1);
      const isActive =
        time >= feed.trips.startTimes[tripIndex] - LEAD_SECONDS && time <= endTime + TRAIL_SECONDS;
      if (isActive && isTripRunning(feed, tripIndex, dayIndex)) trips.push({ tripIndex, dayIndex });
    }
  }
  return trips;
}
