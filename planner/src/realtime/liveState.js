import { NONE } from '../gtfs/constants.js';
import { buildLiveOverlay } from '../routing/liveOverlay.js';
import { readAlerts } from './alerts.js';
import { packLiveTrips } from './liveLookup.js';
import { readLiveTrips } from './liveTrips.js';

/**
 * Builds the snapshot-safe live state that search, departures and journeys all read.
 * `messages` is `[{ message, receivedAt }]`, with `receivedAt` in epoch seconds.
 */
export function buildLiveState(timetable, messages) {
  const { liveTrips, unmatchedCount } = readLiveTrips(timetable.feed, messages);
  return {
    trips: packLiveTrips(liveTrips),
    addedTrips: liveTrips.flatMap(({ tripIndex, stopIndices }, liveTripIndex) =>
      tripIndex === NONE ? { liveTripIndex, stopIndices } : [],
    ),
    alerts: readAlerts(messages),
    overlay: buildLiveOverlay(timetable, liveTrips),
    unmatchedCount,
  };
}
