import { NONE } from '../gtfs/constants.js';
import { findStopIndex, getPlatformIndices, getStationIndex } from '../gtfs/feedAccess.js';

/** A station can have a bus stand and a track with one code, so the zone must match as well. */
function findTrack(feed, plannedStop, track) {
  const { platformCodes, zoneIds } = feed.stops;
  return getPlatformIndices(feed, getStationIndex(feed, plannedStop)).find(
    (stop) => platformCodes[stop] === track && zoneIds[stop] === zoneIds[plannedStop],
  );
}

function findAssignedStop(feed, plannedStop, update) {
  const stopId = update.stopTimeProperties?.assignedStopId || update.stopId;
  if (stopId === '' || stopId === feed.stops.ids[plannedStop]) return plannedStop;
  const stop = findStopIndex(feed, stopId);
  const { leaderIndices } = feed.stopGroups;
  const isSibling = stop !== NONE && leaderIndices[stop] === leaderIndices[plannedStop];
  return isSibling && !feed.stops.isStation[stop] ? stop : plannedStop;
}

/** Applies the platform and the Dutch text fields of a StopTimeUpdate to `liveTrip`. */
export function applyPlatformUpdate(feed, liveTrip, position, update) {
  const stop = findAssignedStop(feed, liveTrip.stopIndices[position], update);
  liveTrip.stopIndices[position] = stop;
  if (update.dutch === null) return;

  const { scheduledTrack, actualTrack, stopHeadsign } = update.dutch;
  liveTrip.callTexts[position] = { scheduledTrack, actualTrack, stopHeadsign };
  if (actualTrack !== '' && actualTrack !== feed.stops.platformCodes[stop]) {
    liveTrip.stopIndices[position] = findTrack(feed, stop, actualTrack) ?? stop;
  }
}
