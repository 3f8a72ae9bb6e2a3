import { WHEELCHAIR } from '../gtfs/constants.js';
import { getGroupStops } from '../stops/stopGroups.js';
import { getAlightingCall, getBoardingCall } from './runs.js';

/** Returns the calls at which the traveller gets on and off; null where they stay seated. */
export function getDoorCalls(ride, nextRide) {
  return {
    boarding: ride.staySeated ? null : getBoardingCall(ride),
    alighting: nextRide?.staySeated ? null : getAlightingCall(ride),
  };
}

export function hasPlatformChange(call) {
  return call.stopIndex !== call.plannedStopIndex || call.platform !== call.plannedPlatform;
}

export function isCallAccessible({ feed, accessibility }, call) {
  const isAccessible = (stop) => accessibility.stops[stop] === WHEELCHAIR.yes;
  const isUnlistedTrack =
    call.platform !== call.plannedPlatform &&
    call.platform !== (feed.stops.platformCodes[call.stopIndex] || null);
  if (!isUnlistedTrack) return isAccessible(call.stopIndex);
  // A track that the timetable does not list passes only if all the station's others do.
  const { zoneIds } = feed.stops;
  return getGroupStops(feed, call.stopIndex)
    .filter((stop) => zoneIds[stop] === zoneIds[call.stopIndex])
    .every(isAccessible);
}
